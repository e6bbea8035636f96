import { Platform } from "react-native";

// Only the native module is replaced, so the library's own choices by platform still run.
jest.mock("expo-location/build/ExpoLocation", () => ({
  __esModule: true,
  default: {
    getForegroundPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
    requestForegroundPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
    enableNetworkProviderAsync: jest.fn(async () => undefined),
    getCurrentPositionAsync: jest.fn(async () => ({
      coords: { latitude: 52.5, longitude: 13.4, accuracy: 2000 },
    })),
  },
}));

const HERE = { lat: 52.5, lng: 13.4, accuracy: 2000 };
const ON_ANDROID = Platform.OS === "android";
let locate, findMe, check, prompt, dialog, fix;

const afterAMinute = (answer) => () =>
  new Promise((resolve) => setTimeout(resolve, 60_000, answer));

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  ({
    getForegroundPermissionsAsync: check,
    requestForegroundPermissionsAsync: prompt,
    enableNetworkProviderAsync: dialog,
    getCurrentPositionAsync: fix,
  } = jest.requireMock("expo-location/build/ExpoLocation").default);
  ({
    findMe,
    deviceLocator: { locate },
  } = jest.requireActual("../location"));
});

test("quick flicks share one prompt and one fix, and a later one reads afresh", async () => {
  expect(await Promise.all([locate(), locate()])).toEqual([HERE, HERE]);
  expect([prompt.mock.calls.length, fix.mock.calls.length]).toEqual([1, 1]);
  check.mockResolvedValue({ status: "granted" });
  expect(await locate()).toEqual(HERE);
  expect([prompt.mock.calls.length, fix.mock.calls.length]).toEqual([1, 2]);
});

test("after a refusal a flick does not prompt, and the button does", async () => {
  prompt.mockResolvedValue({ status: "denied" });
  expect([await locate(), await locate()]).toEqual([undefined, undefined]);
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(await findMe()).toBe("refused");
  prompt.mockResolvedValue({ status: "granted" });
  expect(await findMe()).toEqual(HERE);
});

test("a refusal from an earlier launch also keeps a flick quiet", async () => {
  check.mockResolvedValue({ status: "denied" });
  expect(await locate()).toBeUndefined();
  expect(prompt).not.toHaveBeenCalled();
  expect(fix).not.toHaveBeenCalled();
});

test("only the button shows Android's settings dialog, and declining it still tries GPS", async () => {
  dialog.mockRejectedValue(new Error("Location settings are not satisfied"));
  await locate();
  expect(dialog).not.toHaveBeenCalled();
  expect(await findMe()).toEqual(HERE);
  expect(dialog).toHaveBeenCalledTimes(ON_ANDROID ? 1 : 0);
  expect(fix.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
    false,
    false,
  ]);
});

test("the ten seconds start once every dialog has been answered", async () => {
  prompt.mockImplementation(afterAMinute({ status: "granted" }));
  dialog.mockImplementation(afterAMinute());
  fix.mockReturnValue(new Promise(() => {}));
  const settled = jest.fn();
  findMe().then(settled);
  await jest.advanceTimersByTimeAsync((ON_ANDROID ? 120_000 : 60_000) + 9_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith("failed");
});

test("an error gives no position, and the next call still works", async () => {
  prompt.mockRejectedValueOnce(new Error("No permissions module"));
  fix.mockRejectedValueOnce(new Error("Location is off"));
  expect([await findMe(), await findMe(), await findMe()]).toEqual(["failed", "failed", HERE]);
});
