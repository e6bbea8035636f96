import { anItem, aStock, TODAY } from "../../__tests__/support";
import { shiftDay } from "../../text/days";
import { mostInDoubt } from "../doubt";

/** At ten days a unit. A negative `daysLeft` ran out that long ago. */
const line = (id, countedAgo, daysLeft) => ({
  item: anItem({ id }),
  stock: aStock({
    baseQuantity: Math.max(0, daysLeft) / 10,
    baseDate: shiftDay(TODAY, Math.min(0, daysLeft)),
    lastCountDate: countedAgo === undefined ? undefined : shiftDay(TODAY, -countedAgo),
  }),
});
const doubted = (lines) => mostInDoubt(lines, TODAY).map(({ item }) => item.id);

it("doubts most what is long uncounted and near running out", () => {
  expect(
    doubted([
      line("out for months", 200, -150),
      line("counted this week", 6, 0),
      line("plenty left", 30, 90),
      line("a month uncounted", 30, 2),
      line("bought today, never counted", undefined, 10),
    ])
  ).toEqual(["bought today, never counted", "a month uncounted", "out for months"]);
});

it("keeps the walk to the ten most doubted", () => {
  const lines = Array.from({ length: 12 }, (_, at) => line(at, 30 + at, 1));
  expect(doubted(lines)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
});
