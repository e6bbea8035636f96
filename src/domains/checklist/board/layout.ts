export type SectionName = "low" | "check";

export interface Metrics {
  /** Text is too large for a row's parts to sit side by side. */
  stacked: boolean;
  nameLines: number;
  rowHeight: number;
  headerHeight: number;
}

/** The check as it will be once one more row has landed. */
interface Landing {
  nextRows: number;
  /** How many rows higher it will start. */
  growth: number;
}

/** What Home decides for a section. */
export interface Placement extends Partial<Landing> {
  /** None folds the section into a bar. */
  rows: number;
  width: number;
  /** Whether the section takes the height that is left over. */
  fills: boolean;
  metrics: Metrics;
  roomForBoth: boolean;
  expanded: boolean;
  /** Gives the whole height to one section, or with no name shares it again. */
  onExpand: (name: SectionName | undefined) => void;
}

export const ROW_GAP = 6;
export const BAR_HEIGHT = 44;
export const NARROW_WIDTH = 350;
/** An empty section shows a title, a hint and perhaps a button. */
const ROWS_FOR_EMPTY = 2;

/** Rows have one known height, so that a section can hold a whole number of them. */
export function metricsFor(textScale: number, stacked: boolean, windowHeight: number): Metrics {
  const scale = Math.max(1, textScale);
  const nameLines = !stacked || windowHeight / scale >= 400 ? 2 : 1;
  const metaLines = stacked ? 2 : 1;
  return {
    stacked,
    nameLines,
    rowHeight: Math.ceil((20 * nameLines + 16 * metaLines) * scale) + (stacked ? 12 : 4),
    headerHeight: stacked ? 2 * BAR_HEIGHT : BAR_HEIGHT,
  };
}

const rowsIn = (height: number, { rowHeight }: Metrics) =>
  Math.floor(height / (rowHeight + ROW_GAP));

export const holdsBoth = (height: number, metrics: Metrics): boolean =>
  rowsIn(height - 2 * metrics.headerHeight, metrics) >= 2;

/** How many rows each section gets. A section with none is shown as a bar that opens it. */
export function shareRows(
  height: number,
  metrics: Metrics,
  counts: Record<SectionName, number>,
  only: SectionName | undefined
): Record<SectionName, number> {
  if (only) {
    const rows = Math.max(1, rowsIn(height - metrics.headerHeight - BAR_HEIGHT, metrics));
    return { low: 0, check: 0, [only]: rows };
  }
  const total = rowsIn(height - 2 * metrics.headerHeight, metrics);
  const bothFit = counts.check > 0 && counts.low + counts.check <= total;
  // Otherwise the check keeps the room that it had when empty, so that its first row moves nothing.
  const checkNeeds = Math.max(counts.check, total > 3 && !bothFit ? ROWS_FOR_EMPTY : 1);
  const half = Math.floor(total / 2);
  const lowNeeds = counts.low || (counts.check === 0 ? Math.max(ROWS_FOR_EMPTY, half) : 1);
  // Each may have half, and whatever the other does not need.
  const low = Math.min(lowNeeds, Math.max(half, total - checkNeeds));
  return { low, check: total - low };
}

/** A flicked row is painted where it will end up, and the check then grows or turns under it. */
export function landingOf(
  ...[height, metrics, counts, only]: Parameters<typeof shareRows>
): Landing {
  const now = shareRows(height, metrics, counts, only);
  const low = Math.max(0, counts.low - 1);
  const next = shareRows(height, metrics, { low, check: counts.check + 1 }, only);
  return { nextRows: next.check, growth: now.low - next.low };
}
