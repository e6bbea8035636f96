import { describeCycle } from "../../stock/cycle";
import { explainEstimate, explainRunOut } from "../../stock/explain";
import * as wording from "../wording";
import { anItem, aStock, TODAY } from "../../__tests__/support";

const shampoo = anItem({
  consumptionMode: "usesPerDay",
  consumptionValue: 2,
  usesPerUnit: 60,
  unitLabel: "bottle",
});

it.each([
  ["counted", [1, "item"], "1 item"],
  ["counted", [1284, "entry", "entries"], "1,284 entries"],
  ["oneDecimal", [0.15], "0.2"],
  ["oneDecimal", [4], "4.0"],
  ["describeAmount", [3, "pack"], "3 packs"],
  ["describeAmount", [2, "box"], "2 boxes"],
  ["describeAmount", [5, "loaf"], "5 loaves"],
  ["describeAmount", [1, "rolls"], "1 roll"],
  ["describeRate", [anItem({ unitLabel: "rolls" })], "10 days a roll"],
  ["describeAmount", [2, "kg"], "2 kg"],
  ["describeAmount", [0.25, ""], "0.25 units"],
  ["describeEstimate", [1.04, "bag"], "1.0 bag"],
  ["describeDaysLeft", [{ estimate: 1, daysLeft: Infinity }], "Over 10 years left"],
  ["describeRate", [anItem()], "10 days a bag"],
  ["describeRate", [anItem({ unitLabel: "egg" })], "10 days an egg"],
  ["describeRate", [anItem({ unitLabel: "袋" })], "10 days per 袋"],
  ["describeFullRate", [shampoo], "2 uses a day and 60 uses a bottle"],
  ["describeLifetime", [shampoo], "1 bottle lasts 30 days"],
  ["whenPhrase", ["2027-01-05", TODAY], "yesterday"],
  ["whenPhrase", ["2027-01-08", TODAY], "on Friday"],
  ["whenPhrase", ["2026-12-30", TODAY], "on 30 Dec"],
  ["shortDay", ["2026-01-07", TODAY], "7 Jan 2026"],
  ["longDay", ["2027-01-05", TODAY], "Tuesday 5 January"],
  ["longDay", ["2026-12-31", TODAY], "Thursday 31 December 2026"],
  ["describeRange", [{ from: "2026-12-24", to: "2027-01-02" }, TODAY], "24 Dec – 2 Jan"],
  ["describeDistance", [304], "300 m"],
  ["describeDistance", [996], "1 km"],
  ["dotted", ["a", false, undefined, "b"], "a · b"],
  ["dotted", ["", "חלב", "1 bag"], "חלב\u200e · 1 bag"],
])("%s of %j is %j", (name, args, expected) => {
  expect({ ...wording }[name](...args)).toBe(expected);
});

it("words a purchase cycle, and leaves a missing one blank", () => {
  expect([{ days: 8.5 }, undefined].map(describeCycle)).toEqual(["8.5 days", ""]);
});

it.each([
  [{}, "1 bag on 29 Dec, less 8 days at 10 days a bag, leaves 0.2.", "Runs out on Friday."],
  [{ baseDate: TODAY }, "1 bag today, used at 10 days a bag.", "Runs out on 16 Jan."],
  [
    { baseDate: "2026-12-26" },
    "1 bag on 26 Dec, less 11 days at 10 days a bag, leaves 0.0.",
    "Ran out yesterday.",
  ],
  [{ baseDate: TODAY, baseQuantity: 0 }, "0 bags today, used at 10 days a bag.", "Out of stock."],
])("explains the estimate of %j", (fields, working, runOut) => {
  expect(explainEstimate(anItem(), aStock(fields), TODAY)).toBe(working);
  expect(explainRunOut(anItem(), aStock(fields), TODAY)).toBe(runOut);
});
