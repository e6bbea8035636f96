import { anItem, aPurchase, aSnapshot } from "@/rules/__tests__/support";
import { openChecks, pantry, pastOf, times } from "../support/households";
import { aPhone, deviceWith, leftovers, pageKeys, phoneWith, ROOT } from "../support/phone";

const MEGABYTE = 1_000_000;
const largestValue = (device) =>
  Math.max(...[...device.values.values()].map((value) => Buffer.byteLength(value)));

describe("100,000 purchases", () => {
  let device;
  beforeAll(async () => (device = await deviceWith(pastOf(100_000))));

  it("are stored in values under 1 MB", () => {
    expect(pageKeys(device, "purchases")).toHaveLength(400);
    expect(largestValue(device)).toBeLessThan(MEGABYTE);
  });

  it("are not read before Home is ready", async () => {
    const phone = aPhone({ device: device.copy() });
    let readWhenReady;
    phone.engine.store.subscribe(({ status }) => {
      if (status === "ready") readWhenReady ??= [...phone.device.reads];
    });
    await phone.open();
    const ledgers = [...pageKeys(device, "purchases"), ...pageKeys(device, "events")];
    expect(readWhenReady).toHaveLength(4);
    expect(readWhenReady.filter((key) => ledgers.includes(key))).toEqual([]);
    expect(phone.history).toHaveLength(100_000);
  });

  it("add nothing to a flick, and only their own page to a deletion", async () => {
    const [large, small] = [await aPhone({ device: device.copy() }).open(), await phoneWith()];
    for (const phone of [large, small]) await phone.actions.addToCheck(["rice"]);
    expect(small.device.writes).toEqual([{ key: ROOT, length: 1100, overwrites: true }]);
    expect(large.device.writes.splice(0)).toEqual(small.device.writes);

    await large.actions.deletePurchases([large.history[50_000]]);
    expect(large.device.writes.filter((write) => !write.removes)).toHaveLength(3);
  });
});

it("keeps 3,000 open checks under 1 MB, and overwrites only a long root", async () => {
  const ids = times(3000, (at) => `item-${at}`.padEnd(36, "x"));
  const phone = await phoneWith(pantry(ids));
  const steps = [
    [() => phone.actions.addToCheck(ids), 3000],
    [() => phone.actions.stepCheck(ids[1500], -1), 2999],
    [() => phone.actions.confirmChecks(), 0],
    [() => phone.actions.undo(), 2999],
  ];
  for (const [act, open] of steps) {
    expect(await act()).toBe(true);
    expect(largestValue(phone.device)).toBeLessThan(MEGABYTE);
    expect(leftovers(phone.device)).toEqual([]);
    expect((await phone.restarted()).household.checks.size).toBe(open);
  }
  await phone.actions.initialise();
  const overwrites = phone.device.writes.filter((write) => write.overwrites);
  expect(overwrites.map(({ key }) => key)).toEqual(times(5, () => ROOT));
  expect(Math.min(...overwrites.map(({ length }) => length))).toBeGreaterThan(1024);
});

it("moves open checks out of the root and back without losing one", async () => {
  const ids = times(251, (at) => `item${at}`);
  const phone = await phoneWith({ ...pantry(ids), checks: openChecks(ids.slice(1)) });
  for (const [act, pages] of [
    [() => phone.actions.addToCheck(["item0"]), 2],
    [() => phone.actions.removeLine(phone.check("item99")), 0],
    [() => phone.actions.undo(), 2],
  ]) {
    await act();
    expect(pageKeys(phone.device, "checks")).toHaveLength(pages);
    expect((await phone.restarted()).shown()).toEqual(phone.shown());
  }
});

it("keeps pages of the longest, widest text under 1 MB", async () => {
  const shops = times(600, (at) => ({
    id: `${at}`,
    name: "店".repeat(60),
    note: "店".repeat(1000),
  }));
  const phone = await phoneWith({ shops, items: [anItem()] });
  expect(largestValue(phone.device)).toBeLessThan(MEGABYTE);
  expect(phone.household.shops.size).toBe(600);
});

it("stores a day's purchases in order however high the counter runs", async () => {
  const purchases = [999_999_999, 1_000_000_000].map((sequence) => aPurchase({ sequence }));
  const phone = await aPhone().open();
  await phone.actions.restore(aSnapshot({ purchases, lastSequence: 1_000_000_000 }));
  expect((await phone.data()).ledgers.purchases).toEqual(purchases);
});
