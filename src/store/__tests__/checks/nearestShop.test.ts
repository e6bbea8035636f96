import { aShop } from "@/rules/__tests__/support";
import { nextTask } from "../../slices";
import { pantry } from "../support/households";
import { gate } from "../support/memoryStore";
import { phoneWith } from "../support/phone";

const HERE = { lat: 48, lng: 11 };
const METERS_A_DEGREE = 111_195;
const shopAt = (id, meters) => aShop({ id, name: id, lat: 48 + meters / METERS_A_DEGREE, lng: 11 });
const SHOPS = [shopAt("B", -800), shopAt("A", 300), aShop()];

const shopping = (locate, documents = {}) =>
  phoneWith({ ...pantry(["rice", "milk"]), shops: SHOPS, ...documents }, { locator: { locate } });

async function flick(phone, itemIds = ["rice"]) {
  expect(await phone.actions.addToCheck(itemIds)).toBe(true);
  await nextTask();
  return phone.idle();
}

it.each([
  [1000, "A"],
  [301, "A"],
  [299, undefined],
  [200, undefined],
])("with shops at 300 m and 800 m and nearby at %i m, picks %s", async (nearbyMeters, shopId) => {
  const phone = await flick(await shopping(async () => HERE, { settings: { nearbyMeters } }));
  expect((await phone.restarted()).check().shopId).toBe(shopId);
});

it.each([
  // The locator gives the same answer for a refusal and for no fix.
  ["is refused or gives nothing", async () => undefined],
  ["never answers", () => new Promise(() => {})],
])("adds the check with no shop and no error when location %s", async (_, locate) => {
  const phone = await flick(await shopping(locate));
  expect(phone.check().quantity).toBe(1);
  expect(phone.check().shopId).toBeUndefined();
  expect(phone.state.notice).toEqual({ message: "Rice added", undoable: true });
  expect(phone.faults).toEqual([]);
});

it("does not ask for the position when no shop has a place", async () => {
  const locate = jest.fn(async () => HERE);
  await flick(await shopping(locate, { shops: [aShop()] }));
  expect(locate).not.toHaveBeenCalled();
});

it("asks once for many rows", async () => {
  const locate = jest.fn(async () => HERE);
  const phone = await flick(await shopping(locate), ["rice", "milk"]);
  expect(locate).toHaveBeenCalledTimes(1);
  expect([phone.check("rice").shopId, phone.check("milk").shopId]).toEqual(["A", "A"]);
});

describe("a late fix", () => {
  let phone, arrive;
  beforeEach(async () => {
    const fix = gate();
    phone = await flick(await shopping(() => fix.wait().then(() => HERE)));
    arrive = async () => (fix.open(), await nextTask(), phone.idle());
  });

  it.each([
    ["a chosen shop", ({ actions, check }) => actions.editLine(check(), { shopId: "B" })],
    [
      'a chosen "no shop"',
      ({ actions, check }) => actions.editLine(check(), { shopId: undefined }),
    ],
    ['"no shop" for all rows', ({ actions }) => actions.setShopOnChecks(undefined, "all")],
    ["a removed row", ({ actions }) => actions.stepCheck("rice", -1)],
    ["an undone flick", ({ actions }) => actions.undo()],
    ["a confirm", ({ actions }) => actions.confirmChecks()],
    ["the item's deletion", ({ actions }) => actions.deleteItem("rice")],
  ])("changes nothing after %s", async (_, act) => {
    await act(phone);
    const [before, writes] = [await phone.data(), phone.device.writes.length];
    await arrive();
    expect(await phone.data()).toEqual(before);
    expect(phone.device.writes).toHaveLength(writes);
  });

  it("fills in a row whose quantity has changed, and survives the undo of that", async () => {
    await phone.actions.stepCheck("rice", 1);
    await arrive();
    expect(phone.check()).toMatchObject({ quantity: 2, shopId: "A" });
    await phone.actions.undo();
    expect(phone.check()).toMatchObject({ quantity: 1, shopId: "A" });
  });
});

describe("a tick", () => {
  const [AT_A, AT_B, NOWHERE] = [SHOPS[1], SHOPS[0], { lat: 10, lng: 10 }];
  let phone, here;
  const settled = async (acting) => (await acting, await nextTask(), phone.idle());
  const tick = (itemId = "rice", shownShopId = undefined) =>
    settled(phone.actions.tickChecks([itemId], shownShopId));

  beforeEach(async () => {
    here = AT_A;
    phone = await shopping(async () => here, { settings: { nearbyMeters: 200 } });
    await settled(phone.actions.listOnCheck([{ itemId: "rice" }, { itemId: "milk" }]));
    expect(phone.check().shopId).toBe("A");
    await phone.foregroundOn("2027-01-09");
  });

  it.each([
    ["in another shop records that one", AT_B, "B"],
    ["far from every shop records none", NOWHERE, undefined],
    ["with no fix does not record where the list was made", undefined, undefined],
    [
      "ignores a fix that is vaguer than the nearby distance",
      { ...AT_B, accuracy: 201 },
      undefined,
    ],
  ])("%s", async (_, fix, shopName) => {
    here = fix;
    await tick();
    await phone.actions.confirmChecks();
    expect(phone.history.map((entry) => entry.shopName)).toEqual([shopName]);
  });

  it.each(["A", undefined])("keeps a chosen shop of %s, also after a restart", async (shopId) => {
    await phone.actions.editLine(phone.check(), { shopId });
    await phone.actions.editLine(phone.check(), { unitPrice: 2 });
    phone = await phone.restarted();
    here = AT_B;
    await tick();
    expect(phone.check().shopId).toBe(shopId);
  });

  it("leaves today's shop alone when the next fix is too vague", async () => {
    here = AT_B;
    await tick();
    await phone.actions.untickCheck("rice");
    here = { ...AT_A, accuracy: 5000 };
    await tick();
    expect(phone.check().shopId).toBe("B");
  });

  it("has the shop of the tick before it when it is confirmed ahead of its own fix", async () => {
    here = AT_B;
    await tick();
    await Promise.all([phone.actions.tickChecks(["milk"]), phone.actions.confirmChecks()]);
    expect(phone.history.map((entry) => entry.shopName)).toEqual(["B", "B"]);
  });

  it.each([
    [undefined, "corner"],
    [NOWHERE, "corner"],
    [AT_B, "B"],
  ])("under a shop's chip takes that shop, unless the phone is in another", async (fix, shopId) => {
    here = fix;
    await tick("rice", "corner");
    expect(phone.check().shopId).toBe(shopId);
  });
});
