const { readFileSync } = require("node:fs");

const writeAndroidResource = require("./writeAndroidResource");

const ICON = require.resolve("../assets/notification-icon.png");

/** Android draws only an icon's outline in the status bar, which makes a blot of the launcher icon. */
module.exports = (config) =>
  writeAndroidResource(config, "drawable-xxxhdpi/notification_icon.png", readFileSync(ICON));
