import { CONSUMPTION_MODES, FIELD } from "../model/fields";
import { createItem, type ItemDetails, STARTER_DETAILS, updateItem } from "../items";
import type { Day, Household, Item, Stock } from "../model";
import { nameKey } from "../text/names";
import { countStock } from "../stock/stock";
import type { Work } from "../work";
import type { CellReader } from "./cells";
import type { Layout } from "./header";
import { changesTo, groupedByName, type ImportPlan, type Outcome, planImport } from "./plan";
import { type Entry, readEntries } from "./rows";

type ItemColumn = "category" | "mode" | "value" | "unit" | "quantity" | "usesPerUnit";

interface ItemEntry extends Entry {
  name: string;
  details: Partial<ItemDetails>;
  quantity?: number;
}

const ITEM_LAYOUT: Layout<ItemColumn> = {
  headings: {
    name: ["item name", "item"],
    category: [],
    mode: ["consumption mode"],
    value: ["consumption value"],
    unit: ["unit label", "units"],
    quantity: ["qty"],
    usesPerUnit: [],
  },
  required: ["name", "mode", "value"],
  numeric: ["value", "quantity", "usesPerUnit"],
};

function readItemRow(cells: CellReader<ItemColumn>): Omit<ItemEntry, "line"> {
  const name = cells.name(FIELD.name);
  return {
    key: nameKey(name),
    name,
    details: {
      category: cells.oneLine("category", FIELD.category),
      consumptionMode: cells.keyword("mode", CONSUMPTION_MODES),
      consumptionValue: cells.number("value", FIELD.consumptionValue),
      unitLabel: cells.oneLine("unit", FIELD.unitLabel),
      usesPerUnit: cells.number("usesPerUnit", FIELD.usesPerUnit),
    },
    quantity: cells.number("quantity", FIELD.countedQuantity),
  };
}

function addition({ line, name, details, quantity = 0 }: ItemEntry): Outcome {
  const cause = "is required for a new item";
  if (details.consumptionMode === undefined) return { line, column: "mode", cause };
  if (details.consumptionValue === undefined) return { line, column: "value", cause };
  const starter: ItemDetails = { name, ...STARTER_DETAILS };
  return {
    effect: "added",
    write: (draft) => createItem(draft, { ...starter, ...changesTo(starter, details) }, quantity),
  };
}

function revision(
  { details, quantity }: ItemEntry,
  item: Item,
  stock: Stock | undefined,
  today: Day
): Outcome {
  const changes = changesTo<ItemDetails>(item, details);
  const recounts =
    quantity !== undefined && (stock?.baseQuantity !== quantity || stock.baseDate !== today);
  return {
    effect: changes || recounts ? "updated" : "unchanged",
    overwritesCount: recounts,
    write(draft, keepCounts) {
      if (changes) updateItem(draft, item.id, changes);
      if (recounts && !keepCounts) countStock(draft, item.id, quantity);
    },
  };
}

function* matchItems(_entries: readonly ItemEntry[], { items, stocks }: Household, today: Day) {
  const byName = yield* groupedByName(items.values());
  return (entry: ItemEntry): Outcome => {
    const [item, twin] = byName.get(entry.key) ?? [];
    // A restored backup may hold two items of one name.
    if (twin) return { line: entry.line, column: "name", cause: "matches more than one item" };
    return item ? revision(entry, item, stocks.get(item.id), today) : addition(entry);
  };
}

export const planItemImport = (
  bytes: Uint8Array,
  household: Household,
  today: Day
): Work<ImportPlan> =>
  planImport(readEntries(bytes, ITEM_LAYOUT, readItemRow), matchItems, household, today);
