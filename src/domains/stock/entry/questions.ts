import type { Day, Item, Purchase, PurchaseDetails } from "@/rules/model";
import type { StockEntry } from "@/rules/stock/entries";
import { describeAmount, whenPhrase } from "@/rules/text/wording";
import { actions, engine } from "@/store";
import type { Ask } from "./useQuestion";

// What has to be asked so that nothing goes into stock twice. Each gives nothing if cancelled.

async function includesCheck(ask: Ask, item: Item): Promise<boolean | undefined> {
  const check = engine.store.getState().household.checks.get(item.id);
  if (!check) return false;
  return ask({
    title: "Does that include what is on the check?",
    message: `${item.name} is on the check: ${describeAmount(check.quantity, item.unitLabel)}. If that is part of what you entered, it will not be added again.`,
    yes: "Yes, included",
    no: "No, still to buy",
  });
}

/** Neither the estimate nor an empty shelf can include a purchase, so they are never asked about. */
export async function countEntry(
  ask: Ask,
  item: Item,
  quantity: number | undefined
): Promise<StockEntry | undefined> {
  const included = quantity ? await includesCheck(ask, item) : false;
  return included === undefined ? undefined : { kind: "count", quantity, includesCheck: included };
}

export const describeBooked = ({ quantity, date }: Purchase, item: Item, today: Day): string =>
  `Stock already includes the ${describeAmount(quantity, item.unitLabel)} that you ticked ${whenPhrase(date, today)}.`;

/** A correction keeps the booked price and shop, unless the shopper has given others. */
export async function purchaseEntry(
  ask: Ask,
  item: Item,
  details: PurchaseDetails,
  shopPicked: boolean
): Promise<StockEntry | undefined> {
  const booked = await actions.findJustBooked(item.id);
  if (booked) {
    const same = await ask({
      title: "Is this the same purchase?",
      message: `${describeBooked(booked, item, engine.store.getState().today)} If this is that purchase, it is corrected to ${describeAmount(details.quantity, item.unitLabel)} and not added again.`,
      yes: "Yes, correct it",
      no: "No, another one",
    });
    if (same === undefined) return undefined;
    if (same) {
      const unitPrice = details.unitPrice ?? booked.unitPrice;
      const shopId = shopPicked ? details.shopId : booked.shopId;
      return {
        kind: "correction",
        purchaseId: booked.id,
        details: { ...details, unitPrice, shopId },
      };
    }
  }
  const replacesCheck = await includesCheck(ask, item);
  return replacesCheck === undefined ? undefined : { kind: "purchase", details, replacesCheck };
}
