const READ_AS_FORMULA = /^'*(?:[\t\r]|\s*[=+\-@])/;
const READ_AS_VALUE = /^'*(?:[$€£(.]?\d[\d.,:/%eE+-]*\)?|true|false)$/i;

// Apostrophes that a name already starts with are passed over, so that it comes back with them.
const needsGuard = (text: string) => READ_AS_FORMULA.test(text) || READ_AS_VALUE.test(text);

/** A leading apostrophe keeps a spreadsheet from taking a name for a formula, number or date. */
export const guarded = (name: string): string => (needsGuard(name) ? `'${name}` : name);

export const withoutGuard = (cell: string): string =>
  cell.startsWith("'") && needsGuard(cell) ? cell.slice(1).trim() : cell;
