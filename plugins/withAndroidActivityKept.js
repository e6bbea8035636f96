const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const CHANGES = ["fontScale", "fontWeightAdjustment", "density", "locale", "layoutDirection"];

/** Android otherwise recreates the activity for these, after which the image pickers never open. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults).$;
    const handled = new Set([...activity["android:configChanges"].split("|"), ...CHANGES]);
    activity["android:configChanges"] = [...handled].join("|");
    return android;
  });
