import { visitEach } from "../progress";
import { type DecimalMark, readNumber } from "../text/numbers";
import type { Work } from "../work";
import { figureIn } from "./decimalMark";
import { keywordKey } from "./header";
import type { Layout } from "./layouts";
import type { TableRow } from "./table";

// Rows that a person adds to a table without meaning them as data.

/** The cells that are not in a column of numbers. */
const labelsOf = <Column extends string>({ cells }: TableRow<Column>, layout: Layout<Column>) =>
  (Object.keys(cells) as Column[])
    .filter((column) => !layout.numeric.includes(column))
    .map((column) => cells[column])
    .join();

/** As in ",,,days,,packs". */
function isUnitsRow<Column extends string>(row: TableRow<Column>, layout: Layout<Column>) {
  const all = Object.values(row.cells).join("");
  return !row.flaw && all !== "" && !/\d/.test(all) && labelsOf(row, layout) === "";
}

/** Total is also a shop and a yoghurt, so the row must add up the rows above it as well. */
function* endsWithTotals<Column extends string>(
  rows: readonly TableRow<Column>[],
  layout: Layout<Column>,
  decimalMark: DecimalMark | undefined
): Work<boolean> {
  const last = rows.at(-1);
  if (!last || rows.length < 2) return false;
  if (!/^((grand)?totals?|sum)$/.test(keywordKey(labelsOf(last, layout)))) return false;

  for (const column of layout.numeric.filter((numbers) => last.cells[numbers])) {
    const valueIn = ({ cells }: TableRow<Column>) => {
      const reading = readNumber(figureIn(cells[column]), decimalMark);
      return "value" in reading ? reading.value : 0;
    };
    let sum = 0;
    yield* visitEach(rows.slice(0, -1), (row) => (sum += valueIn(row)));
    // A spreadsheet saves a sum as it shows it, which may be rounded to cents.
    if (Math.abs(sum - valueIn(last)) <= 0.005) return true;
  }
  return false;
}

/** The rows that are data, and a remark on each kind of row that is not. */
export function* withoutAsides<Column extends string>(
  all: readonly TableRow<Column>[],
  layout: Layout<Column>,
  decimalMark: DecimalMark | undefined
): Work<{ rows: TableRow<Column>[]; remarks: string[] }> {
  const rows: TableRow<Column>[] = [];
  const remarks = new Set<string>();
  yield* visitEach(all, (row, at) => {
    if (at === 0 && isUnitsRow(row, layout)) remarks.add(`Takes line ${row.line} for units.`);
    else if (/^sub[ -]?totals?:?$/i.test(labelsOf(row, layout)))
      remarks.add("Passes over subtotals.");
    else rows.push(row);
  });
  if (yield* endsWithTotals(rows, layout, decimalMark)) {
    remarks.add(`Takes line ${rows.pop()?.line} for totals.`);
  }
  return { rows, remarks: [...remarks] };
}
