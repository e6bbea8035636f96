import { Label } from "@/components/Label";
import type { Day } from "@/rules/model";
import { wasWaitingOn } from "@/rules/purchases/pastShop";
import { explainEffect, isHistoryOnly, type StockEffect } from "@/rules/purchases/stockEffect";
import { dotted } from "@/rules/text/wording";
import { useItem, useOpenCheck, usePurchasesOf, useToday } from "@/store";

interface Props {
  /** None for a name that no item has. */
  itemId: string | undefined;
  date: Day;
  effect: StockEffect | undefined;
}

/** What a line will do to the stock, and any sign that it has been entered before. */
export function LineRemarks({ itemId = "", date, effect }: Props) {
  const today = useToday();
  const tracked = useItem(itemId)?.active;
  const check = useOpenCheck(itemId);
  const listed = wasWaitingOn(date, check);
  const twice = dotted(
    usePurchasesOf(itemId).find((purchase) => purchase.date <= date)?.date === date &&
      "Already in History on that day",
    check && !listed && "Also on the check"
  );
  return (
    <>
      <Label type="meta" color={effect && isHistoryOnly(effect) ? "soon" : "secondary"}>
        {dotted(
          tracked ? effect && explainEffect(effect, today) : "Not tracked, so it never runs low",
          listed && "Comes off the check"
        )}
      </Label>
      {twice !== "" && (
        <Label type="meta" color="soon">
          {twice}
        </Label>
      )}
    </>
  );
}
