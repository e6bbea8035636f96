import { daysBetween, formatDay } from "./days";
import { closedOff } from "./direction";
import { dailyRate, HORIZON_DAYS, type Outlook, withoutFloatError } from "../stock/estimate";
import { readable, sayingOf } from "../starter/pace";
import type { Consumption, Day, DayRange } from "../model";

type Rated = Consumption & { unitLabel: string };

// A unit is the shopper's own text, so only words known to be English nouns are inflected.
const TAKE_S =
  "unit bag banana bar block bottle bulb can capsule carton case egg head jar jug lemon litre liter pack packet piece pod pot roll sachet sack sheet stick tablet tin tray tub tube";
const PLURALS = new Map([
  ...TAKE_S.split(" ").map((noun) => [noun, `${noun}s`] as const),
  ...Object.entries({
    battery: "batteries",
    box: "boxes",
    brush: "brushes",
    bunch: "bunches",
    loaf: "loaves",
    nappy: "nappies",
    pouch: "pouches",
  }),
]);
const SINGULARS = new Map([...PLURALS].map(([one, many]) => [many, one]));

/** The singular of a known noun, however it was typed. */
export function nounOf(unitLabel: string): string | undefined {
  const word = unitLabel.toLowerCase() || "unit";
  return PLURALS.has(word) ? word : SINGULARS.get(word);
}

const grouped = (whole: number) => String(whole).replace(/\B(?=(\d{3})+$)/g, ",");

/** "1 item", "1,284 items" */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${Number.isInteger(count) ? grouped(count) : count} ${count === 1 ? one : many}`;

export const roundTo = (value: number, decimals: number): number =>
  Math.round(withoutFloatError(value * 10 ** decimals)) / 10 ** decimals;

/** An estimate, always to one decimal place. */
export const oneDecimal = (value: number): string => roundTo(value, 1).toFixed(1);

/** "bottles" for 4 or 0.5, "bottle" for 1 */
export function unitFor(quantity: number, unitLabel: string): string {
  const noun = nounOf(unitLabel);
  return (noun && quantity !== 1 ? PLURALS.get(noun) : noun) ?? unitLabel;
}

/** "3 packs", "0.25 bags" */
export function describeAmount(quantity: number, unitLabel: string): string {
  const shown = roundTo(quantity, 2);
  return `${shown} ${unitFor(shown, unitLabel)}`;
}

/** "0.2 bags", "3.0 packs" */
export const describeEstimate = (estimate: number, unitLabel: string): string =>
  `${oneDecimal(estimate)} ${unitFor(roundTo(estimate, 1), unitLabel)}`;

export function describeDaysLeft({ estimate, daysLeft }: Outlook): string {
  if (estimate === 0) return "Out of stock";
  if (daysLeft < 1) return "Runs out today";
  if (daysLeft > HORIZON_DAYS) return "Over 10 years left";
  return `${counted(Math.floor(daysLeft), "day")} left`;
}

function perUnit(unitLabel: string): string {
  const noun = nounOf(unitLabel);
  return noun ? `${noun.startsWith("e") ? "an" : "a"} ${noun}` : `per ${unitLabel}`;
}

/** "12 eggs a week", "1 bag in 2 weeks" */
export function describePace(item: Rated): string {
  const days = 1 / dailyRate(item);
  const use = sayingOf("weUse", days);
  const lasts = sayingOf("oneLasts", days);
  const neaterAsUse = Number.isInteger(lasts.amount)
    ? use.amount === 1
    : Number.isInteger(use.amount) || days < 1;
  return neaterAsUse
    ? `${describeAmount(use.amount, item.unitLabel)} a ${use.period}`
    : `${describeAmount(1, item.unitLabel)} in ${counted(lasts.amount, lasts.period)}`;
}

/** "10 days a bag", "2 uses a day", and "12 eggs a week" rather than 0.5833… days an egg */
export function describeRate(item: Rated): string {
  const { consumptionMode, consumptionValue, unitLabel } = item;
  const shown = readable(consumptionValue);
  if (consumptionMode === "usesPerDay") return `${counted(shown, "use")} a day`;
  const said =
    shown !== consumptionValue && Number.isInteger(sayingOf("weUse", consumptionValue).amount);
  return said ? describePace(item) : `${counted(shown, "day")} ${perUnit(unitLabel)}`;
}

/** "1 bottle lasts 30 days" */
export function describeLifetime(item: Rated): string {
  const days = 1 / dailyRate(item);
  const shown = days < 1 ? Number(days.toPrecision(2)) : roundTo(days, 1);
  return `${describeAmount(1, item.unitLabel)} lasts ${counted(shown, "day")}`;
}

/** As `describeRate`, with all that is needed to check the sum. */
export const describeFullRate = (item: Rated): string =>
  item.consumptionMode === "daysPerUnit"
    ? describeRate(item)
    : `${describeRate(item)} and ${counted(item.usesPerUnit, "use")} ${perUnit(item.unitLabel)}`;

/** "29 Dec", with the year once it could be mistaken. */
export const shortDay = (day: Day, today: Day): string =>
  formatDay(day, Math.abs(daysBetween(day, today)) > 180 ? "d MMM yyyy" : "d MMM");

/** "Tuesday 5 January", with the year when it is not this one. */
export const longDay = (day: Day, today: Day): string =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "EEEE d MMMM" : "EEEE d MMMM yyyy");

/** "today", "yesterday", "on Friday", "on 29 Dec" */
export function whenPhrase(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  const near = ["yesterday", "today", "tomorrow"][ahead + 1];
  return near ?? `on ${Math.abs(ahead) < 7 ? formatDay(day, "EEEE") : shortDay(day, today)}`;
}

export const describeRange = ({ from, to }: DayRange, today: Day): string =>
  from === to ? shortDay(from, today) : `${shortDay(from, today)} – ${shortDay(to, today)}`;

export const describeDistance = (meters: number): string =>
  meters < 995 ? `${Math.round(meters / 10) * 10} m` : `${roundTo(meters / 1000, 1)} km`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts: (string | false | undefined)[]): string =>
  parts
    .filter((part): part is string => Boolean(part))
    .map((part, at, all) => (at < all.length - 1 ? closedOff(part) : part))
    .join(" · ");
