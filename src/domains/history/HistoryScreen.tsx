import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useShopper } from "@/store";
import { replaceFilter, useHistoryPart } from "./filter";
import { HistoryBar } from "./HistoryBar";
import { PurchasesPage } from "./list/PurchasesPage";
import { NoHistory } from "./NoHistory";
import { SpendingPage } from "./spending/SpendingPage";

export function HistoryScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const { part } = useHistoryPart();
  const empty = useShopper(
    ({ history: { index } }) => index.complete && index.entries.length === 0
  );

  // A link from an item sets the filter once. After that the filter is the shopper's to change.
  useEffect(() => {
    if (!itemId) return;
    replaceFilter({ itemId });
    router.setParams({ itemId: undefined });
  }, [itemId]);

  if (empty) return <NoHistory />;
  return (
    <>
      <HistoryBar />
      {part === "purchases" ? <PurchasesPage /> : <SpendingPage />}
    </>
  );
}
