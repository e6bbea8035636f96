import { editCheck, type LineEdit, partsOf } from "../checks/checks";
import type { Purchase, PurchaseCheck } from "../model";
import type { Draft } from "../model/draft";
import { editPurchase, takeBackPurchases } from "../stock/purchases";

// A sheet can be open on a check while midnight books it. What is entered follows the line.

export type Line = PurchaseCheck | Purchase;

/** The id is that of a purchase, or of a check, booked since or not. */
export type LineKey = Pick<Line, "id" | "itemId">;

export const isBooked = (line: Line): line is Purchase => "date" in line;

/** `purchases` gives the item's own, and is not called while the check is open. */
export function findLine(
  { id }: LineKey,
  open: PurchaseCheck | undefined,
  purchases: () => readonly Purchase[]
): Line | undefined {
  return open?.id === id ? open : purchases().find((it) => it.id === id || it.checkId === id);
}

const lineIn = (draft: Draft, key: LineKey) =>
  findLine(key, draft.household.checks.get(key.itemId), () =>
    draft.recordsOf("purchases", key.itemId)
  );

function applyEdit(draft: Draft, line: Line | undefined, edit: LineEdit): void {
  if (!line) return;
  if (!isBooked(line)) return editCheck(draft, line.itemId, edit);

  const { details, checkOnly } = partsOf(edit);
  editPurchase(draft, line, details);
  // The receipt keeps what only a check can hold, for "Not bought yet".
  const onReceipt = draft.household.receipt.get(line.id);
  if (onReceipt && Object.keys(checkOnly).length > 0)
    draft.put("receipt", { ...onReceipt, ...checkOnly });
}

export const editLine = (draft: Draft, key: LineKey, edit: LineEdit): void =>
  applyEdit(draft, lineIn(draft, key), edit);

export type LinePrice = LineKey & { unitPrice: number };

export function priceLines(draft: Draft, prices: readonly LinePrice[]): void {
  // All are found first, since reading an item's purchases costs more once one has been edited.
  const lines = prices.map((price) => lineIn(draft, price));
  prices.forEach(({ unitPrice }, at) => applyEdit(draft, lines[at], { unitPrice }));
}

export function removeLine(draft: Draft, key: LineKey): void {
  const line = lineIn(draft, key);
  if (!line) return;
  if (isBooked(line)) takeBackPurchases(draft, [line]);
  else draft.remove("checks", line.itemId);
}
