/** Without it Excel reads the file in a legacy encoding. */
export const BYTE_ORDER_MARK = "\ufeff";

const quotedIfNeeded = (cell: string) =>
  /[",;\t\r\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;

export const csvLine = (cells: readonly string[]): string =>
  `${cells.map(quotedIfNeeded).join(",")}\r\n`;
