import { useMemo } from "react";
import { tallyOf } from "@/rules/text/money";
import { whenPhrase } from "@/rules/text/wording";
import { actions, useShopper, useToday } from "@/store";
import { latestReceipt } from "@/store/selectors";

/** The latest booking. Its purchases, and all that follows from them, fill in as history loads. */
export function useReceipt() {
  const today = useToday();
  const receipt = useShopper(latestReceipt);
  const history = useShopper((state) => state.history);
  return useMemo(() => {
    if (!receipt) return undefined;
    const { lines, bookedOn, bookedBy } = receipt;
    const purchases = lines.flatMap(
      (line) =>
        history.index.loadedOfItem(line.itemId).find(({ id }) => id === line.purchaseId) ?? []
    );
    const asks = bookedBy === "rollover";
    const dates = purchases.map((purchase) => purchase.date).sort();
    const date = dates.at(-1) ?? (asks ? undefined : bookedOn);
    return {
      lines,
      bookedOn,
      purchases,
      /** The app booked it by itself, so the shopper has yet to say whether it was bought. */
      asks,
      when: date && `${asks ? "Checked" : "Bought"} ${whenPhrase(date, today)}`,
      tally: tallyOf(purchases),
      itemIds: lines.map((line) => line.itemId),
      markAllNotBought: () => actions.markNotBought(lines.map((line) => line.purchaseId)),
    };
  }, [receipt, history, today]);
}

export type ReceiptView = NonNullable<ReturnType<typeof useReceipt>>;
