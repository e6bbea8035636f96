import { DeviceEventEmitter, NativeModules } from "react-native";

test("follows the connection with the real library and makes no request", async () => {
  Object.assign(NativeModules.RNCNetInfo, {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  });
  global.fetch = jest.fn(() => new Promise(() => {}));
  const change = (isConnected) =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "other", isConnected });
  const listener = jest.fn();

  const stop = jest.requireActual("../platform/connectivity").watchOnline(listener);
  await new Promise(setImmediate);
  expect(listener).toHaveBeenLastCalledWith(true);
  change(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  stop();
  change(true);
  expect(listener).toHaveBeenLastCalledWith(false);
  expect(global.fetch).not.toHaveBeenCalled();
});
