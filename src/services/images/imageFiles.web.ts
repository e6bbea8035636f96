import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { ImageFiles } from "./imageFiles";
import { IMAGE_FOLDER, nameImage } from "./imageNames";

// Local storage holds about five million characters, which the records need.
const database = createStore("household-stock", IMAGE_FOLDER);
const shown = new Map<string, string>();

export const imageFiles: ImageFiles = {
  async keep(dataUri) {
    const { uri } = nameImage(dataUri);
    await set(uri, dataUri, database);
    return uri;
  },
  // A picture on screen is still backed up after the site's data has been cleared.
  read: async (uri) => shown.get(uri) ?? get<string>(uri, database),
  async remove(uris) {
    await delMany([...uris], database);
    for (const uri of uris) shown.delete(uri);
  },
  async removeAllExcept(uris) {
    const used = new Set(uris);
    await imageFiles.remove((await keys<string>(database)).filter((uri) => !used.has(uri)));
  },
  async address(uri) {
    const dataUri = await imageFiles.read(uri);
    if (dataUri) shown.set(uri, dataUri);
    return dataUri;
  },
};
