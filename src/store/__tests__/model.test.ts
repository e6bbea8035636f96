import fc from "fast-check";
import { resetTimeZone, setTimeZone } from "@/rules/__tests__/timeZone";
import { detailsOf, times } from "./support/households";
import { FAULTS } from "./support/memoryStore";
import { newestFirst, newOracle, RULES } from "./support/oracle";
import { aPhone, ROOT } from "./support/phone";

const RUNS = 12;
const STEPS = 300;
const ZONES = [
  "UTC",
  "America/Los_Angeles",
  "Europe/Berlin",
  "Pacific/Kiritimati",
  "Asia/Kathmandu",
];
const SETTLED = ["addItem", "deleteItem"];

const upTo = (max) => fc.noBias(fc.nat(max));
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));
const rarely = (freq, arbitrary) =>
  fc.tuple(upTo(freq - 1), arbitrary).map(([draw, value]) => (draw ? undefined : value));
const weighted = (weights) =>
  oneOf(...Object.entries(weights).flatMap(([name, weight]) => times(weight, () => name)));

const step = fc.record({
  action: weighted({
    ...{ add: 8, step: 5, edit: 3, confirm: 3, count: 2, replenish: 2, notBought: 4, undo: 4 },
    ...{ deleteEntry: 1, addItem: 3, deleteItem: 1, foreground: 2 },
  }),
  name: oneOf("Rice", "Milk", "Tea", "Soap"),
  yes: fc.boolean(),
  quantity: oneOf(1, 2, 3, 998),
  cents: oneOf(undefined, 0, 110, 1999),
  amount: oneOf(0, 0.25, 1, 6.5),
  daysPerUnit: oneOf(0.5, 2, 16),
  entry: upTo(3),
  hours: rarely(6, oneOf(5, 13, 24, 24, 200, -7, -30, -100)),
  zone: rarely(25, oneOf(...ZONES)),
  fault: rarely(5, fc.record({ kind: oneOf(...FAULTS, "full"), at: upTo(5) })),
  afterwards: rarely(15, oneOf("restart", "restart", "restore")),
});

function perform(phone, { action, name, yes, quantity, cents, amount, daysPerUnit, entry }) {
  const { actions, engine, household } = phone;
  const id = [...household.items.values()].find((item) => item.name === name)?.id ?? "none";
  const details = { quantity, unitPrice: cents === undefined ? undefined : cents / 100 };
  const entries = () => (engine.keepUpIfNewDay(), phone.history.slice(entry, entry + 1));
  return {
    add: () => actions.addToCheck([id]),
    step: () => actions.stepCheck(id, yes ? 1 : -1),
    edit: () => actions.editCheck(id, details),
    confirm: () => actions.confirmChecks(),
    count: () => actions.countStock(id, amount, yes),
    replenish: () => actions.replenish(id, details, yes),
    notBought: () => actions.markNotBought(entries().map((purchase) => purchase.id)),
    deleteEntry: () => actions.deletePurchases(entries()),
    undo: () => actions.undo(),
    addItem: () => actions.addItem(detailsOf(name, { consumptionValue: daysPerUnit }), amount),
    deleteItem: () => actions.deleteItem(id),
    foreground: async () => engine.keepUp(),
  }[action]();
}

const inCents = (amount) => (amount === undefined ? undefined : Math.round(amount * 100));

function appView({ household: { items, stocks, checks, receipt, settings }, history }) {
  const nameOf = (record) => items.get(record.itemId).name;
  return JSON.stringify({
    stocks: [...stocks.values()]
      .map((s) => [nameOf(s), s.baseQuantity, s.baseDate, s.lastPurchaseDate])
      .sort(),
    checks: [...checks.values()]
      .sort((a, b) => a.sequence - b.sequence)
      .map((c) => [nameOf(c), c.quantity, inCents(c.unitPrice), c.createdDate]),
    history: history.map((p) => [
      nameOf(p),
      p.quantity,
      inCents(p.total),
      p.date,
      receipt.has(p.id),
    ]),
    receiptLines: receipt.size,
  }).concat(items.size > 0 ? settings.lastRolloverDate : "");
}

function oracleView(world) {
  return JSON.stringify({
    stocks: Object.entries(world.items)
      .map(([name, item]) => [name, item.quantity, item.date, item.lastBought])
      .sort(),
    checks: Object.entries(world.checks).map(([name, c]) => [name, c.quantity, c.cents, c.date]),
    history: newestFirst(world).map((p) => [
      p.name,
      p.quantity,
      p.cents && p.cents * p.quantity,
      p.date,
      !!p.receipt,
    ]),
    receiptLines: world.purchases.filter((purchase) => purchase.receipt).length,
  }).concat(Object.keys(world.items).length > 0 ? world.lastRollover : "");
}

/** The oracle's state is its world and, while undo is on offer, the world that it leads to. */
function rolledOver(state, today) {
  if (today <= state.world.lastRollover) return state;
  const world = structuredClone(state.world);
  RULES.rollOver(world, today);
  return { world };
}

function acted(state, today, choices) {
  const { action, name } = choices;
  if (action === "foreground") return state;
  if (action === "undo") return { world: state.undo ?? state.world };
  const world = structuredClone(state.world);
  RULES[action](world, today, choices);
  if (JSON.stringify(world) === JSON.stringify(state.world)) return state;
  if (SETTLED.includes(action)) return { world };
  // Undo after "remove, add again" brings back the old row.
  const undo = action === "add" && state.removed === name ? state.undo : state.world;
  return { world, undo, removed: action === "step" && !world.checks[name] ? name : undefined };
}

async function live(steps, seen) {
  let zone = "UTC";
  setTimeZone(zone);
  const clock = { now: new Date("2027-03-10T20:00:00Z") };
  const today = () => clock.now.toLocaleDateString("sv", { timeZone: zone });
  let phone = await aPhone({ clock }).open();
  await phone.actions.markFlickLearned();
  let state = { world: newOracle(today()) };
  let dayShown = today();

  async function restart() {
    expect(phone.device.writes.filter((w) => w.overwrites && w.key !== ROOT)).toEqual([]);
    phone = await phone.restarted();
    return (before) => ({ world: rolledOver(before, today()).world });
  }

  for (const choices of steps) {
    const { action, hours, fault, afterwards } = choices;
    if (hours) clock.now = new Date(clock.now.getTime() + hours * 3_600_000);
    if (choices.zone) setTimeZone((zone = choices.zone));
    const { device } = phone;
    if (fault?.kind === "full") device.fillUp();
    else if (fault) device.faultAt(fault.at, fault.kind);

    const readsClock = action === "foreground" || today() !== dayShown;
    const rolled = readsClock ? rolledOver(state, today()) : state;
    const done = acted(rolled, today(), choices);
    dayShown = today();
    const reported = phone.faults.length;
    await Promise.race([perform(phone, choices).then(phone.idle), device.stopped]);
    Object.assign(device, { capacity: Infinity, fault: undefined });

    let allowed = [done];
    if (device.dead) {
      allowed = [state, rolled, done].map(await restart());
      seen.stops += 1;
    } else if (phone.faults.length > reported) {
      expect([fault !== undefined, phone.state.notice.isError]).toEqual([true, true]);
      // A deletion waits for the rollover, so each of the two is saved or refused by itself.
      const alone = action === "deleteItem" ? [rolled, acted(state, today(), choices)] : [];
      allowed = [state, ...alone].map(({ world }) => ({ world }));
      seen.failures += 1;
    }
    const shown = appView(phone);
    state = allowed.find(({ world }) => oracleView(world) === shown) ?? allowed[0];
    expect(shown).toBe(oracleView(state.world));
    expect([...phone.household.stocks.values()].every((s) => s.baseQuantity >= 0)).toBe(true);

    if (afterwards) {
      if (afterwards === "restore") await phone.restore((await phone.backup()).text);
      state = (await restart())(state);
      expect(appView(phone)).toBe(oracleView(state.world));
    }
    seen.longestHistory = Math.max(seen.longestHistory, phone.history.length);
  }
}

afterAll(resetTimeZone);

it("agrees with a plain oracle through clock jumps, restarts, failed writes and a full disk", async () => {
  const seen = { stops: 0, failures: 0, longestHistory: 0 };
  const lives = fc.array(step, { minLength: STEPS, maxLength: STEPS });
  await fc.assert(
    fc.asyncProperty(lives, (steps) => live(steps, seen)),
    { numRuns: RUNS, endOnFailure: true }
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});
