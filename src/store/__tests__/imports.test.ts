import { aPurchase, TODAY } from "@/rules/__tests__/support";
import { shiftDay } from "@/rules/text/days";
import { room } from "@/services/storage/room.web";
import { aPhone, phoneWith } from "./support/phone";

const fileOf = (...lines) => Buffer.from(lines.join("\n"));
const weekly = (name, weeks) =>
  Array.from({ length: weeks }, (_, week) => `${shiftDay(TODAY, -7 * week)},${name}`);

async function importInto({ actions }, kind, file) {
  return actions.applyImport(await actions.planImport(kind, file), false);
}

it("saves imported history, leaves stock alone, and offers what is bought regularly", async () => {
  const phone = await phoneWith();
  const file = fileOf("date,item", ...weekly("Rice", 3), ...weekly("Tea", 5), ...weekly("Foil", 1));
  await importInto(phone, "history", file);
  expect(await phone.actions.countOffersToTrack()).toBe(1);

  const restarted = await phone.restarted();
  expect(restarted.history).toHaveLength(9);
  expect(restarted.estimate()).toBeCloseTo(0.2);
  const restored = await (await aPhone().open()).restore((await phone.backup()).text);
  expect(restored.shown().purchases).toEqual(phone.shown().purchases);
});

it.each([
  ["items", fileOf("name,qty", "Rice,4", "Tea,2")],
  ["history", fileOf("date,item", ...weekly("Rice", 2), ...weekly("Tea", 2))],
])("undoes an import of %s whole", async (kind, file) => {
  const phone = await phoneWith();
  const before = await phone.data();
  await importInto(phone, kind, file);
  expect(phone.household.items.size).toBe(2);
  await phone.actions.undo();
  expect(await phone.data()).toEqual(before);
});

it("waits for history to load before it says what is new", async () => {
  const { device } = await phoneWith({ purchases: [aPurchase()] });
  const phone = aPhone({ device });
  await phone.engine.open();
  const plan = await phone.actions.planImport("history", fileOf("date,item", `${TODAY},Rice`));
  expect(plan).toMatchObject({ added: 0, unchanged: 1 });
});

it("says what it really did when the data has changed since the preview", async () => {
  const phone = await phoneWith();
  const plan = await phone.actions.planImport("items", fileOf("name", "Tea", "Salt"));
  await importInto(phone, "items", fileOf("name", "Tea"));
  await phone.actions.applyImport(plan, false);
  expect(phone.state.notice.message).toBe("Imported: 1 new, 0 updated, 0 skipped");
});

it("in a browser that is nearly full, previews only a file that can be saved", async () => {
  const outcomes = new Set();
  for (const rows of [5, 50, 150, 400, 1500]) {
    const phone = await aPhone({ room }).open();
    await importInto(phone, "shops", fileOf("name", "Kiosk"));
    phone.device.capacity = phone.device.size + 5000;
    const file = fileOf("date,item", ...weekly("Tea", rows));
    outcomes.add(await importInto(phone, "history", file).catch(({ message }) => message));
  }
  expect([...outcomes]).toEqual([true, expect.stringContaining("not enough room")]);
});
