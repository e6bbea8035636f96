import type { Item } from "@/rules/model";
import type { StockEntry } from "@/rules/stock/entries";
import { describeAmount } from "@/rules/text/wording";
import { countEntry, purchaseEntry } from "../entry/questions";
import type { CountForm } from "../entry/useCountForm";
import type { Ask } from "../entry/useQuestion";
import type { ReplenishForm } from "../entry/useReplenishForm";

export type StockTask = "count" | "replenish";

interface SheetForms {
  item: Item;
  count: CountForm;
  purchase: ReplenishForm;
  ask: Ask;
  /** Brings a form into view, because something in it is wrong. */
  show: (task: StockTask) => void;
}

type Entries = Promise<StockEntry[] | undefined>;

// Saving one form never drops what was entered in the other. The one in view is the later fact.

async function fromCount({ item, count, purchase, ask, show }: SheetForms): Entries {
  const counted = count.read();
  if (!counted) return undefined;
  if (purchase.entered) {
    const details = purchase.read();
    if (!details) return void show("replenish");
    const both = await ask({
      title: "Save the purchase too?",
      message: `You entered ${describeAmount(details.quantity, item.unitLabel)} under Replenish. ${count.entered ? "Your count is taken to include that." : "That is added to the estimate."}`,
      yes: "Save both",
      no: "Only the count",
    });
    if (both === undefined) return undefined;
    if (both) {
      const bought = await purchaseEntry(ask, item, details, purchase.shop.picked);
      const seen = { kind: "count", ...counted } as const;
      return bought && (count.entered ? [bought, seen] : [seen, bought]);
    }
  }
  const entry = await countEntry(ask, item, counted.quantity);
  return entry && [entry];
}

async function fromReplenish({ item, count, purchase, ask, show }: SheetForms): Entries {
  const details = purchase.read();
  if (!details) return undefined;
  const earlier: StockEntry[] = [];
  if (count.entered && !count.isBlank()) {
    const quantity = count.read()?.quantity;
    if (quantity === undefined) return void show("count");
    const both = await ask({
      title: "Save your count too?",
      message: `You entered ${describeAmount(quantity, item.unitLabel)} under Count. This purchase makes that ${describeAmount(quantity + details.quantity, item.unitLabel)}.`,
      yes: "Save both",
      no: "Only the purchase",
    });
    if (both === undefined) return undefined;
    if (both) earlier.push({ kind: "count", quantity });
  }
  const bought = await purchaseEntry(ask, item, details, purchase.shop.picked);
  return bought && [...earlier, bought];
}

/** What to save, in order, once every question is answered. None if the save is called off. */
export const sheetEntries = (task: StockTask, forms: SheetForms): Entries =>
  task === "count" ? fromCount(forms) : fromReplenish(forms);
