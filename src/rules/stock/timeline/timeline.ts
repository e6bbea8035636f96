import type { Day, DayRange, Item, Stock, StockEvent, Trip } from "../../model";
import { daysBetween, earlierDay, laterDay, shiftDay } from "../../text/days";
import { dailyRate, outlookOn } from "../estimate";
import { daysAwayOf } from "../journal/daysAway";
import { afterEvent, type Journal, type Standing } from "../journal/replay";
import { type CoursePoint, fallFrom } from "./course";

interface StayAway {
  date: Day;
  daysAway: number;
}

export type Happening = { date: Day; event: StockEvent; before?: number; after: number } | StayAway;

export interface Timeline {
  /** The latest few, oldest first. */
  happenings: Happening[];
  /** The stock from the first of those up to today. */
  course: CoursePoint[];
  /** The next days away, if the stock lasts until then. No figure allows for them until they pass. */
  toCome?: StayAway;
}

const EVENTS_SHOWN = 3;

/** Trips that overlap or follow on from each other are one stay away. */
function joined(trips: readonly DayRange[]): DayRange[] {
  const stays: DayRange[] = [];
  for (const { from, to } of trips) {
    const last = stays.at(-1);
    if (last && daysBetween(last.to, from) <= 1) last.to = laterDay(last.to, to);
    else stays.push({ from, to });
  }
  return stays;
}

const staysWithin = (away: readonly DayRange[], first: Day, last?: Day): StayAway[] =>
  away.flatMap(({ from, to }) => {
    const date = laterDay(from, first);
    const daysAway = daysBetween(date, earlierDay(to, last ?? to)) + 1;
    return daysAway > 0 ? { date, daysAway } : [];
  });

/** Stands in for a journal that has yet to load. */
const openingOf = ({ itemId, baseDate, baseQuantity }: Stock): StockEvent => ({
  itemId,
  kind: "opening",
  date: baseDate,
  quantity: baseQuantity,
  sequence: 0,
  rate: 0,
});

/** A new item starts at nothing and its stock is then guessed, perhaps twice. The last guess is enough. */
const isRestatedBy = ({ kind, date }: StockEvent, next: StockEvent | undefined) =>
  (kind === "rate" || kind === "opening") && next?.kind === "opening" && next.date === date;

/** How the item's stock came to be today's estimate. */
export function timelineOf(
  { item, stock }: { item: Item; stock: Stock },
  journal: Journal,
  trips: Iterable<Trip>,
  today: Day
): Timeline {
  const away = joined(daysAwayOf(item, trips));
  const [first = openingOf(stock), ...later] = journal
    .filter((event) => !event.inBase)
    // A rate that ends on the day of the event before it adds nothing to the story.
    .filter(({ kind, date }, at, all) => kind !== "rate" || date !== all[at - 1]?.date)
    .filter((event, at, all) => !isRestatedBy(event, all[at + 1]));
  const pointOf = (date: Day, quantity: number) => ({ day: daysBetween(today, date), quantity });

  let standing: Standing = { baseQuantity: 0, baseDate: first.date };
  const steps = [first, ...later].map((event) => {
    const from = pointOf(standing.baseDate, standing.baseQuantity);
    standing = afterEvent(standing, event, away);
    return { event, from, to: pointOf(event.date, standing.baseQuantity) };
  });

  const happenings: Happening[] = [];
  const course: CoursePoint[] = [];
  for (const { event, from, to } of steps.slice(-EVENTS_SHOWN)) {
    const fall = fallFrom(from, to.day, event.rate, away, today);
    const before = event === first ? undefined : (fall.at(-1) ?? from).quantity;
    happenings.push({ date: event.date, event, before, after: to.quantity });
    course.push(...(course.length > 0 ? fall : []), to);
  }
  const latest = pointOf(standing.baseDate, standing.baseQuantity);
  course.push(...fallFrom(latest, 0, dailyRate(item), away, today));

  const passed = staysWithin(away, shiftDay(happenings[0]?.date ?? today, 1), today);
  const [next] = staysWithin(away, shiftDay(today, 1));
  const lastsUntilThen = next && outlookOn(item, stock, shiftDay(next.date, -1)).estimate > 0;
  return {
    happenings: [...passed, ...happenings].sort((a, b) => daysBetween(b.date, a.date)),
    course,
    toCome: lastsUntilThen ? next : undefined,
  };
}
