import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { encode } from "./encode";

export function shrink({ uri, width, height }: ImagePickerAsset, maxSide: number): Promise<string> {
  const longest = Math.max(width, height, maxSide);
  const scaled = (side: number) => Math.ceil((side * maxSide) / longest);
  const size = { width: scaled(width), height: scaled(height) };
  // JPEG turns what is transparent black, and Safari cannot encode WebP.
  const onWhite = ImageManipulator.manipulate(uri)
    .resize(size)
    .extent({ ...size, backgroundColor: "white" });
  return encode(onWhite, SaveFormat.JPEG);
}
