import { anItem, aPurchase, aShop } from "@/rules/__tests__/support";
import { guessedDetails } from "@/rules/starter/guess";
import { listedItems } from "../selectors";
import { detailsOf } from "./support/households";
import { aPicture, phoneWith } from "./support/phone";

const guessed = (...names) => names.map((name) => ({ details: guessedDetails(name, 4) }));
const listed = (phone) => listedItems(phone.state).map(({ name }) => name);

describe("adding several items", () => {
  it("guesses a stock that is no count, and leaves tracked items alone", async () => {
    const phone = await phoneWith();
    const wanted = [...guessed("Milk", "rice"), { details: detailsOf("Tea"), haveNow: 2 }];
    const [milk, tea] = await phone.actions.addItems(wanted, 4);
    expect([milk.stockGuessed, tea.stockGuessed]).toEqual([true, false]);

    const restored = await (await phoneWith()).restore((await phone.backup()).text);
    for (const after of [await phone.restarted(), restored]) {
      expect(listed(after)).toEqual(["Milk", "Rice", "Tea"]);
      expect(after.household.settings.people).toBe(4);
      expect(after.household.items.get("rice")).toEqual(anItem());
      expect([after.estimate(milk.id), after.estimate(tea.id)]).toEqual([3, 2]);
      expect(after.stock(milk.id).lastCountDate).toBeUndefined();
    }
  });

  it("sets a level in place of the guess", async () => {
    const phone = await phoneWith();
    const [milk, salt] = await phone.actions.addItems(guessed("Milk", "Salt"));
    await phone.actions.setLevels([
      [milk.id, "nearlyOut"],
      [salt.id, "plenty"],
    ]);
    expect(phone.estimate(milk.id)).toBeCloseTo(8 / 7);
    expect(phone.estimate(salt.id)).toBe(1);
  });

  it("is undone whole", async () => {
    const phone = await phoneWith();
    const before = await phone.data();
    await phone.actions.addItems(guessed("Milk", "Salt"), 4);
    await phone.actions.undo();
    expect(await phone.data()).toEqual(before);
  });
});

it.each([
  ["the form", (actions) => actions.addItem(detailsOf("rice"), 0)],
  ["the starter list", (actions) => actions.addItems(guessed("rice"))],
  ["making it active", (actions) => actions.editItem("rice", { name: "rice", active: true })],
])("%s tracks a one-off, which keeps its history", async (_, track) => {
  const phone = await phoneWith({
    items: [anItem({ active: false, oneOff: true })],
    purchases: [aPurchase()],
  });
  expect(listed(phone)).toEqual([]);
  await track(phone.actions);
  const after = await phone.restarted();
  expect(listed(after)).toEqual(["rice"]);
  expect(after.household.items.get(after.history[0].itemId).active).toBe(true);
});

describe("a form that was left open", () => {
  it("saves an item's name without touching the rate or image set meanwhile", async () => {
    const phone = await phoneWith();
    await phone.actions.editItem("rice", { consumptionValue: 20, imageUri: aPicture("a") });
    await phone.actions.editItem("rice", { name: "Basmati" });
    expect((await phone.dataWithPictures()).items).toMatchObject([
      { name: "Basmati", consumptionValue: 20, imageUri: aPicture("a") },
    ]);
  });

  it("clears a shop's note without touching the name or image set meanwhile", async () => {
    const phone = await phoneWith({ shops: [aShop({ note: "Cash only" })] });
    await phone.actions.saveShop("corner", { name: "Nook", imageUri: aPicture("a") });
    await phone.actions.saveShop("corner", { note: undefined });
    expect((await phone.dataWithPictures()).shops).toEqual([
      aShop({ name: "Nook", imageUri: aPicture("a") }),
    ]);
  });
});

it("deactivates with the form's other edits, and offers no undo that would name a removed image", async () => {
  const phone = await phoneWith();
  await phone.actions.deactivateItem("rice", { name: "Basmati" });
  expect(phone.household.items.get("rice")).toMatchObject({ name: "Basmati", active: false });
  await phone.actions.undo();
  expect(phone.household.items.get("rice")).toEqual(anItem());

  await phone.actions.deactivateItem("rice", { imageUri: aPicture("a") });
  expect(phone.state.undo).toBeUndefined();
});
