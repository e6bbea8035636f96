import { type FieldRule, problemWith } from "../model/fields";
import { type DecimalMark, type Reading, readNumber } from "../text/numbers";
import { keywordKey } from "./header";
import type { Skipped } from "./plan";
import type { TableRow } from "./table";

/** Reads one row's cells, and keeps the first fault. A blank cell gives `undefined`. */
export class CellReader<Column extends string> {
  fault?: Skipped;

  constructor(
    private readonly row: TableRow<Column>,
    private readonly decimalMark: DecimalMark | undefined
  ) {
    if (row.flaw) this.fault = { line: row.line, cause: row.flaw };
  }

  reject(column: Column | "name", cause: string): undefined {
    this.fault ??= { line: this.row.line, column, cause };
    return undefined;
  }

  name(rule: FieldRule): string {
    return this.oneLine("name", rule) ?? this.reject("name", "is required") ?? "";
  }

  oneLine(column: Column | "name", rule: FieldRule): string | undefined {
    const text = this.row.cells[column]?.replace(/[\r\n\t\u00a0]+/g, " ");
    return this.checked(column, rule, text);
  }

  paragraphs(column: Column, rule: FieldRule): string | undefined {
    return this.checked(column, rule, this.row.cells[column]?.replace(/\r\n?/g, "\n"));
  }

  number(
    column: Column,
    rule: FieldRule,
    read: (text: string, decimalMark?: DecimalMark) => Reading = readNumber
  ): number | undefined {
    const text = this.row.cells[column];
    if (text === undefined) return undefined;
    const reading = read(text, this.decimalMark);
    if ("problem" in reading) return this.reject(column, reading.problem);
    return this.checked(column, rule, reading.value);
  }

  keyword<Word extends string>(column: Column, words: readonly Word[]): Word | undefined {
    const text = this.row.cells[column];
    if (text === undefined) return undefined;
    const word =
      words.find((candidate) => candidate === text) ??
      words.find((candidate) => keywordKey(candidate) === keywordKey(text));
    return word ?? this.reject(column, `must be ${words.join(" or ")}`);
  }

  private checked<T>(column: Column | "name", rule: FieldRule, value: T | undefined) {
    const problem = value === undefined ? undefined : problemWith(rule, value);
    return problem ? this.reject(column, problem) : value;
  }
}
