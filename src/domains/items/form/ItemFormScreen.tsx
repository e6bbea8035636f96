import { useLocalSearchParams } from "expo-router";
import { useStockLine } from "../../shared/useStockLine";
import { Vanished } from "../../shared/sheets/Vanished";
import { ItemForm } from "./ItemForm";

export function ItemFormScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const line = useStockLine(itemId);
  return itemId && !line ? <Vanished /> : <ItemForm key={itemId} line={line} />;
}
