import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Refusal } from "@/rules/work";
import { pickFile, shareFile } from "../files";
import { cachedFile, File, Paths } from "./diskFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("./diskFileSystem"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const MEGABYTE = 1024 * 1024;

const offer = (content) =>
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "items.csv", uri: cachedFile("copy.csv", content).uri }],
  });

afterEach(() => jest.restoreAllMocks());

test("a file at the limit is read, and its copy is deleted", async () => {
  offer("name");
  const { name, bytes } = await pickFile(4);
  expect([name, String.fromCharCode(...bytes)]).toEqual(["items.csv", "name"]);
  expect(Paths.cache.list()).toEqual([]);
});

test("a file over the limit is refused unread, and its copy is deleted", async () => {
  offer("x".repeat(MEGABYTE + 1));
  const read = jest.spyOn(File.prototype, "arrayBuffer");
  const refusal = await pickFile(MEGABYTE).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toBe("This file is larger than the limit of 1 MB.");
  expect(read).not.toHaveBeenCalled();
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
  const [[oldUri], [newUri, options]] = shareAsync.mock.calls;
  expect(new File(oldUri).exists).toBe(false);
  expect(new File(newUri).name).toBe("new.json");
  expect((await new File(newUri).text()) === chunks.join("")).toBe(true);
  expect(options.mimeType).toBe("application/json");
});
