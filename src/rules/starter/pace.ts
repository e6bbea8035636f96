// Rates as people say them, to and from the days that one unit lasts.

const PERIOD_DAYS = { day: 1, week: 7, month: 30, year: 365 };
export type Period = keyof typeof PERIOD_DAYS;
export const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

/** "We use 12 every week", or "One lasts 3 months". */
export interface Saying {
  phrase: "weUse" | "oneLasts";
  amount: number;
  period: Period;
}

export const daysPerUnitOf = ({ phrase, amount, period }: Saying): number =>
  phrase === "weUse" ? PERIOD_DAYS[period] / amount : PERIOD_DAYS[period] * amount;

/** Cuts short the endless decimals of a division, and leaves alone any number that was typed. */
export const readable = (value: number): number =>
  Number(value.toPrecision(10)) === value ? value : Number(value.toPrecision(4));

/** In a period that makes the amount whole if there is one, and otherwise at least 1. */
export function sayingOf(phrase: Saying["phrase"], daysPerUnit: number): Saying {
  const within = (period: Period): Saying => {
    const units = PERIOD_DAYS[period] / daysPerUnit;
    const exact = phrase === "weUse" ? units : 1 / units;
    // Wide enough to undo the rounding of `readable`.
    const whole = Math.abs(exact - Math.round(exact)) < exact / 2000;
    return { phrase, period, amount: whole ? Math.round(exact) : readable(exact) };
  };
  const sayings = PERIODS.map(within).filter(({ amount }) => amount >= 1);
  const neat = sayings.filter(({ amount }) => Number.isInteger(amount));
  return phrase === "weUse"
    ? (neat[0] ?? sayings[0] ?? within("year"))
    : (neat.at(-1) ?? within("day"));
}
