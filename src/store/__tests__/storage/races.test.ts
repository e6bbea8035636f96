import { aCheck, anItem, aSnapshot, TODAY } from "@/rules/__tests__/support";
import { dayAfter, pantry, pastOf } from "../support/households";
import { gate } from "../support/memoryStore";
import { aPhone, deviceWith, leftovers, pageKeys, phoneWith } from "../support/phone";

async function expectShownIsStored(phone) {
  const data = await phone.data();
  expect(data.purchases).toEqual([...data.ledgers.purchases].reverse());
  expect(await (await phone.restarted()).data()).toEqual(data);
}

/** Holds back the next read of the oldest page of history. */
function slowHistory(device, ledger = "purchases") {
  const slow = gate();
  const [oldest] = pageKeys(device, ledger);
  device.beforeRead = async (key) => {
    if (key !== oldest) return;
    device.beforeRead = async () => {};
    await slow.wait();
  };
  return slow;
}

describe("while history is loading", () => {
  let phone, slow;
  beforeEach(async () => {
    const ids = ["rice", "milk"];
    const device = await deviceWith({ ...pantry(ids), ...pastOf(1100, ids), checks: [aCheck()] });
    slow = slowHistory(device);
    phone = aPhone({ device });
    await phone.engine.open();
    await slow.reached;
  });

  const refused = async (act) => {
    phone.device.faultAt(0, "fail");
    expect(await act()).toBe(false);
  };

  it.each([
    ["a confirm", () => phone.actions.confirmChecks(), 1101],
    ["a failed confirm", () => refused(phone.actions.confirmChecks), 1100],
    ["a deleted entry", () => phone.actions.deletePurchases([phone.history[0]]), 1099],
    ["a deleted item", () => phone.actions.deleteItem("milk"), 550],
    ["a failed deletion", () => refused(() => phone.actions.deleteItem("milk")), 1100],
    ["a restore", () => phone.actions.restore(aSnapshot(pastOf(7))), 7],
  ])("%s loses and doubles nothing", async (_, act, count) => {
    const acted = act();
    await phone.engine.whenSaved();
    slow.open();
    await acted;
    await phone.idle();
    expect(phone.history).toHaveLength(count);
    await expectShownIsStored(phone);
    expect(leftovers(phone.device)).toEqual([]);
  });
});

it("confirms at once while the journal is loading, and holds a past shop until it has", async () => {
  const device = await deviceWith({ ...pastOf(300), checks: [aCheck()] });
  const slow = slowHistory(device, "events");
  const phone = aPhone({ device });
  await phone.engine.open();
  await slow.reached;
  const late = phone.actions.addPastShop(dayAfter(TODAY, -2), [{ itemId: "rice", quantity: 3 }]);
  await phone.actions.confirmChecks();
  expect(phone.estimate()).toBeCloseTo(1.2, 9);
  slow.open();
  expect([await late, phone.estimate()]).toEqual([true, expect.closeTo(4.2, 9)]);
  await expectShownIsStored(phone);
});

it("drops an undo that had to wait for history, if something else was done meanwhile", async () => {
  const items = [anItem({ active: false, oneOff: true })];
  const phone = aPhone({ device: await deviceWith({ items, ...pastOf(300) }) });
  const slow = slowHistory(phone.device);
  await phone.engine.open();
  await slow.reached;
  await phone.actions.addToCheck(["rice"]);
  const undone = phone.actions.undo();
  await phone.actions.editLine(phone.check(), { quantity: 4 });
  slow.open();
  await undone;
  expect(phone.check()).toMatchObject({ quantity: 4 });
});

describe("while a save is under way", () => {
  it("saves twenty quick flicks in one write", async () => {
    const phone = await phoneWith({ checks: [aCheck()] });
    await Promise.all(Array.from({ length: 20 }, () => phone.actions.stepCheck("rice", 1)));
    expect(phone.device.writes).toHaveLength(1);
    expect((await phone.restarted()).check().quantity).toBe(21);
  });

  it("lets a restore replace it, and mixes nothing made meanwhile into the restored data", async () => {
    const phone = await phoneWith({ checks: [aCheck()] });
    const slow = gate();
    phone.device.beforeWrite = slow.wait;
    const confirmed = phone.actions.confirmChecks();
    await slow.reached;
    const restored = phone.actions.restore(aSnapshot(pantry(["oats"])));
    const meanwhile = phone.replenish("rice", { quantity: 2 });
    slow.open();
    expect(await Promise.all([confirmed, restored, meanwhile])).toEqual([true, undefined, false]);
    expect(phone.state.undo).toBeUndefined();
    expect(await phone.data()).toMatchObject({ items: [{ id: "oats" }], purchases: [] });
    await expectShownIsStored(phone);
  });

  it("deletes with an item the purchase that was confirmed during the deletion", async () => {
    const phone = aPhone({ device: await deviceWith({ ...pastOf(300), checks: [aCheck()] }) });
    const slow = slowHistory(phone.device);
    await phone.engine.open();
    const deleted = phone.actions.deleteItem("rice");
    await slow.reached;
    await phone.actions.confirmChecks();
    slow.open();
    await deleted;
    expect((await phone.data()).ledgers).toEqual({
      events: [],
      purchases: [],
      confirmedChecks: [],
    });
  });
});

describe("two copies of the app", () => {
  async function twoTabs() {
    const first = await phoneWith({
      ...pantry(["rice", "milk"]),
      ...pastOf(3),
      checks: [aCheck()],
    });
    return [first, await aPhone({ device: first.device, clock: first.clock }).open()];
  }

  it("refuse the later of two changes, say so, and take it on a second try", async () => {
    const [first, second] = await twoTabs();
    const saved = [first.actions.confirmChecks(), second.actions.addToCheck(["milk"])];
    expect(await Promise.all(saved)).toEqual([true, false]);
    await second.idle();
    expect(second.state.notice).toEqual({
      isError: true,
      message: expect.stringContaining("another tab"),
    });
    expect(await second.actions.addToCheck(["milk"])).toBe(true);
    await first.open();
    expect(await first.data()).toEqual(await second.data());
    expect(first.history).toHaveLength(4);
    expect([...first.household.checks.keys()]).toEqual(["milk"]);
  });

  it("roll a check over once, with no error", async () => {
    const tabs = await twoTabs();
    await Promise.all(tabs.map((tab) => tab.foregroundOn(dayAfter(TODAY, 1))));
    for (const tab of tabs) {
      expect((await tab.idle()).history).toHaveLength(4);
      expect(tab.state.notice).toBeUndefined();
    }
  });

  it("back up what the other one saved", async () => {
    const [first, second] = await twoTabs();
    await first.actions.confirmChecks();
    expect(JSON.parse((await second.backup()).text).purchases).toHaveLength(4);
  });

  it("do not take a page that the other one replaced for damage", async () => {
    const [first, second] = await twoTabs();
    const slow = slowHistory(first.device);
    await second.engine.open();
    await slow.reached;
    await first.actions.confirmChecks();
    slow.open();
    await second.idle();
    expect((await second.idle()).state.status).toBe("ready");
    expect(second.history).toHaveLength(4);
  });

  it("say nothing of folding that the other one overtook", async () => {
    const [first, second] = await twoTabs();
    const slow = slowHistory(first.device, "events");
    await second.engine.open();
    await slow.reached;
    const folded = second.actions.foldJournals();
    await first.actions.addToCheck(["milk"]);
    await second.engine.open();
    slow.open();
    expect([await folded, second.state.notice]).toEqual([false, undefined]);
  });

  it("keep one whole first save on a new install", async () => {
    const first = await aPhone().open();
    const second = await aPhone({ device: first.device }).open();
    const saved = [first, second].map((tab, at) => tab.actions.addNewItemToCheck(`Item ${at}`));
    expect(await Promise.all(saved)).toEqual([true, false]);
    expect((await second.data()).items).toMatchObject([{ name: "Item 0" }]);
  });
});
