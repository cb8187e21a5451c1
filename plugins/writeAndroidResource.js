const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** Adds a file under the generated Android project's `res` folder. */
module.exports = function writeAndroidResource(config, name, contents) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res", name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, contents);
      return mod;
    },
  ]);
};
