// The part of expo-file-system that the app uses, on a real temporary folder.
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const root = fs.mkdtempSync(path.join(tmpdir(), "household-stock-"));
afterAll(() => fs.rmSync(root, { recursive: true }));

class Entry {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base.uri ?? base), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create() {
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }
  write(content, { encoding = "utf8", append = false } = {}) {
    fs.writeFileSync(this.path, content, { encoding, flag: append ? "a" : "w" });
  }
  base64() {
    return fs.promises.readFile(this.path, "base64");
  }
  async text() {
    return fs.readFileSync(this.path, "utf8");
  }
  async arrayBuffer() {
    return Uint8Array.from(fs.readFileSync(this.path)).buffer;
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

const newFolder = () => new Directory(pathToFileURL(fs.mkdtempSync(`${root}/folder-`)).href);

export const Paths = { basename: path.basename };

beforeEach(() => Object.assign(Paths, { document: newFolder(), cache: newFolder() }));

/** What iOS does when the app updates. */
export function moveDocumentFolder() {
  const moved = newFolder();
  fs.renameSync(Paths.document.path, moved.path);
  Paths.document = moved;
}

export function cachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}
