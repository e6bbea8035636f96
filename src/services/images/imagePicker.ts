import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Refusal } from "@/rules/work";
import { discardTempFile } from "../tempFiles";
import { shrink } from "./shrink";

const takeIn = (asset: ImagePickerAsset, maxSide: number) =>
  shrink(asset, maxSide).finally(() => discardTempFile(asset.uri));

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
    return asset ? { dataUri: await takeIn(asset, maxSide) } : "cancelled";
  } catch (cause) {
    if (isPermissionRefusal(cause)) return "denied";
    throw new Refusal("That image could not be opened. Try another one.", { cause });
  }
}

/** The picture that was being picked when Android destroyed the activity, if any. */
export async function recoverPickedImage(maxSide: number): Promise<string | undefined> {
  const result = await getPendingResultAsync();
  const asset = result && "assets" in result ? result.assets?.[0] : undefined;
  return asset && takeIn(asset, maxSide);
}
