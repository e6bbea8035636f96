import { itemOrOneOff, newItem } from "./items";
import { inOrder } from "./steps";
import { tell } from "./stock";

// An entry is known by `told`, its place in the order of recording.

export const newestFirst = (world) => inOrder(world.history).reverse();

function addEntry(world, { name, date, quantity, cents, shop, lineKey }) {
  const entry = { told: ++world.told, name, date, quantity, cents, shop, lineKey };
  world.history.push(entry);
  return entry;
}

export function buy(world, purchase, stockDate = purchase.date) {
  const { told, name, quantity, date } = addEntry(world, purchase);
  tell(world, world.items[name], { date: stockDate, quantity, boughtOn: date, entry: told });
  return told;
}

/** A line that was waiting on that day is what the shop was for. */
export function addPastPurchase(world, purchase) {
  itemOrOneOff(world, purchase.name);
  const line = world.lines[purchase.name];
  if (line && !line.ticked && line.date <= purchase.date) delete world.lines[purchase.name];
  buy(world, purchase);
}

/** Only a new date moves the day on which it went into the stock. */
export function editEntry(world, entry, changes) {
  const moved = changes.date && changes.date !== entry.date;
  const { date, quantity } = Object.assign(entry, changes);
  const fact = world.items[entry.name].facts.find((it) => it.entry === entry.told);
  if (fact) Object.assign(fact, { quantity }, moved && { date, boughtOn: date });
}

export function deleteEntry(world, entry) {
  world.history = world.history.filter((other) => other !== entry);
}

/** "Not bought" */
export function takeBack(world, entry) {
  deleteEntry(world, entry);
  const item = world.items[entry.name];
  item.facts = item.facts.filter((fact) => fact.entry !== entry.told);
}

/** Rows are matched one to one with entries. The surplus is added, and changes no stock. */
export function importHistory(world, rows) {
  const unmatched = [...world.history];
  for (const row of rows) {
    const at = unmatched.findIndex((entry) =>
      ["date", "name", "quantity"].every((field) => entry[field] === row[field])
    );
    if (at >= 0) unmatched.splice(at, 1);
    else addEntry(world, row);
    if (!world.items[row.name]) newItem(world, row.name, {});
  }
}
