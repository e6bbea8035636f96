jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: "granted", UNDETERMINED: "undetermined" },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 52.5, longitude: 13.4 } })),
}));

const HERE = { lat: 52.5, lng: 13.4 };
let locate, check, prompt, fix;

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  ({
    getForegroundPermissionsAsync: check,
    requestForegroundPermissionsAsync: prompt,
    getCurrentPositionAsync: fix,
  } = jest.requireMock("expo-location"));
  ({ locate } = jest.requireActual("../location").deviceLocator);
});

test("quick flicks share one prompt and one fix, and a later one reads afresh", async () => {
  expect(await Promise.all([locate("quiet"), locate("quiet")])).toEqual([HERE, HERE]);
  expect([prompt.mock.calls.length, fix.mock.calls.length]).toEqual([1, 1]);
  check.mockResolvedValue({ status: "granted" });
  expect(await locate("quiet")).toEqual(HERE);
  expect([prompt.mock.calls.length, fix.mock.calls.length]).toEqual([1, 2]);
});

test("after a refusal a flick does not prompt, and the button does", async () => {
  prompt.mockResolvedValueOnce({ status: "denied" });
  expect(await locate("quiet")).toBeUndefined();
  expect(await locate("quiet")).toBeUndefined();
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(await locate("asked")).toEqual(HERE);
});

test("a refusal from an earlier launch also keeps a flick quiet", async () => {
  check.mockResolvedValue({ status: "denied" });
  expect(await locate("quiet")).toBeUndefined();
  expect(prompt).not.toHaveBeenCalled();
  expect(fix).not.toHaveBeenCalled();
});

test("only the button may show Android's settings dialog", async () => {
  await locate("quiet");
  await locate("asked");
  expect(fix.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
    false,
    true,
  ]);
});

test("the ten seconds start at the permission answer", async () => {
  const answer = { status: "granted" };
  prompt.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 60_000, answer)));
  fix.mockReturnValue(new Promise(() => {}));
  const settled = jest.fn();
  locate("asked").then(settled);
  await jest.advanceTimersByTimeAsync(69_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(undefined);
});

test("an error gives no position, and the next call still works", async () => {
  prompt.mockRejectedValueOnce(new Error("No permissions module"));
  fix.mockRejectedValueOnce(new Error("Location is off"));
  expect(await locate("asked")).toBeUndefined();
  expect(await locate("asked")).toBeUndefined();
  expect(await locate("asked")).toEqual(HERE);
});
