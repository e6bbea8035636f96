const { withAndroidManifest, withGradleProperties } = require("expo/config-plugins");

const STORAGE_SIZE = "AsyncStorage_db_size_in_MB";
const WRITE_STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9 = "28";

/** AsyncStorage stops at 6 MB unless a Gradle property says otherwise. */
const withStorageSize = (config, megabytes) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(({ key }) => key !== STORAGE_SIZE),
      { type: "property", key: STORAGE_SIZE, value: String(megabytes) },
    ];
    return gradle;
  });

/** expo-image-picker will not open the camera without this permission up to Android 9. */
const withStoragePermissionOnOldPhones = (config) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== WRITE_STORAGE),
      {
        $: {
          "android:name": WRITE_STORAGE,
          "android:maxSdkVersion": ANDROID_9,
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return android;
  });

module.exports = (config, { storageMegabytes }) =>
  withStoragePermissionOnOldPhones(withStorageSize(config, storageMegabytes));
