import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { transformSync } from "esbuild";
import { startMockSentry } from "./mockSentry";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));

const SECRETS = ["Basmati", "Kaufhalle", "1234.56", "52.520008", "13.404954", "520008", "404954"];
const PRIVATE_TEXT = "Basmati for 1234.56 at Kaufhalle, 52.520008 13.404954";

/** Jest cannot run `import()`, so the module is compiled with it as a deferred `require`. */
function loadCrashReports(dsn) {
  const { code } = transformSync(readFileSync(require.resolve("../crashReports"), "utf8"), {
    loader: "ts",
    format: "cjs",
    supported: { "dynamic-import": false },
  });
  const load = jest.fn((name) => jest.requireActual(`../${name}`));
  const module = {};
  runInNewContext(code, {
    module,
    require: load,
    process: { env: { EXPO_PUBLIC_SENTRY_DSN: dsn } },
  });
  return { ...module.exports, load };
}

/** An error with a real stack, whose top frame is in the app's bundle. */
const thrownInBundle = (message, Type = TypeError) =>
  runInNewContext("\n  new Type(message)", { Type, message }, "/data/app/index.android.bundle");
const BUNDLE_FRAME = { filename: "app:///index.android.bundle", lineno: 2, colno: 3 };

const exceptionOf = (event) => event.exception.values[0];
const platformHandler = jest.fn();
let sentry, reports, uncaughtHandler, rejectionTracker;

beforeAll(async () => {
  // The SDK's clean-up interval would otherwise outlive the test run.
  jest.spyOn(global, "setInterval").mockReturnValue(0);
  global.ErrorUtils = {
    getGlobalHandler: () => platformHandler,
    setGlobalHandler: (handler) => (uncaughtHandler = handler),
  };
  global.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
  };
  sentry = await startMockSentry();
  reports = loadCrashReports(sentry.dsn);
  reports.startCrashReports();
  await new Promise(setImmediate);
});
beforeEach(() => Object.assign(sentry, { received: [], stalled: false }));
afterAll(() => sentry.stop());

test("with no DSN the SDK is never loaded", async () => {
  const { startCrashReports, reportCrash, load } = loadCrashReports(undefined);
  startCrashReports();
  reportCrash(new Error("Lost"), "task");
  await new Promise(setImmediate);
  expect(load).not.toHaveBeenCalled();
  expect(reports.load).toHaveBeenCalledTimes(1);
});

test("a report holds the allowed fields and no others", async () => {
  reports.reportCrash(thrownInBundle(PRIVATE_TEXT), "storage");
  const [{ sdk, ...event }] = await sentry.events(1);
  expect(sdk.settings).toEqual({ infer_ip: "never" });
  expect(event).toEqual({
    event_id: expect.stringMatching(/^[0-9a-f]{32}$/),
    timestamp: expect.any(Number),
    platform: "javascript",
    release: "1.2.3",
    contexts: { os: { name: "ios", version: expect.any(String) } },
    exception: {
      values: [{ type: "TypeError", value: "storage", stacktrace: { frames: [BUNDLE_FRAME] } }],
    },
  });
});

test("uncaught errors and rejections are reported, and the platform still sees them", async () => {
  const error = thrownInBundle(PRIVATE_TEXT, RangeError);
  await uncaughtHandler(error, true);
  await sentry.events(1);
  rejectionTracker.onUnhandled(1, PRIVATE_TEXT);
  expect((await sentry.events(2)).map(exceptionOf)).toEqual([
    { type: "RangeError", value: "uncaught", stacktrace: { frames: [BUNDLE_FRAME] } },
    { type: "Error", value: "uncaught" },
  ]);
  expect(platformHandler).toHaveBeenCalledWith(error, true);
});

test("nothing that the shopper entered reaches Sentry, wherever it was planted", async () => {
  const falseFrames = [
    "Could not save",
    "    at Basmati (Kaufhalle.js:1234:56)",
    "    at Basmati (address at index.android.bundle:520008:404954)",
    "Basmati@main.jsbundle:520008:404954",
  ].join("\n");
  const withStack = (stack) => Object.assign(new Error("Failed"), { stack });
  const reworded = thrownInBundle(falseFrames);
  reworded.message = "Reworded";
  const planted = [
    thrownInBundle(falseFrames),
    reworded,
    Object.assign(thrownInBundle("Failed"), { name: "Basmati", item: PRIVATE_TEXT }),
    new Error("Failed", { cause: thrownInBundle(PRIVATE_TEXT) }),
    new AggregateError([thrownInBundle(PRIVATE_TEXT)], PRIVATE_TEXT),
    withStack("Error: Failed\n    at Basmati (http://127.0.0.1/shop?name=Kaufhalle:1:2)"),
    withStack("Error: Failed\n    at Basmati (/Kaufhalle/main.jsbundle:1:2)"),
    { name: "Basmati", message: PRIVATE_TEXT, Kaufhalle: 1234.56 },
    PRIVATE_TEXT,
    1234.56,
  ];
  const log = jest.spyOn(console, "log").mockImplementation();
  console.log(PRIVATE_TEXT);
  log.mockRestore();
  const sdk = jest.requireActual("@sentry/react-native");
  sdk.addBreadcrumb({ message: PRIVATE_TEXT });
  sdk.setUser({ username: "Basmati" });
  sdk.setTag("code", "Kaufhalle");
  sdk.setExtra("price", 1234.56);

  for (const error of planted) reports.reportCrash(error, "render");
  rejectionTracker.onUnhandled(2, thrownInBundle(falseFrames));
  await sentry.events(planted.length + 1);

  // Ids and times are random digits, which could spell a planted number by chance.
  const everything = JSON.stringify(
    sentry.received.map(({ url, headers, body }) => [url, headers, body])
  ).replace(/[0-9a-f]{32}|\d{10}\.\d+/g, "");
  expect(SECRETS.filter((secret) => everything.includes(secret))).toEqual([]);
});

test("a stalled server holds up neither the caller nor the next report", async () => {
  sentry.stalled = true;
  expect(reports.reportCrash(new Error("First"), "task")).toBeUndefined();
  await sentry.events(1);
  reports.reportCrash(new Error("Second"), "task");
  expect(await sentry.events(2)).toHaveLength(2);
});

test("with the server down a report is dropped, and not sent later", async () => {
  await sentry.stop();
  const failure = sentry.nextRefusal();
  expect(reports.reportCrash(new Error("Lost"), "task")).toBeUndefined();
  await failure;
  await sentry.resume();
  reports.reportCrash(new Error("Heard"), "render");
  expect((await sentry.events(1)).map((event) => exceptionOf(event).value)).toEqual(["render"]);
});
