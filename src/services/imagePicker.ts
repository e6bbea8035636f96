import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { Refusal } from "@/rules/work";
import { discardTempFile } from "./tempFiles";

const JPEG_QUALITY = 0.8;

/** Encodes afresh even when the image is small enough, because that drops its GPS data. */
async function shrink({ uri, width, height }: ImagePickerAsset, maxSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > maxSide) {
      context.resize(width >= height ? { width: maxSide } : { height: maxSide });
    }
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
    discardTempFile(saved.uri);
    return `data:image/jpeg;base64,${saved.base64}`;
  } finally {
    context.release();
    discardTempFile(uri);
  }
}

/** Android 9 and older also ask for storage as the camera opens, and reject if that is refused. */
const isPermissionRefusal = (error: unknown) =>
  error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS";

/** Throws a `Refusal` when there is no camera or the file is not a picture. */
export async function pickImage(
  source: "camera" | "gallery",
  maxSide: number
): Promise<{ dataUri: string } | "cancelled" | "denied"> {
  try {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied";
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: "images" })).assets?.[0];
    return asset ? { dataUri: await shrink(asset, maxSide) } : "cancelled";
  } catch (cause) {
    if (isPermissionRefusal(cause)) return "denied";
    throw new Refusal("That picture could not be opened. Try another one.", { cause });
  }
}

/** The picture that was being picked when Android closed the app to free memory, if any. */
export async function recoverPickedImage(maxSide: number): Promise<string | undefined> {
  const result = await getPendingResultAsync();
  const asset = result && "assets" in result ? result.assets?.[0] : undefined;
  return asset && shrink(asset, maxSide);
}

export function openAppSettings(): void {
  if (Platform.OS !== "web") void Linking.openSettings();
}
