import { Directory, File, Paths } from "expo-file-system";
import { IMAGE_FOLDER, keptFormat, nameImage } from "./imageNames";

/** URIs are relative to the document folder, which iOS moves when the app updates. */
export interface ImageFiles {
  /** Stores a data URI's image and gives its URI, a fresh one each time. */
  keep(dataUri: string): Promise<string>;
  /** The image as a data URI, or undefined when its file is missing. */
  read(uri: string): Promise<string | undefined>;
  remove(uris: readonly string[]): Promise<void>;
  removeAllExcept(uris: readonly string[]): Promise<void>;
  /** What expo-image can show, or undefined when the file is missing. */
  address(uri: string): Promise<string | undefined>;
}

function imageFolder(): Directory {
  const folder = new Directory(Paths.document, IMAGE_FOLDER);
  folder.create({ idempotent: true });
  return folder;
}

function keptFile(uri: string): File | undefined {
  if (!keptFormat(uri)) return undefined;
  const file = new File(Paths.document, uri);
  return file.exists ? file : undefined;
}

export const imageFiles: ImageFiles = {
  async keep(dataUri) {
    const { uri, base64 } = nameImage(dataUri);
    new File(imageFolder(), Paths.basename(uri)).write(base64, { encoding: "base64" });
    return uri;
  },
  async read(uri) {
    const file = keptFile(uri);
    return file && `data:image/${keptFormat(uri)};base64,${await file.base64()}`;
  },
  async remove(uris) {
    for (const uri of uris) keptFile(uri)?.delete();
  },
  async removeAllExcept(uris) {
    const used = new Set(uris);
    for (const file of imageFolder().list()) {
      if (!used.has(`${IMAGE_FOLDER}/${file.name}`)) file.delete();
    }
  },
  address: async (uri) => keptFile(uri)?.uri,
};
