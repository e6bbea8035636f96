import { stretch, visitEach } from "../progress";
import { type DecimalMark, decimalMarkShownBy, readNumber } from "../text/numbers";
import type { Work } from "../work";
import { CellReader } from "./cells";
import { keywordKey } from "./header";
import type { Layout } from "./layouts";
import type { FileContents, NamedLine, Skipped } from "./plan";
import { excerpt, readTable, type TableRow } from "./table";

/** The figure in a cell, without a currency or a unit around it. */
const figureIn = (text = "") => /[(-]?[.,]?\d(?:.{0,60}\d)?[)-]?/.exec(text)?.[0] ?? text;

/** None when the file's numbers show neither mark, or both. */
function* decimalMarkOf<Column extends string>(
  rows: readonly TableRow<Column>[],
  { numeric }: Layout<Column>,
  delimiter: string
): Work<DecimalMark | undefined> {
  const shown = new Set<DecimalMark>();
  yield* visitEach(rows, ({ cells, flaw }) => {
    for (const column of flaw ? [] : numeric) {
      // The point of "Rs.20" shows nothing.
      const text = figureIn(cells[column]?.replace(/[a-z]\./i, ""));
      const barePoint = delimiter === "," && /^\d+\.\d+$/.test(cells[column] ?? "");
      const mark = barePoint ? "." : decimalMarkShownBy(text);
      if (mark) shown.add(mark);
    }
  });
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** The cells that are not in a column of numbers. */
const labelsOf = <Column extends string>({ cells }: TableRow<Column>, layout: Layout<Column>) =>
  (Object.keys(cells) as Column[]).flatMap((column) =>
    layout.numeric.includes(column) ? [] : [cells[column] ?? ""]
  );

/** As in ",,,days,,packs". */
function isUnitsRow<Column extends string>(row: TableRow<Column>, layout: Layout<Column>) {
  const all = Object.values(row.cells).join("");
  return !row.flaw && all !== "" && !/\d/.test(all) && labelsOf(row, layout).length === 0;
}

/** Total is also a shop and a yoghurt, so the row must add up the rows above it as well. */
function* endsWithTotals<Column extends string>(
  rows: readonly TableRow<Column>[],
  layout: Layout<Column>,
  decimalMark: DecimalMark | undefined
): Work<boolean> {
  const last = rows.at(-1);
  if (!last || rows.length < 2) return false;
  if (!/^((grand)?totals?|sum)$/.test(keywordKey(labelsOf(last, layout).join()))) return false;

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

/** What is read from a row. Two rows with one `key` describe the same thing. */
type Fields = { name: string; key?: string };

/** Reads each row with `read`. A row with a fault, or that repeats an earlier one, is skipped. */
export function* readEntries<Column extends string, Read extends Fields>(
  bytes: Uint8Array,
  layout: Layout<Column>,
  read: (cells: CellReader<Column>) => Read
): Work<FileContents<Read & NamedLine>> {
  const { rows, delimiter, remarks } = yield* stretch(0, 0.4, readTable(bytes, layout));
  const decimalMark = yield* stretch(0.4, 0.5, decimalMarkOf(rows, layout, delimiter));
  if (rows[0] && isUnitsRow(rows[0], layout)) {
    remarks.push(`Takes line ${rows.shift()?.line} for a row of units.`);
  }
  if (yield* stretch(0.5, 0.5, endsWithTotals(rows, layout, decimalMark))) {
    remarks.push(`Takes line ${rows.pop()?.line} for a row of totals.`);
  }

  const entries: (Read & NamedLine)[] = [];
  const skipped: Skipped[] = [];
  const warnings: string[] = [];
  const firstLines = new Map<string | undefined, number>();
  const readAll = visitEach(rows, (row) => {
    const { line, overrun } = row;
    const cells = new CellReader(row, decimalMark);
    const fields = read(cells);
    const name = excerpt(cells.text(layout.subject) ?? "");
    const earlier = firstLines.get(fields.key);
    if (earlier) cells.reject(layout.subject, `is already on line ${earlier}`);
    if (overrun) warnings.push(`${name ? `${name}'s` : "A"} ${overrun}. Check its quotes.`);
    if (cells.fault) return void skipped.push({ line, name, ...cells.fault });
    if (fields.key !== undefined) firstLines.set(fields.key, line);
    entries.push({ ...fields, line });
  });
  yield* stretch(0.5, 1, readAll);
  return { entries, skipped, remarks, warnings };
}
