import { File, Paths } from "expo-file-system";

/** Frees a copy that a picker or the image encoder left in the cache. Any other file is the shopper's. */
export function discardTempFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
