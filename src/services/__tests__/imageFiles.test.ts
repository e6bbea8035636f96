import { Refusal } from "@/rules/work";
import { imageFiles } from "../images/imageFiles";
import { File, moveDocumentFolder, Paths } from "./diskFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./diskFileSystem"));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
}));

const JPEG = `data:image/jpeg;base64,${btoa("first picture")}`;
const PNG = `data:image/png;base64,${btoa("second picture")}`;

test("an image reads back as it was kept, under a fresh relative name each time", async () => {
  const uris = await Promise.all([JPEG, JPEG, PNG].map(imageFiles.keep));
  expect(new Set(uris).size).toBe(3);
  for (const uri of uris) expect(uri).toMatch(/^images\/[0-9a-f]{16}\.(jpeg|png)$/);
  expect(await Promise.all(uris.map(imageFiles.read))).toEqual([JPEG, JPEG, PNG]);
});

test("images still show after the document folder moves", async () => {
  const uri = await imageFiles.keep(JPEG);
  const before = await imageFiles.address(uri);
  moveDocumentFolder();
  const after = await imageFiles.address(uri);
  expect(new File(before).exists).toBe(false);
  expect(await new File(after).text()).toBe("first picture");
  expect(await imageFiles.read(uri)).toBe(JPEG);
});

test("a removed image is missing, and removing it again is harmless", async () => {
  const [gone, kept] = await Promise.all([JPEG, PNG].map(imageFiles.keep));
  await imageFiles.remove([gone, gone]);
  expect(await imageFiles.read(gone)).toBeUndefined();
  expect(await imageFiles.address(gone)).toBeUndefined();
  expect(await imageFiles.read(kept)).toBe(PNG);
});

test("a sweep keeps only the images in use, and works before any was kept", async () => {
  await imageFiles.removeAllExcept([]);
  const uris = await Promise.all([JPEG, PNG].map(imageFiles.keep));
  await imageFiles.removeAllExcept([uris[1]]);
  expect(await Promise.all(uris.map(imageFiles.read))).toEqual([undefined, PNG]);
});

test("a URI outside the image folder is neither read nor removed", async () => {
  const other = new File(Paths.document, "other.png");
  other.write("not ours");
  expect(await imageFiles.read("images/../other.png")).toBeUndefined();
  await imageFiles.remove(["other.png", "images/../other.png"]);
  expect(other.exists).toBe(true);
});

test("data that is not an image is refused", async () => {
  await expect(imageFiles.keep("data:text/plain;base64,aGk=")).rejects.toThrow(Refusal);
});
