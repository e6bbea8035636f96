import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { Refusal } from "@/rules/work";
import { pickImage, recoverPickedImage } from "../images/imagePicker";
import { cachedFile, File, Paths } from "./diskFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./diskFileSystem"));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
}));

const ENCODED = "data:image/jpeg;base64,c21hbGw=";
const picked = ({ uri = cachedFile("copy.heic", "large").uri, ...fields } = {}) => ({
  assets: [{ uri, width: 4000, height: 3000, mimeType: "image/heic", ...fields }],
});
const offer = (fields) => picker.launchImageLibraryAsync.mockResolvedValue(picked(fields));

let context, decoded;
beforeEach(() => {
  jest.resetAllMocks();
  const saveAsync = async () => ({ uri: cachedFile("out.jpg", "small").uri, base64: "c21hbGw=" });
  context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ saveAsync, release: jest.fn() })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  decoded = { isAnimated: false, release: jest.fn() };
  Image.loadAsync.mockImplementation(async () => {
    const cached = cachedFile("image-cache", "small");
    Image.clearDiskCache.mockImplementation(async () => cached.delete());
    return decoded;
  });
});

test("a photo is decoded small and encoded afresh, leaving no file", async () => {
  offer();
  expect(await pickImage("gallery", 512)).toEqual({ dataUri: ENCODED });
  expect(Image.loadAsync.mock.lastCall[1]).toEqual({ maxWidth: 512, maxHeight: 512 });
  expect(ImageManipulator.manipulate.mock.calls).toEqual([[decoded]]);
  expect(decoded.release).toHaveBeenCalled();
  expect(Paths.cache.list()).toEqual([]);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [4000, 3000, [[{ width: 512 }]]],
  [3000, 4000, [[{ height: 512 }]]],
  [512, 100, []],
])("a %i by %i animation goes by its file, and is made to fit", async (width, height, resizes) => {
  decoded.isAnimated = true;
  offer({ width, height, mimeType: "image/gif" });
  await pickImage("gallery", 512);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(expect.stringMatching(/^file:/));
  expect(context.resize.mock.calls).toEqual(resizes);
});

test.each(["image/png", "image/webp", undefined])("%s keeps its transparency", async (mimeType) => {
  offer({ mimeType });
  expect((await pickImage("gallery", 512)).dataUri).toMatch(/^data:image\/webp;/);
});

test("a picture that is not the picker's copy is never deleted", async () => {
  const original = new File(Paths.document, "holiday.jpg");
  original.write("large");
  offer({ uri: original.uri });
  await pickImage("gallery", 512);
  expect(original.exists).toBe(true);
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

test.each([
  ["decoded", () => Image.loadAsync],
  ["encoded", () => context.renderAsync],
])("a picture that cannot be %s is refused, leaving no file", async (_, step) => {
  offer();
  step().mockRejectedValue(new Error("Could not load the image"));
  await expect(pickImage("gallery", 512)).rejects.toThrow(Refusal);
  expect(Paths.cache.list()).toEqual([]);
});

test("a pick that outlived the activity is recovered", async () => {
  picker.getPendingResultAsync
    .mockResolvedValueOnce(picked())
    .mockResolvedValueOnce({ code: "ERR_FAILED", message: "Failed" })
    .mockResolvedValueOnce(null);
  expect(await recoverPickedImage(512)).toBe(ENCODED);
  expect(await recoverPickedImage(512)).toBeUndefined();
  expect(await recoverPickedImage(512)).toBeUndefined();
});
