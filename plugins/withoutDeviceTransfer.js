const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const writeAndroidResource = require("./writeAndroidResource");

// Android applies a rule to its own domain only, so "root" does not cover the others.
const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join("\n    ");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
    ${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. These rules do. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(writeAndroidResource(config, "xml/data_extraction_rules.xml", RULES), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
};
