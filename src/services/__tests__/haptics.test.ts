import { impactAsync, notificationAsync } from "expo-haptics";
import { Platform } from "react-native";
import { haptics } from "../haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(() => Promise.reject(new Error("No motor"))),
  notificationAsync: jest.fn(() => Promise.reject(new Error("No motor"))),
}));

const playAll = () => [haptics.flick(), haptics.success(), haptics.warning()];

beforeEach(() => jest.clearAllMocks());

test("each kind plays its own feedback, and a failure goes no further", async () => {
  playAll();
  await new Promise(setImmediate);
  expect(impactAsync.mock.calls).toEqual([["light"]]);
  expect(notificationAsync.mock.calls).toEqual([["success"], ["warning"]]);
});

test("a browser is not asked to vibrate", () => {
  const platform = jest.replaceProperty(Platform, "OS", "web");
  playAll();
  platform.restore();
  expect(impactAsync).not.toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();
});
