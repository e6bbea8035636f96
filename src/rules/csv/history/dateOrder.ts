import type { Day } from "../../model";
import { DATE_ORDERS, type DateOrder, type WrittenDate } from "../../text/writtenDates";
import type { PurchaseRow } from "./row";

/** "Which day is 03/04/2026?" */
export interface DateQuestion {
  text: string;
  answers: { order: DateOrder; day: Day }[];
}

const yearsUnder = (order: DateOrder, dates: readonly WrittenDate[]) =>
  new Set(dates.flatMap((date) => date[order]?.slice(0, 4) ?? [])).size;

/** Nearly any "15/03/26" could be a day in 2015, but a file holds more days than years. */
function ordersWorthTrying(dates: readonly WrittenDate[]): DateOrder[] {
  const yearMayLead =
    dates.every((date) => date.yearFirst) &&
    yearsUnder("yearFirst", dates) < yearsUnder("dayFirst", dates);
  return DATE_ORDERS.filter((order) => order !== "yearFirst" || yearMayLead);
}

/** The orders that the file leaves open, and a question if any of its dates depends on which. */
export function openOrders(rows: readonly PurchaseRow[]) {
  const dates = [...new Set(rows.map((row) => row.written))];
  const tried = ordersWorthTrying(dates);
  const fitting = tried.filter((order) => dates.every((date) => date[order]));
  const orders = fitting.length > 0 ? fitting : tried;

  const answersFor = (date: WrittenDate): DateQuestion["answers"] =>
    orders
      .flatMap((order) => (date[order] ? { order, day: date[order] } : []))
      .filter(({ day }, at, all) => all.findIndex((other) => other.day === day) === at);
  const doubtful = dates.reduce<WrittenDate>(
    (most, date) => (answersFor(date).length > answersFor(most).length ? date : most),
    {}
  );
  const answers = answersFor(doubtful);
  const text = rows.find((row) => row.written === doubtful)?.dateText ?? "";
  const question: DateQuestion | undefined = answers.length > 1 ? { text, answers } : undefined;
  return { orders, question };
}
