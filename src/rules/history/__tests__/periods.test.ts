import { periodBefore, periodName } from "../periods";

it.each([
  ["2026-12-01", "2026-12-31", "December 2026", "November 2026"],
  ["2027-01-01", "2027-01-07", "1 – 7 Jan 2027", "1 – 7 Dec 2026"],
  ["2026-03-01", "2026-03-10", "1 – 10 Mar 2026", "1 – 10 Feb 2026"],
  ["2026-03-01", "2026-03-30", "1 – 30 Mar 2026", "February 2026"],
  ["2026-02-01", "2026-02-28", "February 2026", "January 2026"],
  ["2024-02-01", "2024-02-28", "1 – 28 Feb 2024", "1 – 28 Jan 2024"],
  ["2026-01-15", "2026-03-10", "15 Jan – 10 Mar 2026", "21 Nov 2025 – 14 Jan 2026"],
  ["2026-12-09", "2027-01-07", "9 Dec 2026 – 7 Jan 2027", "9 Nov – 8 Dec 2026"],
  ["2026-01-01", "2026-05-20", "1 Jan – 20 May 2026", "1 Jan – 20 May 2025"],
  ["2026-01-01", "2026-12-31", "1 Jan – 31 Dec 2026", "1 Jan – 31 Dec 2025"],
  ["2026-06-05", "2026-06-05", "5 Jun 2026", "4 Jun 2026"],
])("calls %s to %s “%s”, and compares it with %s", (from, to, name, before) => {
  expect(periodName({ from, to })).toBe(name);
  expect(periodName(periodBefore({ from, to }))).toBe(before);
});
