import { inOrderAdded } from "./checks";
import type { Draft } from "../model/draft";
import { outlookOn } from "../stock/estimate";
import type {
  Day,
  Purchase,
  PurchaseCheck,
  ReceiptLine,
  Stock,
  StockLevel,
  PurchaseDetails,
} from "../model";
import { lineCents } from "../text/money";

const levelOf = ({ baseQuantity, baseDate, lastPurchaseDate }: Stock): StockLevel => ({
  baseQuantity,
  baseDate,
  lastPurchaseDate,
});

/** Adds a purchase to the stock, dated today, and to history, dated `date`. */
export function recordPurchase(
  draft: Draft,
  itemId: string,
  { quantity, unitPrice, shopId }: PurchaseDetails,
  date: Day
): Omit<ReceiptLine, "check"> | undefined {
  const { items, stocks, shops } = draft.household;
  const item = items.get(itemId);
  const stock = stocks.get(itemId);
  if (!item || !stock) return undefined;

  const after: StockLevel = {
    baseQuantity: outlookOn(item, stock, draft.today).estimate + quantity,
    baseDate: draft.today,
    lastPurchaseDate: date,
  };
  const cents = lineCents({ quantity, unitPrice });
  const shop = shopId === undefined ? undefined : shops.get(shopId);
  const purchase: Purchase = {
    id: draft.moment.newId(),
    itemId,
    itemName: item.name,
    date,
    quantity,
    unitPrice,
    total: cents === undefined ? undefined : cents / 100,
    shopId: shop?.id,
    shopName: shop?.name,
    sequence: draft.nextSequence(),
  };
  draft.put("stocks", { ...stock, ...after });
  draft.log({ collection: "purchases", after: purchase });
  return { purchase, before: levelOf(stock), after };
}

export function confirmCheck(draft: Draft, open: PurchaseCheck): void {
  draft.remove("checks", open.itemId);
  const bought = open.quantity > 0 && recordPurchase(draft, open.itemId, open, open.createdDate);
  if (!bought) return;
  const check: PurchaseCheck = { ...open, status: "confirmed" };
  draft.log({ collection: "confirmedChecks", after: check });
  draft.put("receipt", { ...bought, check });
}

export function confirmAll(draft: Draft): void {
  for (const check of inOrderAdded(draft.household.checks)) confirmCheck(draft, check);
}

export function rollOver(draft: Draft): void {
  if (draft.today <= draft.household.settings.lastRolloverDate) return;
  for (const check of inOrderAdded(draft.household.checks)) {
    if (check.createdDate < draft.today) confirmCheck(draft, check);
  }
  draft.configure({ lastRolloverDate: draft.today });
}
