import { FlashList } from "@shopify/flash-list";
import { useForm } from "react-hook-form";
import Svg from "react-native-svg";
import { FIELD } from "@/rules/model/fields";
import { newId } from "@/services/ids";
import { nextTask } from "@/store/slices";

const nextFrame = () => new Promise<number>((resolve) => requestAnimationFrame(resolve));

/** A module runs when it is first used. These run after Home shows, so no flick or tap pays for it. */
export async function warmLibraries(): Promise<void> {
  // Home is measured in one frame and filled in the next.
  await nextFrame().then(nextFrame).then(nextFrame);
  for (const touch of [() => newId(), () => useForm, () => FIELD, () => FlashList, () => Svg]) {
    await nextTask();
    touch();
  }
}
