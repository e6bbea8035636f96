import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { Refusal } from "@/rules/work";
import { pickImage, recoverPickedImage } from "../imagePicker";
import { cachedFile, Paths } from "./diskFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./diskFileSystem"));
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const ENCODED = "data:image/jpeg;base64,c21hbGw=";
const picked = (width, height) => ({
  assets: [{ uri: cachedFile("original.heic", "large").uri, width, height }],
});

let context;
beforeEach(() => {
  jest.resetAllMocks();
  const saveAsync = async () => ({ uri: cachedFile("out.jpg", "small").uri, base64: "c21hbGw=" });
  context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ saveAsync, release: jest.fn() })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test.each([
  [4000, 3000, [[{ width: 512 }]]],
  [3000, 4000, [[{ height: 512 }]]],
  [512, 100, []],
])("a %i by %i picture is re-encoded to fit, leaving no file", async (width, height, resizes) => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked(width, height));
  expect(await pickImage("gallery", 512)).toEqual({ dataUri: ENCODED });
  expect(context.resize.mock.calls).toEqual(resizes);
  expect(Paths.cache.list()).toEqual([]);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("closing the picker is a cancellation", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickImage("gallery", 512)).toBe("cancelled");
});

test("a refused camera stays shut", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickImage("camera", 512)).toBe("denied");
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("refusing storage on an old Android phone is a denial too", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" })
  );
  expect(await pickImage("camera", 512)).toBe("denied");
});

test("a picture that cannot be decoded is refused, leaving no file", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked(0, 0));
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"));
  await expect(pickImage("gallery", 512)).rejects.toThrow(Refusal);
  expect(Paths.cache.list()).toEqual([]);
});

test("a pick that outlived the app is recovered", async () => {
  picker.getPendingResultAsync
    .mockResolvedValueOnce(picked(4000, 3000))
    .mockResolvedValueOnce({ code: "ERR_FAILED", message: "Failed" })
    .mockResolvedValueOnce(null);
  expect(await recoverPickedImage(512)).toBe(ENCODED);
  expect(await recoverPickedImage(512)).toBeUndefined();
  expect(await recoverPickedImage(512)).toBeUndefined();
});
