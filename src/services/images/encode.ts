import type { ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import { discardTempFile } from "../tempFiles";

const QUALITY = 0.8;

/** Gives the context's image as a data URI, and releases the context. */
export async function encode(context: ImageManipulatorContext, format: SaveFormat) {
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format, compress: QUALITY, base64: true })
    .finally(() => image.release());
  discardTempFile(saved.uri);
  return `data:image/${format};base64,${saved.base64}`;
}
