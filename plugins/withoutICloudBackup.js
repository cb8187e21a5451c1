const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUDE_DOCUMENTS = `    do {
      var documents = URL.documentsDirectory
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the documents folder from backup: %@", error.localizedDescription)
    }`;

/**
 * Marks the documents folder, which holds the database and the paystub images, at every launch.
 * AsyncStorage excludes its own folder, and iOS never backs up the cache.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws if Expo's template loses the anchor, so no build goes out without this.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: "exclude-documents-from-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });
