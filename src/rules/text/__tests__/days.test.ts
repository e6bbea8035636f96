import { resetTimeZone, setTimeZone } from "../../__tests__/timeZone";

const HOUR = 3_600_000;

/** Loaded afresh, because the module remembers the days that it has parsed. */
function daysIn(zone) {
  setTimeZone(zone);
  jest.resetModules();
  return jest.requireActual("../days");
}

afterAll(resetTimeZone);

describe.each([
  ["UTC", 0, "2026-03-24"],
  ["America/Los_Angeles", 420, "2026-03-23"],
  ["Europe/Berlin", -60, "2026-03-24"],
  ["America/Santiago", 180, "2026-03-23"],
  ["Australia/Lord_Howe", -660, "2026-03-24"],
  ["Pacific/Kiritimati", -840, "2026-03-24"],
  ["Pacific/Pago_Pago", 660, "2026-03-23"],
])("in %s", (zone, offset, localDay) => {
  let days;
  beforeAll(() => (days = daysIn(zone)));

  it("a day is the local one", () => {
    const instant = new Date("2026-03-24T01:00:00Z");
    expect(instant.getTimezoneOffset()).toBe(offset);
    expect(days.dayOf(instant)).toBe(localDay);
  });

  it("every day of a year is one after the last, through clock changes", () => {
    for (let count = 0; count <= 366; count += 1) {
      const utc = new Date(Date.UTC(2026, 0, 1 + count));
      const day = utc.toISOString().slice(0, 10);
      expect([
        days.shiftDay("2026-01-01", count),
        days.daysBetween("2026-01-01", day),
        days.formatDay(day, "yyyy-MM-dd"),
        days.weekdayOf(day),
        days.isDay(day),
      ]).toEqual([day, count, day, (utc.getUTCDay() + 6) % 7, true]);
    }
  });

  it("months have their real ends", () => {
    expect(days.monthRange("2028-02")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
    expect(days.shiftMonth("2027-01", -1)).toBe("2026-12");
    expect(["2027-02-29", "2027-1-1", "2027-13-01"].filter(days.isDay)).toEqual([]);
  });
});

it.each([
  ["Europe/Berlin", "2026-03-29T00:00:00+01:00", 23],
  ["Europe/Berlin", "2026-10-25T00:00:00+02:00", 25],
  // Midnight itself is skipped here.
  ["America/Santiago", "2026-09-05T22:00:00-04:00", 2],
])("in %s the next day is, from %s, %i hours away", (zone, instant, hours) => {
  expect(daysIn(zone).millisecondsToMidnight(new Date(instant))).toBe(hours * HOUR);
});
