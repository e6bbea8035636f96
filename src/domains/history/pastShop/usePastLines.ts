import { useMemo, useState } from "react";
import { usualQuantity } from "@/rules/history/prices";
import type { Item } from "@/rules/model";
import type { PastShopLine } from "@/rules/purchases/pastShop";
import { engine } from "@/store";
import { submit } from "../../shared/forms/formValues";
import type { PriceField } from "../../shared/forms/priceInput";
import { turnTo, usePurchaseForm, useTypedDetails } from "../../shared/forms/purchaseForm";

export type PastLine = PastShopLine & { key: number; name: string };

/** The lines of a past shop. One form serves whichever of them is open. */
export function usePastLines() {
  const form = usePurchaseForm(undefined);
  const [entered, setEntered] = useState<{ lines: PastLine[]; openKey?: number }>({ lines: [] });
  const [priceField, setPriceField] = useState<PriceField>("total");
  const { openKey } = entered;
  const { quantity, unitPrice } = useTypedDetails(form) ?? {};
  const lines = useMemo(
    () =>
      entered.lines.map((line) =>
        line.key === entered.openKey && quantity ? { ...line, quantity, unitPrice } : line
      ),
    [entered, quantity, unitPrice]
  );

  function show(all: PastLine[], open?: PastLine) {
    turnTo(form, open);
    setEntered({ lines: all, openKey: open?.key });
  }

  /** A line with a fault stays open, with its message. */
  const moveOn = (all: PastLine[], open?: PastLine) =>
    submit(form, async ({ price }) => {
      if ("field" in price) setPriceField(price.field);
      show(all, open);
      return true;
    });

  return {
    form,
    lines,
    openKey,
    /** The price field that was last typed in. */
    priceField,
    open: (line: PastLine) => moveOn(lines, line),
    close: () => moveOn(lines),
    removeOpen: () => show(lines.filter((line) => line.key !== openKey)),
    /** Takes an item, or a name that no item has. */
    add(thing: Item | string) {
      const key = (lines.at(-1)?.key ?? 0) + 1;
      const line = { key, ...firstGuess(thing) };
      return moveOn([...lines, line], line);
    },
  };
}

function firstGuess(thing: Item | string) {
  if (typeof thing === "string") return { name: thing, quantity: 1 };
  const purchases = engine.store.getState().history.index.loadedOfItem(thing.id);
  return { itemId: thing.id, name: thing.name, quantity: usualQuantity(purchases, thing) ?? 1 };
}

export const itemIdOf = (line: PastLine) => ("itemId" in line ? line.itemId : undefined);
