import { todayIn } from "./calendar";
import { buy, editEntry, takeBack } from "./history";
import { itemOrOneOff } from "./items";

// Lines are kept by their item's name, in the order in which they were added.

export const linesOf = (world) => Object.values(world.lines);

function addLine(world, line) {
  itemOrOneOff(world, line.name);
  world.lines[line.name] = { ...line, lineKey: ++world.told, date: todayIn(world) };
}

export function flick(world, name) {
  const listing = linesOf(world).some((line) => !line.ticked && line.listedSinceBooking);
  const ticked = !listing && !world.alwaysList;
  if (!world.lines[name]) addLine(world, { name, quantity: 1, ticked, listedSinceBooking: true });
}

export function step(world, line, by) {
  line.quantity = Math.min(999, line.quantity + by);
  if (line.quantity === 0) delete world.lines[line.name];
}

/** Where the item is on the check already, the larger quantity stands and blanks are filled. */
export function list(world, { name, quantity, cents, shop, shopChosen }) {
  const line = world.lines[name];
  if (!line) {
    return addLine(world, { name, quantity, cents, shop, shopChosen, listedSinceBooking: true });
  }
  line.quantity = Math.max(line.quantity, quantity);
  line.cents ??= cents;
  if (!line.shopChosen) line.shop ??= shop;
  if (!line.ticked) line.listedSinceBooking = true;
}

export function tick(world, line) {
  if (line.ticked) return;
  if (!line.shopChosen && line.date !== todayIn(world)) line.shop = undefined;
  Object.assign(line, { ticked: true, date: todayIn(world) });
}

export function untick(line) {
  if (line.ticked) Object.assign(line, { ticked: false, listedSinceBooking: true });
}

/** History has it on the line's date, and the stock on today's. */
export function confirm(world, line) {
  tick(world, line);
  delete world.lines[line.name];
  return buy(world, line, todayIn(world));
}

export function book(world, lines, by) {
  if (lines.length === 0) return;
  world.receipt = lines.map((line) => ({
    entry: confirm(world, line),
    shopChosen: line.shopChosen,
    by,
  }));
  for (const line of linesOf(world)) line.listedSinceBooking = false;
}

/** The entries of the latest booking that are still in history, each with its receipt line. */
export const receiptOf = (world) =>
  world.receipt.flatMap((line) => {
    const entry = world.history.find(({ told }) => told === line.entry);
    return entry ? { ...line, entry } : [];
  });

export function notBoughtYet(world, receiptLines) {
  for (const { entry, shopChosen } of receiptLines) {
    takeBack(world, entry);
    list(world, { ...entry, shopChosen });
  }
}

// An editor that was opened on a line follows it into history.

const withKey = (records, lineKey) => records.find((record) => record.lineKey === lineKey);

export function editLine(world, lineKey, changes) {
  const chosen = "shop" in changes && { shopChosen: true };
  const line = withKey(linesOf(world), lineKey);
  if (line) return void Object.assign(line, changes, chosen);
  const entry = withKey(world.history, lineKey);
  editEntry(world, entry, changes);
  Object.assign(
    world.receipt.find((it) => it.entry === entry.told),
    chosen
  );
}

export function removeLine(world, lineKey) {
  const line = withKey(linesOf(world), lineKey);
  if (line) delete world.lines[line.name];
  else takeBack(world, withKey(world.history, lineKey));
}
