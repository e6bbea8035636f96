import { aSnapshot, TODAY } from "@/rules/__tests__/support";
import { dayAfter, detailsOf, openChecks, pantry, pastOf, times } from "../support/households";
import { FAULTS, MemoryStore } from "../support/memoryStore";
import { aPhone, deviceWith, leftovers, ROOT } from "../support/phone";

const IDS = ["rice", "milk", "tea", "soap"];
const shopping = () =>
  deviceWith({ ...pantry(IDS), ...pastOf(250, IDS), checks: openChecks(IDS.slice(1)) });
const MANY = times(251, (at) => `item${at}`);
const withChecks = (count) => () =>
  deviceWith({ ...pantry(MANY), checks: openChecks(MANY.slice(0, count)) });
const newInstall = async () => new MemoryStore();

const confirm = ({ actions }) => actions.confirmChecks();
const restore = ({ actions }) =>
  actions.restore(aSnapshot({ ...pantry(["oats"]), ...pastOf(251, ["oats"]) }));

// Ids differ from run to run, and nothing else does.
const comparable = (data) =>
  JSON.stringify(data.receipt.map((line) => line.sequence).sort()) +
  JSON.stringify({ ...data, receipt: [] }).replace(/"\d{8}"/g, '"id"');

/** Reopens with the clock as it was, so that no rollover hides what was stored. */
const storedOn = async (device) =>
  comparable(await (await aPhone({ device: device.copy() }).open()).data());

const SCENARIOS = [
  ["a flick onto the check", shopping, ({ actions }) => actions.addToCheck(["rice"])],
  ["a quantity flick", shopping, ({ actions }) => actions.stepCheck("milk", 1)],
  [
    "a flick that spills out of the root",
    withChecks(250),
    (p) => p.actions.addToCheck(["item250"]),
  ],
  ["a flick that fits the root again", withChecks(251), (p) => p.actions.stepCheck("item99", -1)],
  ["a confirm", shopping, confirm],
  ["a rollover", shopping, (phone) => phone.foregroundOn(dayAfter(TODAY, 1))],
  [
    "a past shop",
    shopping,
    (p) => p.actions.addPastShop("2027-01-02", [{ itemId: "rice", quantity: 2 }]),
  ],
  [
    "an edit",
    shopping,
    (p) => p.actions.editPurchase(p.history[200], { quantity: 4, date: TODAY }),
  ],
  ["a trip", shopping, (p) => p.actions.addTrip({ from: "2027-01-02", to: TODAY })],
  ["an item's deletion", shopping, ({ actions }) => actions.deleteItem("milk")],
  ["a restore", shopping, restore],
  ["an initialise", shopping, ({ actions }) => actions.initialise()],
  ["a new install's first save", newInstall, (p) => p.actions.addItem(detailsOf("Rice"), 1)],
  ["a restore on a new install", newInstall, restore],
];

describe.each(SCENARIOS)("%s", (_, makeDevice, act) => {
  let start, untouched, done, writeCount;

  beforeAll(async () => {
    start = await makeDevice();
    const phone = await aPhone({ device: start.copy() }).open();
    await act(phone);
    await phone.idle();
    [untouched, done] = [await storedOn(start), await storedOn(phone.device)];
    writeCount = phone.device.writes.length;
  });

  it.each(FAULTS)("is whole or untouched after %s at each write", async (kind) => {
    expect(done).not.toBe(untouched);
    const outcomes = [];
    for (let at = 0; at < writeCount; at += 1) {
      const phone = await aPhone({ device: start.copy() }).open();
      const { device } = phone;
      device.faultAt(at, kind);
      const ended = act(phone)
        .then(phone.idle)
        .then(
          () => "ended",
          () => "rejected"
        );
      const result = await Promise.race([ended, device.stopped]);

      const stored = await storedOn(device);
      const outcome = { [untouched]: "untouched", [done]: "done" }[stored];
      expect(["untouched", "done"]).toContain(outcome);
      outcomes.push(outcome);
      if (!device.dead) {
        expect(comparable(await phone.data()) === stored).toBe(true);
        const told = result === "rejected" || phone.state.notice?.isError === true;
        expect(told).toBe(outcome === "untouched");
      }

      const next = device.dead ? await aPhone({ device: device.copy() }).open() : phone;
      if (outcome === "untouched") {
        await act(next);
        await next.idle();
        expect((await storedOn(next.device)) === done).toBe(true);
        expect(leftovers(next.device)).toEqual([]);
      }
      expect(next.device.writes.filter((w) => w.overwrites && w.key !== ROOT)).toEqual([]);
    }
    expect(outcomes).toContain(kind.endsWith("AfterWriting") ? "done" : "untouched");
  });
});
