import { useMemo } from "react";
import { useShopper } from "@/store";
import { latestReceipt } from "@/store/selectors";

/** The latest booking. Its purchases fill in as history loads. */
export function useReceipt() {
  const receipt = useShopper(latestReceipt);
  const history = useShopper((state) => state.history);
  return useMemo(
    () =>
      receipt && {
        ...receipt,
        itemIds: receipt.lines.map((line) => line.itemId),
        purchases: receipt.lines.flatMap(
          (line) =>
            history.index.loadedOfItem(line.itemId).find(({ id }) => id === line.purchaseId) ?? []
        ),
      },
    [receipt, history]
  );
}
