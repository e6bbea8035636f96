// The rules once more, as plainly as they can be written, with no code from the app. Rates and
// quantities in the model test are binary fractions, so this arithmetic is exact.

export const newOracle = (today) => ({
  items: {},
  checks: {},
  purchases: [],
  lastRollover: today,
  tick: 0,
});

function estimate({ quantity, date, daysPerUnit }, today) {
  const days = Math.max(0, (Date.parse(today) - Date.parse(date)) / 86_400_000);
  return Math.max(0, quantity - days / daysPerUnit);
}

const levelOf = ({ quantity, date, lastBought }) => ({ quantity, date, lastBought });

function buy(world, today, name, { quantity, cents, date }, onReceipt) {
  const item = world.items[name];
  const before = levelOf(item);
  Object.assign(item, {
    quantity: estimate(item, today) + quantity,
    date: today,
    lastBought: date,
  });
  const receipt = onReceipt ? { before, after: levelOf(item) } : undefined;
  world.purchases.push({ name, quantity, cents, date, receipt, tick: ++world.tick });
}

function confirmOne(world, today, name) {
  buy(world, today, name, world.checks[name], true);
  delete world.checks[name];
}

export const newestFirst = ({ purchases }) =>
  [...purchases].sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || b.tick - a.tick);

export const RULES = {
  rollOver(world, today) {
    if (today <= world.lastRollover) return;
    for (const [name, check] of Object.entries(world.checks)) {
      if (check.date < today) confirmOne(world, today, name);
    }
    world.lastRollover = today;
  },
  addItem(world, today, { name, daysPerUnit, amount }) {
    world.items[name] ??= { daysPerUnit, quantity: amount, date: today, countedAt: 0 };
  },
  deleteItem(world, _, { name }) {
    delete world.items[name];
    delete world.checks[name];
    world.purchases = world.purchases.filter((purchase) => purchase.name !== name);
  },
  add(world, today, { name }) {
    if (world.items[name]) world.checks[name] ??= { quantity: 1, date: today };
  },
  step(world, _, { name, yes }) {
    const check = world.checks[name];
    if (check) check.quantity = Math.min(999, check.quantity + (yes ? 1 : -1));
    if (check?.quantity === 0) delete world.checks[name];
  },
  edit(world, _, { name, quantity, cents }) {
    if (world.checks[name]) Object.assign(world.checks[name], { quantity, cents });
  },
  confirm(world, today) {
    for (const name of Object.keys(world.checks)) confirmOne(world, today, name);
  },
  count(world, today, { name, amount, yes }) {
    if (!world.items[name]) return;
    if (yes && world.checks[name]) confirmOne(world, today, name);
    Object.assign(world.items[name], { quantity: amount, date: today, countedAt: ++world.tick });
  },
  replenish(world, today, { name, quantity, cents, yes }) {
    if (yes) delete world.checks[name];
    if (world.items[name]) buy(world, today, name, { quantity, cents, date: today }, false);
  },
  deleteEntry(world, _, { entry }) {
    const gone = newestFirst(world)[entry];
    world.purchases = world.purchases.filter((purchase) => purchase !== gone);
  },
  notBought(world, today, { entry }) {
    const { name, quantity, cents, receipt, tick } = newestFirst(world)[entry] ?? {};
    if (!receipt) return;
    const item = world.items[name];
    const same = item.quantity === receipt.after.quantity && item.date === receipt.after.date;
    if (same && item.countedAt < tick) Object.assign(item, receipt.before);
    RULES.deleteEntry(world, today, { entry });
    const check = (world.checks[name] ??= { quantity: 0, date: today });
    check.quantity = Math.min(999, check.quantity + quantity);
    check.cents ??= cents;
  },
};
