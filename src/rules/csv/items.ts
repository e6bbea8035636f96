import { createItem, type ItemDetails, updateItem } from "../items";
import type { Item } from "../model";
import { CONSUMPTION_MODES, FIELD } from "../model/fields";
import { estimateIn } from "../stock/overview";
import { countStock } from "../stock/stock";
import { nameKey } from "../text/names";
import { describeAmount, describeFullRate, dotted, oneDecimal } from "../text/wording";
import type { Work } from "../work";
import type { CellReader } from "./cells";
import { type ColumnOf, ITEM_LAYOUT } from "./layouts";
import { newItemDetails } from "./newItem";
import {
  changesTo,
  groupedByName,
  type Holdings,
  type ImportPlan,
  type NamedLine,
  type Outcome,
  planImport,
  rowByRow,
} from "./plan";
import { readEntries } from "./rows";

const RATES_GUESSED =
  "This file has no mode or value column, so new items get guessed rates. You can change them on Items.";

function readItemRow(cells: CellReader<ColumnOf<typeof ITEM_LAYOUT>>) {
  const name = cells.name("name");
  const details: Partial<ItemDetails> = {
    category: cells.oneLine("category", FIELD.category),
    consumptionMode: cells.keyword("mode", CONSUMPTION_MODES),
    consumptionValue: cells.number("value", FIELD.consumptionValue),
    unitLabel: cells.oneLine("unit", FIELD.unitLabel),
    usesPerUnit: cells.number("usesPerUnit", FIELD.usesPerUnit),
  };
  const quantity = cells.number("quantity", FIELD.countedQuantity);
  const hasRateColumns = cells.hasColumn("mode") || cells.hasColumn("value");
  return { key: nameKey(name), name, details, quantity, hasRateColumns };
}

type ItemEntry = ReturnType<typeof readItemRow> & NamedLine;

/** Two uses of shampoo a day are not two bottles. */
function wholeUnitsWarning({ line, name, details }: ItemEntry, item: ItemDetails) {
  const setsRate = details.consumptionMode ?? details.consumptionValue;
  const usesUnknown = details.usesPerUnit === undefined && item.usesPerUnit === 1;
  if (!setsRate || !usesUnknown || item.consumptionMode !== "usesPerDay") return undefined;
  const daily = describeAmount(item.consumptionValue, item.unitLabel);
  return `${name} on line ${line} has no usesPerUnit, so it goes through ${daily} a day. If one gives several uses, add its uses per unit.`;
}

/** A one-off is hidden from Items, so to the shopper it is as new as any other. */
function addition(entry: ItemEntry, oneOff: Item | undefined, { household }: Holdings): Outcome {
  const { name, details: given, quantity, hasRateColumns } = entry;
  const cause = "is required for a new item";
  if (hasRateColumns && given.consumptionMode === undefined) return { column: "mode", cause };
  if (hasRateColumns && given.consumptionValue === undefined) return { column: "value", cause };
  const details = newItemDetails(name, given, household.settings.people);
  return {
    effect: "added",
    warning: hasRateColumns ? wholeUnitsWarning(entry, details) : RATES_GUESSED,
    describe: () =>
      dotted(
        `Have ${quantity ? describeAmount(quantity, details.unitLabel) : "none"}`,
        describeFullRate(details) + (hasRateColumns ? "" : " (guessed)"),
        details.category
      ),
    write(draft) {
      if (oneOff) updateItem(draft, oneOff.id, details);
      const { id } = oneOff ?? createItem(draft, details, quantity ?? 0);
      // Unlike a form's untouched zero, one that is written in a file is a count.
      if (quantity !== undefined && (oneOff || quantity === 0)) countStock(draft, id, quantity);
    },
  };
}

function revision(entry: ItemEntry, item: Item, { household, today }: Holdings): Outcome {
  const { details, quantity } = entry;
  const stock = household.stocks.get(item.id);
  const changes = changesTo<ItemDetails>(item, details);
  const revised = { ...item, ...changes };
  const recounts =
    quantity !== undefined && (stock?.baseQuantity !== quantity || stock.baseDate !== today);
  return {
    effect: changes || recounts ? "updated" : "unchanged",
    recounts: recounts ? (changes ? "also" : "only") : undefined,
    warning: changes && wholeUnitsWarning(entry, revised),
    describe: (keepCounts) =>
      dotted(
        recounts &&
          !keepCounts &&
          `Stock from ${oneDecimal(estimateIn(household, item.id, today))} ` +
            `to ${describeAmount(quantity, revised.unitLabel)}`,
        describeFullRate(revised) !== describeFullRate(item) &&
          `${describeFullRate(revised)}, was ${describeFullRate(item)}`,
        changes?.category && `Moves to ${changes.category}`,
        !item.active && "Still not tracked"
      ),
    write(draft, keepCounts) {
      if (changes) updateItem(draft, item.id, changes);
      if (recounts && !keepCounts) countStock(draft, item.id, quantity);
    },
  };
}

function* matchItems(entries: readonly ItemEntry[], holdings: Holdings) {
  const byName = yield* groupedByName(holdings.household.items.values());
  return yield* rowByRow(entries, (entry) => {
    // A restored backup may hold two items of one name, perhaps spelled a little differently.
    const namesakes = byName.get(entry.key) ?? [];
    const exact = namesakes.filter(({ name }) => name === entry.name);
    const [item, twin] = exact.length > 0 ? exact : namesakes;
    if (twin) return { column: "name", cause: "matches more than one item" };
    return item && !item.oneOff ? revision(entry, item, holdings) : addition(entry, item, holdings);
  });
}

export const planItemImport = (bytes: Uint8Array, holdings: Holdings): Work<ImportPlan> =>
  planImport(readEntries(bytes, ITEM_LAYOUT, readItemRow), matchItems, holdings);
