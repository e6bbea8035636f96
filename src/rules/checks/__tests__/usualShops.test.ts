import { aHousehold, anItem, aPurchase, aShop, TODAY } from "../../__tests__/support";
import { shiftDay } from "../../text/days";
import { recentShops, shopOfLine } from "../usualShops";

const household = aHousehold({
  items: [
    anItem(),
    anItem({ id: "milk", name: "Milk" }),
    anItem({ id: "candles", name: "Candles", active: false, oneOff: true }),
  ],
  shops: [aShop(), aShop({ id: "depot", name: "Depot" })],
});
const bought = (itemId, ago, shopId, quantity = 1) =>
  aPurchase({ itemId, date: shiftDay(TODAY, -ago), shopId, quantity });

it.each([
  [
    "an unticked line under its commonest shop",
    { planned: true },
    ["corner", "depot", "depot"],
    "depot",
  ],
  ["a tie under the latest", { planned: true }, ["corner", "depot"], "corner"],
  ["nothing under a deleted shop", { planned: true }, ["gone", "gone", "depot"], "depot"],
  ["habit before where the list was made", { planned: true, shopId: "corner" }, ["depot"], "depot"],
  ['a chosen "No shop" under none', { planned: true, shopChosen: true }, ["depot"], undefined],
  ["a ticked line under the shop that it will be booked at", {}, ["depot"], undefined],
])("counts %s", (_, line, past, expected) => {
  const purchases = past.map((shopId, ago) => bought("rice", ago, shopId));
  expect(shopOfLine(line, purchases, household.shops)).toBe(expected);
});

it("offers each day's shop by itself, without its one-offs", () => {
  const purchases = [
    bought("candles", 1, "corner"),
    bought("rice", 3, "depot", 2),
    bought("milk", 3, "corner"),
    bought("milk", 3, "depot", 4),
    bought("rice", 3, "depot"),
    bought("rice", 70, "depot"),
  ];
  const offered = recentShops(purchases, household).map(({ shopName, lines }) => [
    shopName,
    ...lines.map(({ name, quantity }) => `${quantity} ${name}`),
  ]);
  expect(offered).toEqual([
    ["Depot", "4 Milk", "3 Rice"],
    ["Corner Market", "1 Milk"],
  ]);
});

it("does not let daily errands crowd out the big shop", () => {
  const errands = Array.from({ length: 20 }, (_, ago) => bought("milk", ago, "corner"));
  const big = [bought("rice", 20, "depot"), bought("milk", 20, "depot")];
  const offered = recentShops([...errands, ...big], household);
  expect(offered.map(({ lines }) => lines.length)).toEqual([1, 1, 1, 1, 1, 1, 1, 2]);
});
