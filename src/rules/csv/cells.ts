import { FIELD, type FieldRule, problemWith } from "../model/fields";
import { type DecimalMark, type Reading, readNumber } from "../text/numbers";
import { withoutGuard } from "./guard";
import { keywordKey } from "./header";
import { isHuge } from "./parse";
import type { Fault } from "./plan";
import type { TableRow } from "./table";

/** Reads one row's cells, and keeps the first fault. A blank cell gives `undefined`. */
export class CellReader<Column extends string> {
  fault?: Fault;

  constructor(
    private readonly row: TableRow<Column>,
    private readonly decimalMark: DecimalMark | undefined
  ) {
    if (row.flaw) this.fault = { cause: row.flaw };
  }

  hasColumn(column: Column): boolean {
    return this.row.header.positions.has(column);
  }

  reject(column: Column, cause: string): undefined {
    this.fault ??= { column, cause };
    return undefined;
  }

  /** The cell on one line, whether or not it is valid. */
  text(column: Column): string | undefined {
    const text = this.row.cells[column];
    return !text || isHuge(text) ? text : withoutGuard(text.replace(/[^\S\u3000]+/g, " "));
  }

  name(column: Column): string {
    return this.oneLine(column, FIELD.name) ?? this.reject(column, "is required") ?? "";
  }

  oneLine(column: Column, rule: FieldRule): string | undefined {
    return this.checked(column, rule, this.text(column));
  }

  paragraphs(column: Column, rule: FieldRule): string | undefined {
    return this.checked(column, rule, this.row.cells[column]?.replace(/\r\r?\n|\r/g, "\n"));
  }

  value<T>(column: Column, read: (text: string, decimalMark?: DecimalMark) => Reading<T>) {
    const text = this.text(column);
    if (text === undefined) return undefined;
    const reading = read(text, this.decimalMark);
    return "problem" in reading ? this.reject(column, reading.problem) : reading.value;
  }

  number(column: Column, rule: FieldRule, read = readNumber): number | undefined {
    return this.checked(column, rule, this.value(column, read));
  }

  keyword<Word extends string>(column: Column, words: readonly Word[]): Word | undefined {
    return this.value(column, (text) => {
      const value =
        words.find((word) => word === text) ??
        words.find((word) => keywordKey(word) === keywordKey(text));
      return value ? { value } : { problem: `must be ${words.join(" or ")}` };
    });
  }

  checked<T>(column: Column, rule: FieldRule, value: T | undefined): T | undefined {
    const problem = value === undefined ? undefined : problemWith(rule, value);
    return problem ? this.reject(column, problem) : value;
  }
}
