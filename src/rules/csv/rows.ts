import { type DecimalMark, decimalMarkShownBy, readNumber } from "../text/numbers";
import { stretch, visitEach } from "../progress";
import type { Work } from "../work";
import { CellReader } from "./cells";
import { keywordKey, type Layout } from "./header";
import type { Skipped } from "./plan";
import { readTable, type TableRow } from "./table";

export interface Entry {
  line: number;
  /** Two rows with one key describe the same thing. */
  key: string;
}

/** None when the file's numbers show neither mark, or both. */
function* decimalMarkOf<Column extends string>(
  rows: readonly TableRow<Column>[],
  numeric: readonly Column[],
  delimiter: string
): Work<DecimalMark | undefined> {
  const shown = new Set<DecimalMark>();
  yield* visitEach(rows, ({ cells, flaw }) => {
    for (const column of flaw ? [] : numeric) {
      const text = cells[column] ?? "";
      const barePoint = delimiter === "," && /^\d+\.\d+$/.test(text);
      const mark = barePoint ? "." : decimalMarkShownBy(text);
      if (mark) shown.add(mark);
    }
  });
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** Total is also a shop and a yoghurt, so the row must add up the rows above it as well. */
function* endsWithTotals<Column extends string>(
  rows: readonly TableRow<Column>[],
  numeric: readonly Column[],
  decimalMark: DecimalMark | undefined
): Work<boolean> {
  const last: TableRow<Column>["cells"] = rows.at(-1)?.cells ?? {};
  const summed = numeric.filter((column) => last[column]);
  const labels = Object.keys(last).length - summed.length;
  const label = keywordKey(last.name ?? "");
  if (rows.length < 2 || labels > 1 || !/^((grand)?totals?|sum)$/.test(label)) return false;

  for (const column of summed) {
    const valueIn = (cells: typeof last) => {
      const reading = readNumber(cells[column] ?? "", decimalMark);
      return "value" in reading ? reading.value : 0;
    };
    let sum = 0;
    yield* visitEach(rows.slice(0, -1), ({ cells }) => (sum += valueIn(cells)));
    // A spreadsheet saves a sum as it shows it, which may be rounded to cents.
    if (Math.abs(sum - valueIn(last)) <= 0.005) return true;
  }
  return false;
}

/** Reads each row with `read`. A row with a fault, or that repeats an earlier one, is skipped. */
export function* readEntries<Column extends string, Fields extends Pick<Entry, "key">>(
  bytes: Uint8Array,
  layout: Layout<Column>,
  read: (cells: CellReader<Column>) => Fields
): Work<{ entries: (Fields & Entry)[]; skipped: Skipped[] }> {
  const { rows, delimiter } = yield* stretch(0, 0.4, readTable(bytes, layout));
  const decimalMark = yield* stretch(0.4, 0.5, decimalMarkOf(rows, layout.numeric, delimiter));
  if (yield* stretch(0.5, 0.5, endsWithTotals(rows, layout.numeric, decimalMark))) rows.pop();

  const byKey = new Map<string, Fields & Entry>();
  const skipped: Skipped[] = [];
  const readAll = visitEach(rows, (row) => {
    const cells = new CellReader(row, decimalMark);
    const fields = read(cells);
    const earlier = byKey.get(fields.key);
    if (earlier) cells.reject("name", `is already on line ${earlier.line}`);
    if (cells.fault) skipped.push(cells.fault);
    else byKey.set(fields.key, { ...fields, line: row.line });
  });
  yield* stretch(0.5, 1, readAll);
  return { entries: [...byKey.values()], skipped };
}
