import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { Refusal } from "@/rules/work";
import { inSlices } from "@/store/slices";
import { pickFile, shareFile } from "../files";
import { keptForm } from "../platform/keptForm";
import { discardTempFile } from "../tempFiles";
import { cachedFile, File, Paths } from "./diskFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./diskFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const MEGABYTE = 1024 * 1024;

/** The shopper's own file, which the picker copies unless it is told not to. */
function offer(content) {
  const original = new File(Paths.document, "items.csv");
  original.write(content);
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    const { uri } = copyToCacheDirectory ? cachedFile("copy.csv", content) : original;
    return { assets: [{ name: original.name, uri }] };
  });
  return original;
}

const sharedUris = () => [
  ...Share.share.mock.calls.map(([{ url }]) => url),
  ...shareAsync.mock.calls.map(([uri]) => uri),
];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("a file at the limit is read where it lies, and left there", async () => {
  const original = offer("name");
  const { name, bytes } = await pickFile(4);
  expect([name, String.fromCharCode(...bytes)]).toEqual(["items.csv", "name"]);
  expect([original.exists, Paths.cache.list()]).toEqual([true, []]);
});

test("a file over the limit is refused, neither read nor copied", async () => {
  const original = offer("x".repeat(MEGABYTE + 1));
  const read = jest.spyOn(File.prototype, "arrayBuffer");
  const write = jest.spyOn(File.prototype, "write");
  const refusal = await pickFile(MEGABYTE).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toBe("This file is larger than the limit of 1 MB.");
  expect([read.mock.calls, write.mock.calls, original.exists]).toEqual([[], [], true]);
});

test("a copy in the cache is discarded, and discarding it twice is no error", () => {
  const { uri } = cachedFile("copy.jpg", "copy");
  discardTempFile(uri);
  discardTempFile(uri);
  expect(Paths.cache.list()).toEqual([]);
});

test("cancelling the picker gives nothing", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(MEGABYTE)).toBeUndefined();
});

test("a shared file holds every chunk in order, and replaces the one shared before", async () => {
  const chunks = Array.from({ length: 3000 }, (_, row) => `${row} é🍚`.padEnd(400, "."));
  await shareFile("old.json", "application/json", ["{}"]);
  await shareFile("new.json", "application/json", chunks);
  const [oldUri, newUri] = sharedUris();
  expect(new File(oldUri).exists).toBe(false);
  expect(new File(newUri).name).toBe("new.json");
  expect((await new File(newUri).text()) === chunks.join("")).toBe(true);
});

test("iOS says whether a file was sent, and Android never claims to know", async () => {
  const completed = await shareFile("a.json", "application/json", ["{}"]);
  Share.share.mockResolvedValue({ action: Share.dismissedAction });
  const cancelled = await shareFile("a.json", "application/json", ["{}"]);
  expect([completed, cancelled]).toEqual(
    Platform.select({ ios: ["sent", "dismissed"], android: ["unknown", "unknown"] })
  );
});

test("long work and a long file are finished in the background, where Android stops timers", async () => {
  if (Platform.OS === "android") jest.useFakeTimers();
  let clock = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (clock += 10));
  function* work() {
    for (let step = 0; step < 5; step += 1) yield step / 5;
    return Array(3).fill("x".repeat(MEGABYTE));
  }
  await shareFile("long.json", "application/json", await inSlices(work()));
  expect(new File(sharedUris()[0]).size).toBe(3 * MEGABYTE);
});

describe("a kept form", () => {
  const FORM = { pathname: "/shop-form", params: {}, values: { name: "Corner" } };

  test("is given once, and leaves no file", async () => {
    keptForm.keep(FORM);
    expect([await keptForm.take(), await keptForm.take()]).toEqual([FORM, undefined]);
    expect(Paths.cache.list()).toEqual([]);
  });

  test("is dropped after an hour", async () => {
    keptForm.keep(FORM);
    jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + 61 * 60_000);
    expect([await keptForm.take(), Paths.cache.list()]).toEqual([undefined, []]);
  });
});
