import { useLocalSearchParams } from "expo-router";
import { useItem, useOpenCheck } from "@/store";
import { Vanished } from "../../shared/sheets/Vanished";
import { CheckEditor } from "./CheckEditor";

export function CheckEditorScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const item = useItem(itemId);
  const check = useOpenCheck(itemId);
  return item && check ? <CheckEditor key={check.id} item={item} check={check} /> : <Vanished />;
}
