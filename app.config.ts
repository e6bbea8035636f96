import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.householdstock.tracker";
const ACCENT = "#2563EB";
const PAGE = { light: "#F9FAFB", dark: "#0D1117" };

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;
const androidPermissions = (...names: string[]) =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: "Household Stock",
  slug: "household-stock",
  scheme: "householdstock",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Android would otherwise upload the app's data to the shopper's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ACCENT,
    },
    permissions: androidPermissions(
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "VIBRATE"
    ),
    // Expo's template and the libraries declare these, and nothing here uses them.
    blockedPermissions: androidPermissions(
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW"
    ),
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  // Sentry's plugin is left out: it only adds upload steps, which fail a build that has no token.
  plugins: [
    ["expo-router", { sitemap: false }],
    // A build made with Xcode 27 crashes at launch unless it adopts the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { image: "./assets/splash-dark.png", backgroundColor: PAGE.dark },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location picks the nearest shop for a purchase and places a shop on the map.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but the library links Core Motion and the App Store then wants a text.
        motionUsagePermission: "This app does not read motion data.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes pictures of your items and shops.",
        photosPermission: "Pictures you choose are used for items, shops and the background.",
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    ["./plugins/withAndroidLimits", { storageMegabytes: 256 }],
    "./plugins/withAndroidActivityKept",
    "./plugins/withAndroidTransfer",
  ],
};

export default config;
