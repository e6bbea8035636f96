import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { aCheck, aSnapshot } from "@/rules/__tests__/support";
import { saveShop } from "@/rules/shops";
import { room } from "@/services/storage/room.web";
import { pantry, pastOf, times } from "../support/households";
import { FAULTS, MemoryStore } from "../support/memoryStore";
import { aPhone, leftovers, pageKeys } from "../support/phone";

const BROWSER_CHARACTERS = 5_200_000;

async function browserWith(documents) {
  const device = Object.assign(new MemoryStore(), { capacity: BROWSER_CHARACTERS });
  const phone = await aPhone({ device, room }).open();
  await phone.actions.restore(aSnapshot(documents));
  return phone.idle();
}

it("unpacks whatever it packs", () =>
  fc.assert(
    fc.property(fc.json({ stringUnit: "binary" }), (text) => {
      expect([room.unpack(room.pack(text)), room.unpack(text)]).toEqual([text, text]);
    })
  ));

it("restores over 30,000 purchases, and deletes an item that is on every page", async () => {
  // Real ids, as they are what does not pack.
  const ids = times(150, () => randomUUID());
  const past = pastOf(30_000, ids);
  const shopId = randomUUID();
  const purchases = past.purchases.map((purchase, at) => {
    const unitPrice = ((at * 7919) % 1200) / 100;
    return {
      ...purchase,
      id: randomUUID(),
      checkId: randomUUID(),
      unitPrice,
      total: unitPrice,
      shopId,
      shopName: "Corner Market",
    };
  });
  const phone = await browserWith({ ...pantry(ids), ...past, purchases, confirmedChecks: [] });
  await phone.actions.restore(await phone.engine.snapshot());
  expect(await phone.actions.deleteItem(ids[0])).toBe(true);
  expect((await phone.restarted()).history).toHaveLength(29_800);
});

describe("a full browser", () => {
  async function full() {
    const ids = ["rice", "milk"];
    const phone = await browserWith({ ...pantry(ids), ...pastOf(600, ids), checks: [aCheck()] });
    phone.device.fillUp();
    return phone;
  }

  it("refuses to grow, can delete, and then grows again", async () => {
    const phone = await full();
    expect(await phone.actions.confirmChecks()).toBe(false);
    expect(await phone.actions.deletePurchases([phone.history[400]])).toBe(true);
    expect(await phone.actions.deleteItem("milk")).toBe(true);
    await phone.actions.deletePurchases(phone.history.slice(0, 40));
    expect(await phone.actions.confirmChecks()).toBe(true);
  });

  it.each(FAULTS)("deletes an item wholly or not at all after %s at each write", async (kind) => {
    const start = (await full()).device;
    const lengths = new Set();
    for (let at = 0; at < 12; at += 1) {
      const phone = await aPhone({ device: start.copy(), room }).open();
      phone.device.fillUp();
      phone.device.faultAt(at, kind);
      await Promise.race([phone.actions.deleteItem("milk"), phone.device.stopped]);
      const { history, household } = await phone.restarted();
      lengths.add(`${household.items.size} ${history.length}`);
    }
    expect(lengths).toEqual(new Set(["2 600", "1 300"]));
  });

  it("says beforehand whether a change fits, and keeps nothing of the trial", async () => {
    const phone = await full();
    phone.device.capacity += 5000;
    const before = new Map(phone.device.values);
    const shops = (count) => (draft) =>
      times(count, () => saveShop(draft, undefined, { name: "A" }));
    expect([
      await phone.engine.hasRoomFor(shops(1)),
      await phone.engine.hasRoomFor(shops(200)),
    ]).toEqual([true, false]);
    expect(phone.device.values).toEqual(before);
  });
});

it("reports a damaged packed page, and exports the sound ones as plain text", async () => {
  const { device } = await browserWith(pastOf(600));
  const [damaged, sound] = pageKeys(device, "purchases");
  device.values.set(damaged, device.values.get(damaged).slice(0, 200));
  const phone = await aPhone({ device, room }).open();
  expect(phone.state.fault).toBe("A page of records is damaged.");
  expect(JSON.parse((await phone.actions.rawData())[sound])).toHaveLength(250);
});

it("backs up what is shown after the site's data was cleared, and the next save writes it all back", async () => {
  const phone = await browserWith(pastOf(3));
  phone.device.values.clear();
  expect(JSON.parse((await phone.backup()).text).purchases).toHaveLength(3);
  expect(await phone.actions.addToCheck(["rice"])).toBe(true);
  expect((await phone.restarted()).shown()).toEqual(phone.shown());
  expect([phone.history.length, leftovers(phone.device)]).toEqual([3, []]);
});
