import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";
import { encode } from "./encode";

const PHOTO_TYPE = /^image\/(jpeg|heic|heif)$/;

/** Encodes afresh even when the image is small enough, because that drops its GPS data. */
export async function shrink(asset: ImagePickerAsset, maxSide: number): Promise<string> {
  const { uri, width, height, mimeType = "" } = asset;
  // The manipulator would decode every pixel, which is 200 MB for a 50-megapixel photo.
  const small = await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide });
  try {
    // Android takes an animation only as a file, of which it reads the first frame.
    const context = ImageManipulator.manipulate(small.isAnimated ? uri : small);
    if (small.isAnimated && Math.max(width, height) > maxSide) {
      context.resize(width >= height ? { width: maxSide } : { height: maxSide });
    }
    // JPEG turns what is transparent black.
    return await encode(context, PHOTO_TYPE.test(mimeType) ? SaveFormat.JPEG : SaveFormat.WEBP);
  } finally {
    small.release();
    // Loading leaves a copy there, which would outlive the picture's deletion.
    await Image.clearDiskCache();
  }
}
