import { count, tell, typeRate } from "./stock";

/** For an item of which only the name is known. */
const GUESSED_RATE = 1 / 7;

/** Nothing in stock is no count, and so overrides no past shop. */
export function newItem(world, name, { haveNow = 0, rate = GUESSED_RATE, ...fields }) {
  const item = { key: ++world.told, name, firstRate: rate, rateChanges: [], facts: [], ...fields };
  tell(world, item, { quantity: haveNow, counted: haveNow > 0 });
  return (world.items[name] = item);
}

export const itemOrOneOff = (world, name) =>
  world.items[name] ?? newItem(world, name, { oneOff: true });

/** A one-off of that name becomes the item. */
export function track(world, name, { haveNow, rate, baseDate }) {
  const item = world.items[name];
  if (!item) return void newItem(world, name, { haveNow, rate, tracked: true });
  Object.assign(item, { tracked: true, oneOff: false });
  typeRate(world, item, rate, baseDate);
  if (haveNow > 0) count(world, item, haveNow);
}

export function deleteItem(world, name) {
  delete world.items[name];
  delete world.lines[name];
  world.history = world.history.filter((entry) => entry.name !== name);
}

export function dropUnusedOneOffs(world) {
  for (const { name, oneOff } of Object.values(world.items)) {
    const used = world.lines[name] || world.history.some((entry) => entry.name === name);
    if (oneOff && !used) deleteItem(world, name);
  }
}
