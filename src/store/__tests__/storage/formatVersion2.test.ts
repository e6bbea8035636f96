import { room } from "@/services/storage/room.web";
import backupFile from "../fixtures/backup-v1-journal.json";
import deviceValues from "../fixtures/device-v2.json";
import { MemoryStore } from "../support/memoryStore";
import { aPhone } from "../support/phone";

// One household as release 1.1 wrote it, with every kind of event and a packed page.

const day = "2026-12-15";
const ESTIMATES = {
  Rice: 5.375,
  Milk: 2,
  Tea: 2.875,
  Soap: 1.0625,
  Juice: 22.5,
  Salt: 1.484375,
  Candles: 1,
};

const inAnyOrder = (file) =>
  Object.fromEntries(
    Object.entries(file).map(([name, value]) => [
      name,
      Array.isArray(value) ? new Set(value) : value,
    ])
  );

describe.each([
  [
    "a device",
    () => aPhone({ device: new MemoryStore(Object.entries(deviceValues)), room, day }).open(),
  ],
  ["a backup", async () => (await aPhone({ day }).open()).restore(JSON.stringify(backupFile))],
])("%s from release 1.1", (_, open) => {
  it("opens whole", async () => {
    const { exportedAt, settings, ...lists } = JSON.parse((await (await open()).backup()).text);
    expect(inAnyOrder(backupFile)).toEqual({
      ...inAnyOrder(lists),
      exportedAt: expect.any(String),
      settings: backupFile.settings,
    });
    expect(settings).toMatchObject(backupFile.settings);
  });

  it("replays its journal", async () => {
    const phone = await open();
    await phone.actions.addTrip({ from: "2020-01-01", to: "2020-01-02" });
    await phone.actions.markNotBought(phone.receiptIds());
    const estimates = [...phone.household.items.values()].map(({ id, name }) => [
      name,
      phone.estimate(id),
    ]);
    expect(Object.fromEntries(estimates)).toEqual({ ...ESTIMATES, Milk: 0, Candles: 0 });
  });
});
