import { absencesOf, daysAtHome } from "../stock/absences";
import { addCheck, editCheck } from "./checks";
import { daysBetween } from "../text/days";
import type { Draft } from "../model/draft";
import { outlookAfter } from "../stock/estimate";
import { MAX_BOUGHT } from "../model/limits";
import type { Day, Household, Purchase, ReceiptLine } from "../model";
import { oneDecimal } from "../text/wording";

export interface ReceiptDay {
  date: Day;
  /** In the order of confirmation. */
  lines: ReceiptLine[];
}

/** Latest day first. */
export function receiptDays(receipt: Household["receipt"]): ReceiptDay[] {
  const days = new Map<Day, ReceiptDay>();
  for (const line of [...receipt.values()].sort(
    (a, b) => a.purchase.sequence - b.purchase.sequence
  )) {
    const { date } = line.purchase;
    const day = days.get(date) ?? { date, lines: [] };
    day.lines.push(line);
    days.set(date, day);
  }
  return [...days.values()].sort((a, b) => daysBetween(a.date, b.date));
}

/** True once a count, purchase or correction has come after this line. */
export function stockChangedSince(stocks: Household["stocks"], { purchase, after }: ReceiptLine) {
  const stock = stocks.get(purchase.itemId);
  return (
    stock?.baseQuantity !== after.baseQuantity ||
    stock.baseDate !== after.baseDate ||
    (stock.counts?.at(-1)?.sequence ?? 0) > purchase.sequence
  );
}

function reopen(draft: Draft, { check }: ReceiptLine): void {
  const { checks, shops } = draft.household;
  const open = checks.get(check.itemId);
  const shopId = check.shopId !== undefined && shops.has(check.shopId) ? check.shopId : undefined;
  if (!open) {
    addCheck(draft, check.itemId, { quantity: check.quantity, unitPrice: check.unitPrice, shopId });
    return;
  }
  editCheck(draft, check.itemId, {
    quantity: Math.min(MAX_BOUGHT, open.quantity + check.quantity),
    unitPrice: open.unitPrice ?? check.unitPrice,
    shopId: open.shopId ?? shopId,
  });
}

/** Turns confirmations back into open checks. Counts them, and names the stocks left alone. */
export function markNotBought(draft: Draft, purchaseIds: readonly string[]) {
  const lines = [...new Set(purchaseIds)]
    .flatMap((id) => draft.household.receipt.get(id) ?? [])
    .sort((a, b) => a.purchase.sequence - b.purchase.sequence);
  const leftAlone = new Set<string>();
  // Newest first, so that two purchases of one item come off its stock in turn.
  for (const line of [...lines].reverse()) {
    const stock = draft.household.stocks.get(line.purchase.itemId);
    if (stock && !stockChangedSince(draft.household.stocks, line)) {
      draft.put("stocks", { ...stock, lastPurchaseDate: undefined, ...line.before });
    } else leftAlone.add(line.purchase.itemId);
    deletePurchases(draft, [line.purchase]);
    draft.log({ collection: "confirmedChecks", before: line.check });
  }
  for (const line of lines) reopen(draft, line);
  return { reopened: lines.length, leftAlone: [...leftAlone] };
}

/** Never touches stock. */
export function deletePurchases(draft: Draft, purchases: readonly Purchase[]): void {
  for (const purchase of purchases) {
    draft.log({ collection: "purchases", before: purchase });
    draft.remove("receipt", purchase.id);
  }
}

/**
 * A rollover days after the purchase dates the stock on the day it ran, as if nothing had been used
 * meanwhile. This is the base quantity if the purchase was in use from its own date.
 */
export function likelierQuantity(
  { items, stocks }: Pick<Household, "items" | "stocks">,
  line: ReceiptLine
): number | undefined {
  const { purchase, before, after } = line;
  const item = items.get(purchase.itemId);
  const stock = stocks.get(purchase.itemId);
  const late = daysBetween(purchase.date, after.baseDate) > 1 && before.baseDate <= purchase.date;
  if (!item || !stock || !late || stockChangedSince(stocks, line)) return undefined;
  const leftOf = (quantity: number, from: Day, to: Day) =>
    outlookAfter(item, quantity, daysAtHome(from, to, absencesOf(stock))).estimate;
  const bought = leftOf(before.baseQuantity, before.baseDate, purchase.date) + purchase.quantity;
  const estimate = leftOf(bought, purchase.date, after.baseDate);
  return oneDecimal(estimate) === oneDecimal(after.baseQuantity) ? undefined : estimate;
}

export function adoptLikelierQuantities(draft: Draft, purchaseIds: readonly string[]): void {
  for (const line of purchaseIds.flatMap((id) => draft.household.receipt.get(id) ?? [])) {
    const baseQuantity = likelierQuantity(draft.household, line);
    const stock = draft.household.stocks.get(line.purchase.itemId);
    if (baseQuantity === undefined || !stock) continue;
    draft.put("stocks", { ...stock, baseQuantity });
    draft.put("receipt", { ...line, after: { ...line.after, baseQuantity } });
  }
}

export function dismissReceipt(draft: Draft): void {
  for (const id of [...draft.household.receipt.keys()]) draft.remove("receipt", id);
}
