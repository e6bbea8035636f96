import { FlashList } from "@shopify/flash-list";
import { useForm } from "react-hook-form";
import Svg from "react-native-svg";
import { whenQuiet } from "../../shared/backstage/quiet";
import { FIELD } from "@/rules/model/fields";

/** A module runs when it is first used. These are large, so each is given a quiet moment of its own. */
export async function warmLibraries(): Promise<void> {
  for (const touch of [() => FlashList, () => FIELD, () => useForm, () => Svg]) {
    await whenQuiet();
    touch();
  }
}
