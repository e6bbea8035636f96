import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { engine, useItem, useShopper } from "@/store";
import { lineOf } from "@/store/lines";
import { Vanished } from "../../shared/sheets/Vanished";
import { CheckEditor } from "./CheckEditor";

export function CheckEditorScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const item = useItem(itemId);
  const opened = useMemo(() => engine.store.getState().household.checks.get(itemId), [itemId]);
  const line = useShopper((state) => opened && lineOf(state, opened));
  return item && line ? <CheckEditor key={itemId} item={item} line={line} /> : <Vanished />;
}
