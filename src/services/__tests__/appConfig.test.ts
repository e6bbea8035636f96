import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import withAndroidTransfer from "../../../plugins/withAndroidTransfer";

function resolveConfig(googleMapsKey) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
    GOOGLE_MAPS_API_KEY: googleMapsKey,
  };
  const config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: "utf8" }));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const mapsEntry = application["meta-data"]?.find(({ $ }) =>
    /geo\.API_KEY/.test($["android:name"])
  );
  return { config, android, ios, manifest, application, mapsKey: mapsEntry?.$["android:value"] };
}

let resolved;
beforeAll(() => {
  resolved = resolveConfig("");
});

test("Android gets only the permissions that the app uses", () => {
  const entries = resolved.manifest["uses-permission"].map(({ $ }) => $);
  const named = (list) => list.map((entry) => entry["android:name"].split(".").pop()).sort();
  const isBlocked = (entry) => entry["tools:node"] === "remove";
  expect(named(entries.filter((entry) => !isBlocked(entry)))).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(named(entries.filter((entry) => entry["android:maxSdkVersion"] === "28"))).toEqual([
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(named(entries.filter(isBlocked))).toEqual([
    "ACCESS_WIFI_STATE",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
  ]);
});

test("iOS explains only the permissions that the app uses or links", () => {
  const keys = Object.keys(resolved.ios.infoPlist).filter((key) => /UsageDescription/.test(key));
  expect(keys.sort()).toEqual([
    "NSCameraUsageDescription",
    // The development launcher's. Its build step strips this from a release build.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android moves the data straight to a new phone, and never to the cloud", async () => {
  const attributes = resolved.application.$;
  expect(attributes["android:allowBackup"]).toBe("false");

  const platformProjectRoot = mkdtempSync(`${tmpdir()}/android-`);
  await withAndroidTransfer({}).mods.android.dangerous({
    mods: {},
    modRequest: { platformProjectRoot },
  });
  const resource = attributes["android:dataExtractionRules"].slice(1);
  const rules = readFileSync(`${platformProjectRoot}/app/src/main/res/${resource}.xml`, "utf8");
  rmSync(platformProjectRoot, { recursive: true });
  const [cloud, transfer] = rules.split("<device-transfer>");
  for (const domain of ["database", "file"]) {
    expect(cloud).toContain(`<exclude domain="${domain}" path="."`);
    expect(transfer).toContain(`<include domain="${domain}"`);
  }
});

test("Android keeps the activity, and so the pickers, through a change of text size or language", () => {
  const activity = resolved.application.activity.find(({ $ }) => /Main/.test($["android:name"]));
  expect(activity.$["android:configChanges"].split("|")).toEqual(
    expect.arrayContaining(["uiMode", "fontScale", "density", "locale", "layoutDirection"])
  );
});

test("Android's database may grow to 256 MB", () => {
  const sizes = resolved.android.gradleProperties.filter(
    ({ key }) => key === "AsyncStorage_db_size_in_MB"
  );
  expect(sizes.map(({ value }) => value)).toEqual(["256"]);
});

test("the app knows of a Google Maps key exactly when the manifest has one", () => {
  expect([resolved.mapsKey, resolved.config.extra.hasGoogleMapsKey]).toEqual([undefined, false]);
  const { mapsKey, config } = resolveConfig("test-key");
  expect([mapsKey, config.extra.hasGoogleMapsKey]).toEqual(["test-key", true]);
});

test("iOS adopts the scene life cycle, without which an Xcode 27 build crashes at launch", () => {
  const { UISceneConfigurations } = resolved.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: expect.stringMatching(/SceneDelegate$/) }),
  ]);
});
