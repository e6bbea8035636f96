import { shiftDay } from "../text/days";
import { HORIZON_DAYS, isLow, type Outlook, outlookOn } from "./estimate";
import type { Day, Household, Item, Stock } from "../model";
import type { Draft } from "../model/draft";
import { oneDecimal } from "../text/wording";
import { compareNames, nameKey } from "../text/names";
import { lastCountDay } from "./stock";

export interface StockLine extends Outlook {
  item: Item;
  stock: Stock;
}

export const inNameOrder = <T extends { name: string }>(records: Iterable<T>): T[] =>
  [...records].sort((a, b) => compareNames(a.name, b.name));

/** One line for each item, in the items' order. */
export function stockLines(items: readonly Item[], stocks: Household["stocks"], today: Day) {
  const lines: StockLine[] = [];
  for (const item of items) {
    const stock = stocks.get(item.id);
    if (!stock) continue;
    const { estimate, daysLeft } = outlookOn(item, stock, today);
    lines.push({ item, stock, estimate, daysLeft });
  }
  return lines;
}

// Sorting is stable, so lines that come in name order keep it among equals.

export const soonestOutFirst = (lines: readonly StockLine[]): StockLine[] =>
  [...lines].sort((a, b) => a.daysLeft - b.daysLeft);

export const oldestCountFirst = (lines: readonly StockLine[]): StockLine[] =>
  lines
    .map((line) => ({ line, day: lastCountDay(line.stock) }))
    .sort((a, b) => (a.day < b.day ? -1 : Number(a.day > b.day)))
    .map(({ line }) => line);

export const lowLines = (lines: readonly StockLine[], termDays: number): StockLine[] =>
  lines.filter((line) => isLow(line.item, line, termDays));

/** The first active item that is not low yet, of lines sorted soonest out first. */
export function nextToRunLow(lines: readonly StockLine[], termDays: number, today: Day) {
  const next = lines.find((line) => line.item.active && line.daysLeft > termDays);
  if (!next || next.daysLeft > HORIZON_DAYS) return undefined;
  return { item: next.item, day: shiftDay(today, Math.ceil(next.daysLeft - termDays)) };
}

/** "Dairy" and "dairy" are one category. */
export const inCategory = (item: Item, category: string): boolean =>
  nameKey(item.category ?? "") === nameKey(category);

export function categoriesOf(items: Iterable<Item>): string[] {
  const spellings = new Set<string>();
  for (const { category } of items) if (category) spellings.add(category);
  const distinct = new Map([...spellings].reverse().map((name) => [nameKey(name), name]));
  return [...distinct.values()].sort(compareNames);
}

export function estimateIn({ items, stocks }: Household, itemId: string, today: Day): number {
  const [item, stock] = [items.get(itemId), stocks.get(itemId)];
  return item && stock ? outlookOn(item, stock, today).estimate : 0;
}

/** The items whose estimate reads differently after this draft, in name order. */
export function estimatesChangedBy({ original, household, edits, today }: Draft) {
  const touched = edits.flatMap(
    (edit) => (edit.collection === "stocks" && household.items.get(edit.after?.itemId ?? "")) || []
  );
  return inNameOrder(new Set(touched))
    .map((item) => ({
      item,
      before: estimateIn(original, item.id, today),
      after: estimateIn(household, item.id, today),
    }))
    .filter(({ before, after }) => oneDecimal(before) !== oneDecimal(after));
}
