import { File } from "expo-file-system";

/** Frees a copy that a picker or the image encoder left in the cache. */
export function discardTempFile(uri: string): void {
  new File(uri).delete();
}
