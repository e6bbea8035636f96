import { stretch, visitEach } from "../progress";
import type { Work } from "../work";
import { withoutAsides } from "./asides";
import { CellReader } from "./cells";
import { decimalMarkOf } from "./decimalMark";
import type { Layout } from "./layouts";
import type { FileContents, NamedLine, Skipped } from "./plan";
import { excerpt, readTable } from "./table";

/** What is read from a row. Two rows with one `key` describe the same thing. */
type Fields = { name: string; key?: string };

/** Reads each row with `read`. A row with a fault, or that repeats an earlier one, is skipped. */
export function* readEntries<Column extends string, Read extends Fields>(
  bytes: Uint8Array,
  layout: Layout<Column>,
  read: (cells: CellReader<Column>) => Read
): Work<FileContents<Read & NamedLine>> {
  const table = yield* stretch(0, 0.4, readTable(bytes, layout));
  const decimalMark = yield* stretch(0.4, 0.45, decimalMarkOf(table, layout));
  const { rows, remarks } = yield* stretch(
    0.45,
    0.5,
    withoutAsides(table.rows, layout, decimalMark)
  );
  // "FRIDGE" over a part of a pantry sheet looks just like an item of which nothing more is said.
  const loneRowsStandOut = 2 * rows.filter((row) => row.lone).length < rows.length;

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
    if (row.lone && loneRowsStandOut) {
      warnings.push(
        `Line ${line} holds only "${name}". If that is a heading or a note, remove it.`
      );
    }
    entries.push({ ...fields, line });
  });
  yield* stretch(0.5, 1, readAll);
  return { entries, skipped, remarks: [...table.remarks, ...remarks], warnings };
}
