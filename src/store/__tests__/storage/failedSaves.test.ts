import { aCheck, aSnapshot, TODAY } from "@/rules/__tests__/support";
import { dayAfter, openChecks, pantry, pastOf } from "../support/households";
import { gate } from "../support/memoryStore";
import { aPhone, leftovers, phoneWith, ROOT } from "../support/phone";

const TOMORROW = dayAfter(TODAY, 1);
const NOT_SAVED = { isError: true, message: expect.stringContaining("could not be saved") };

describe("a failed save", () => {
  it("is shown at once, then taken back with an error and no undo", async () => {
    const phone = await phoneWith();
    phone.device.faultAt(0, "fail");
    const saved = phone.actions.addToCheck(["rice"]);
    expect(phone.check().quantity).toBe(1);
    expect(await saved).toBe(false);
    expect(phone.check()).toBeUndefined();
    expect(phone.state).toMatchObject({ notice: NOT_SAVED, undo: undefined });
    expect(phone.faults).toHaveLength(1);
  });

  it("takes with it the changes that were built on it", async () => {
    const phone = await phoneWith({ checks: [aCheck()], ...pastOf(3) });
    const before = await phone.data();
    const slow = gate();
    phone.device.beforeWrite = slow.wait;
    phone.device.faultAt(0, "fail");
    const first = phone.actions.confirmChecks();
    await slow.reached;
    const later = [
      phone.actions.deletePurchases(phone.history.slice(0, 2)),
      phone.replenish("rice", { quantity: 4 }),
    ];
    slow.open();
    expect(await Promise.all([first, ...later])).toEqual([false, false, false]);
    expect(await phone.data()).toEqual(before);
  });

  it("keeps its error through a rollover and a toast's timer", async () => {
    const phone = await phoneWith();
    phone.device.faultAt(0, "fail");
    await phone.actions.addToCheck(["rice"]);
    await phone.foregroundOn(TOMORROW);
    phone.actions.dismissToast();
    expect(phone.state.notice).toEqual(NOT_SAVED);
  });

  it("never writes over pages that it could not clear away", async () => {
    const phone = await phoneWith({ checks: [aCheck()] });
    phone.device.beforeWrite = async ({ key, removes }) => {
      if (removes || key === ROOT) throw new Error("Refused.");
    };
    expect(await phone.actions.confirmChecks()).toBe(false);
    expect(await phone.actions.confirmChecks()).toBe(false);
    phone.device.beforeWrite = async () => {};
    expect(await phone.actions.confirmChecks()).toBe(true);
    const overwritten = phone.device.writes.filter((write) => write.overwrites);
    expect(overwritten.map(({ key }) => key)).toEqual([ROOT]);
    expect(leftovers(phone.device)).toEqual([]);
  });

  it("does not claim to be taken back when storage cannot say", async () => {
    const phone = await phoneWith();
    phone.device.faultAt(0, "failAfterWriting");
    phone.device.beforeRead = async () => {
      if (phone.device.writes.length > 0) throw new Error("No answer.");
    };
    await phone.actions.addToCheck(["rice"]);
    expect(phone.state).toMatchObject({ status: "unreadable", notice: undefined });
    phone.device.beforeRead = async () => {};
    await phone.open();
    expect(phone.check().quantity).toBe(1);
  });
});

describe("a full store", () => {
  const full = async () => {
    const phone = await phoneWith({ ...pastOf(600), checks: openChecks(["rice"]) });
    phone.device.fillUp();
    return phone;
  };

  it("refuses a confirm and a restore, and loses nothing", async () => {
    const phone = await full();
    const before = await phone.data();
    expect(await phone.actions.confirmChecks()).toBe(false);
    expect(phone.state.notice).toEqual(NOT_SAVED);
    await expect(phone.actions.restore(aSnapshot())).rejects.toThrow("full");
    expect(await phone.data()).toEqual(before);
    expect(await (await phone.restarted()).data()).toEqual(before);
  });

  it("backs up with a rollover due, initialises, and takes the backup again", async () => {
    const phone = await full();
    phone.setDay(TOMORROW);
    const { text } = await phone.backup();
    await phone.actions.initialise();
    await phone.idle();
    expect([...phone.device.values.keys()]).toEqual([ROOT]);
    phone.setDay(TODAY);
    await phone.restore(text);
    expect(phone.history).toHaveLength(600);
    expect(phone.check().quantity).toBe(1);
  });

  it("finds room for a restore in the leftovers of one that was cut short", async () => {
    const snapshot = aSnapshot({ ...pantry(["oats"]), ...pastOf(1200, ["oats"]) });
    const killed = await phoneWith();
    killed.device.faultAt(11, "stop");
    void killed.actions.restore(snapshot);
    await killed.device.stopped;

    const phone = await aPhone({ device: killed.device.copy() }).open();
    phone.device.capacity = phone.device.size * 1.5;
    await phone.actions.restore(snapshot);
    expect((await phone.idle()).history).toHaveLength(1200);
  });
});
