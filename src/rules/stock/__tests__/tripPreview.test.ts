import { aHousehold, anItem, aStock, run } from "../../__tests__/support";
import { previewTrip } from "../tripPreview";

const KEPT = [
  ["Cat food", 0],
  ["Milk", 5, { perishable: true }],
  ["Rice", 1],
  ["Tea", 1, { active: false }],
];

function listedFor(from, to) {
  const household = aHousehold({
    items: KEPT.map(([name, , fields]) => anItem({ id: name, name, ...fields })),
    stocks: KEPT.map(([itemId, baseQuantity]) => aStock({ itemId, baseQuantity })),
  });
  let effects;
  run(household, (draft) => (effects = previewTrip(draft, { from, to })), "2027-01-06");
  return effects.map(({ item, today }) => [item.name, today?.after.toFixed(1) ?? "later"].join());
}

it("lists only what changes for a trip that is over", () => {
  expect(listedFor("2027-01-02", "2027-01-04")).toEqual(["Rice,0.5"]);
});

it("leaves out what has run out, while nobody is home to buy it", () => {
  expect(listedFor("2027-01-05", "2027-01-09")).toEqual(["Rice,0.4"]);
});

it("lists all that would stand still on a trip to come, so that any can be left out", () => {
  expect(listedFor("2027-01-10", "2027-01-20")).toEqual(["Cat food,later", "Rice,later"]);
});
