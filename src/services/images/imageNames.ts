import { Refusal } from "@/rules/work";
import { newId } from "../ids";

export const IMAGE_FOLDER = "images";

const DATA_URI_HEAD = /^data:image\/([\w+-]+);base64,/;
const KEPT_URI = new RegExp(`^${IMAGE_FOLDER}/\\w+\\.([\\w+-]+)$`);

/** A fresh name each time, so that no cache can show an image's predecessor. */
export function nameImage(dataUri: string): { uri: string; base64: string } {
  const head = DATA_URI_HEAD.exec(dataUri);
  if (!head) throw new Refusal("That is not an image that the app can keep.");
  return { uri: `${IMAGE_FOLDER}/${newId()}.${head[1]}`, base64: dataUri.slice(head[0].length) };
}

/** The image's format, such as "jpeg". Undefined for a URI that `nameImage` did not make. */
export const keptFormat = (uri: string): string | undefined => KEPT_URI.exec(uri)?.[1];
