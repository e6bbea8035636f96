import { useLocalSearchParams } from "expo-router";
import { useStockLine } from "../../shared/useStockLine";
import { Vanished } from "../../shared/sheets/Vanished";
import { StockSheet } from "./StockSheet";

export function StockSheetScreen() {
  const line = useStockLine(useLocalSearchParams<{ itemId: string }>().itemId);
  return line ? <StockSheet key={line.item.id} line={line} /> : <Vanished />;
}
