const quotedIfNeeded = (cell: string) =>
  /[",;\t\r\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;

export const csvLine = (cells: readonly string[]): string =>
  `${cells.map(quotedIfNeeded).join(",")}\r\n`;
