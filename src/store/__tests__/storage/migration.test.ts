import { room } from "@/services/storage/room.web";
import backupFile from "../fixtures/backup-v1-lived-in.json";
import deviceValues from "../fixtures/device-v1-lived-in.json";
import { FAULTS, MemoryStore } from "../support/memoryStore";
import { aPhone, leftovers } from "../support/phone";

// Five weeks as release 1.0 wrote them: counts, two stays away, a deleted entry, a changed rate,
// a late rollover whose offer was taken, and a receipt of three bookings.

const DAY = "2026-12-06";
const SHOWN_BY_1_0 = { Juice: 2, Milk: 3, Rice: 6.25, Salt: 1.59375, Soap: 1.625, Tea: 2.375 };

const oldDevice = () => new MemoryStore(Object.entries(deviceValues));
const estimates = (phone) =>
  Object.fromEntries(
    [...phone.household.items.values()].map(({ id, name }) => [name, phone.estimate(id)])
  );

describe.each([
  ["a device", () => aPhone({ device: oldDevice(), day: DAY }).open()],
  ["a backup", async () => (await aPhone({ day: DAY }).open()).restore(JSON.stringify(backupFile))],
])("%s from release 1.0", (_, open) => {
  it("keeps every estimate, also once each journal has been replayed", async () => {
    const phone = await (await open()).restarted();
    expect([estimates(phone), phone.history.length]).toEqual([SHOWN_BY_1_0, 6]);
    // These days were given back at the time.
    await phone.actions.addTrip({
      from: "2026-11-13",
      to: "2026-11-20",
      stillUsed: stillUsed(phone),
    });
    expect(estimates(phone)).toEqual(SHOWN_BY_1_0);
  });

  it("shows the latest booking, and can take back any line that nothing had followed", async () => {
    const phone = await open();
    const names = phone
      .receiptIds()
      .map((id) => phone.history.find((entry) => entry.id === id).itemName);
    expect(names.sort()).toEqual(["Juice", "Rice"]);
    await phone.actions.takeBackPurchases(phone.history);
    expect(estimates(phone)).toEqual({ ...SHOWN_BY_1_0, Juice: 0, Rice: 1.25, Soap: 0 });
  });

  it("loses the price of the entry that was deleted", async () => {
    const phone = await open();
    expect(JSON.stringify([deviceValues, backupFile]).match(/77\.31/g)).toHaveLength(2);
    const { text } = await phone.backup();
    expect(text + [...phone.device.values.values()]).not.toContain("77.31");
    expect(JSON.parse(text).checks).toHaveLength(backupFile.checks.length);
  });
});

const stillUsed = ({ household }) =>
  [...household.items.values()]
    .filter(({ name }) => /Juice|Milk|Soap/.test(name))
    .map(({ id }) => id);

describe.each([
  ["a phone", undefined],
  ["a browser", room],
])("the migration on %s", (_, room) => {
  const openOn = (device) => aPhone({ device, room, day: DAY }).open();

  it.each(FAULTS)("loses nothing after %s at each write", async (kind) => {
    const smooth = await openOn(oldDevice());
    const whole = await smooth.data();
    for (let at = 0; at < smooth.device.writes.length; at += 1) {
      const device = oldDevice();
      device.faultAt(at, kind);
      await Promise.race([openOn(device), device.stopped]);
      const next = await openOn(device.copy());
      expect(await next.data()).toEqual(whole);
      await next.actions.dismissReceipt();
      expect(leftovers(next.device)).toEqual([]);
    }
  });
});

it("finds room for the migration in a browser that is full", async () => {
  const device = oldDevice();
  device.capacity = device.size * 1.25;
  expect(estimates(await aPhone({ device, room, day: DAY }).open())).toEqual(SHOWN_BY_1_0);
});

it("says so on a phone that is full, and changes nothing", async () => {
  const device = oldDevice();
  device.fillUp();
  const { state } = await aPhone({ device, day: DAY }).open();
  expect([state.fault, device.values]).toEqual([
    expect.stringContaining("may be full"),
    oldDevice().values,
  ]);
});
