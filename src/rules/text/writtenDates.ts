import type { Day } from "../model";
import { onceEach } from "../onceEach";
import { isDay, shiftDay } from "./days";
import { searchKey } from "./names";
import { MAX_NUMBER_LENGTH, type Reading, withLatinDigits } from "./numbers";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means under each order in which it is a real one. */
export type WrittenDate = Partial<Record<DateOrder, Day>>;

const NOT_A_DATE = { problem: "must be a real date with its year, such as 2026-01-31" };

/** The day is the one that is written, whatever the time and zone after it. */
const TIME =
  /t?\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?\s?(?:[ap]\.?m\b\.?)?\s?(?:z|utc|gmt)?(?:[+-]\d\d?:?(?:\d\d)?)?(?: \(.*\))?/;
/** A spreadsheet counts days from here, and shows the count in a cell that has lost its format. */
const SPREADSHEET_EPOCH = "1899-12-30";
const SPREADSHEET_SERIAL = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const SHORTEST_ABBREVIATION = 3;

const wordsOf = (key: string) => key.split(/[\s\d.,/\u060c-]+/).filter((word) => word.length > 1);

/** A month's name changes in some languages when it follows a day. */
function monthNames(locale: string): [name: string, month: number][] {
  const styles: Intl.DateTimeFormatOptions[] = [
    { month: "long" },
    { month: "long", day: "numeric" },
    { month: "short", day: "numeric" },
  ];
  return styles.flatMap((style) => {
    const format = new Intl.DateTimeFormat(locale, { ...style, calendar: "gregory" });
    return Array.from({ length: 12 }, (_, at) =>
      wordsOf(searchKey(withLatinDigits(format.format(new Date(2000, at, 15))))).map(
        (name): [string, number] => [name, at + 1]
      )
    ).flat();
  });
}

function dayFrom(year = "", month: string | number = "", day = ""): Day | undefined {
  const century = year.length === 2 ? (year < "70" ? "20" : "19") : "";
  const text = `${century}${year}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isDay(text) && text >= "1970" ? text : undefined;
}

const inAnyOrder = (day: Day | undefined): WrittenDate => ({
  dayFirst: day,
  monthFirst: day,
  yearFirst: day,
});

/** Makes a reader of dates as people write them, with months named in English or this locale. */
export function dateReader(locale: string): (text: string) => Reading<WrittenDate> {
  let names: ReturnType<typeof monthNames> | undefined;

  function monthNamed(word: string): number | undefined {
    names ??= [...monthNames("en"), ...monthNames(locale)];
    const fits = (name: string) =>
      word.length < SHORTEST_ABBREVIATION ? name === word : name.startsWith(word);
    const months = new Set(names.flatMap(([name, month]) => (fits(name) ? month : [])));
    return months.size === 1 ? [...months][0] : undefined;
  }

  function readingsOf(text: string): WrittenDate {
    const key = searchKey(withLatinDigits(text)).replace(TIME, " ").trim();
    const serial = SPREADSHEET_SERIAL.exec(key)?.[1];
    if (serial) return inAnyOrder(shiftDay(SPREADSHEET_EPOCH, Number(serial)));

    const numbers = key.replace(/^(\d{4})(\d\d)(\d\d)(?:t\d{4,6}z?)?$/, "$1 $2 $3").match(/\d+/g);
    const [a = "", b = "", c, more] = numbers ?? [];
    if (more) return {};
    if (c === undefined) {
      // The last, since a weekday comes first, and "mar." is also a French Tuesday.
      const month = wordsOf(key).map(monthNamed).filter(Boolean).at(-1);
      return inAnyOrder(a.length === 4 ? dayFrom(a, month, b) : dayFrom(b, month, a));
    }
    if (a.length === 4) return inAnyOrder(dayFrom(a, b, c));
    return {
      dayFirst: dayFrom(c, b, a),
      monthFirst: dayFrom(c, a, b),
      yearFirst: dayFrom(a, b, c),
    };
  }

  // A long file has few distinct days.
  return onceEach((text: string) => {
    const value = text.length > 2 * MAX_NUMBER_LENGTH ? {} : readingsOf(text);
    return Object.values(value).some(Boolean) ? { value } : NOT_A_DATE;
  });
}
