const { cp } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES = "data_extraction_rules";

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (android) => {
      const folder = join(android.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await cp(require.resolve(`./${RULES}.xml`), join(folder, `${RULES}.xml`));
      return android;
    },
  ]);

/** From Android 12, lets records and pictures go straight to a new phone, and never to the cloud. */
module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
    return android;
  });
