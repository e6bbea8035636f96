export type SectionName = "low" | "check";

export interface Metrics {
  /** Text is too large for a row's parts to sit side by side. */
  stacked: boolean;
  nameLines: number;
  rowHeight: number;
  headerHeight: number;
}

/** What Home decides for a section. */
export interface Placement {
  /** None folds the section into a bar. */
  rows: number;
  width: number;
  /** The room for its rows and their headings. */
  height: number;
  /** The same once a row of the other section has landed here, if one can. */
  nextHeight?: number;
  /** Whether there is room for a note under the rows. */
  noted: boolean;
  /** Whether the section takes the height that is left over. */
  fills: boolean;
  metrics: Metrics;
  roomForBoth: boolean;
  expanded: boolean;
  /** Gives the whole height to one section, or with no name shares it again. */
  onExpand: (name: SectionName | undefined) => void;
}

/** How many rows each section has, and whether the upper one has a note. The lower always has. */
export type Needs = Record<SectionName, number> & { lowNote?: boolean };

export const ROW_GAP = 6;
export const BAR_HEIGHT = 44;
/** Less than a note's target, which leans into the gaps around it. */
export const NOTE_HEIGHT = 36;
export const TOOLBAR_HEIGHT = 50;
export const HEADING_HEIGHT = 22;
/** The leading part of a row, where a tap ticks it. */
export const TICK_WIDTH = 56;
export const NARROW_WIDTH = 350;
/** An empty section shows a title, a hint and perhaps a button. */
const ROWS_FOR_EMPTY = 2;
/** With fewer rows than this, none is given up for a note. */
const FEW_ROWS = 3;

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

/** From one row to the next. */
export const pitchOf = ({ rowHeight }: Metrics): number => rowHeight + ROW_GAP;

export const rowsIn = (height: number, metrics: Metrics): number =>
  Math.floor(height / pitchOf(metrics));

export const isNarrow = ({ width, metrics }: Pick<Placement, "width" | "metrics">): boolean =>
  metrics.stacked || width < NARROW_WIDTH;

/** One section with one row, and the other's bar. */
export const leastHeight = (metrics: Metrics): number =>
  metrics.headerHeight + pitchOf(metrics) + BAR_HEIGHT;

export const holdsBoth = (height: number, metrics: Metrics): boolean =>
  rowsIn(height - 2 * metrics.headerHeight, metrics) >= 2;

/** A folded section keeps its bar when that is the only way back, or counts the rows sent to it. */
export const keepsOtherBar = (height: number, metrics: Metrics, only: SectionName): boolean =>
  only === "low" || !holdsBoth(height, metrics);

function lowRowsOf(total: number, { low, check }: Needs): number {
  const bothFit = check > 0 && low + check <= total;
  // Otherwise the check keeps the room that it had when empty, so that its first row moves nothing.
  const checkNeeds = Math.max(check, total > 3 && !bothFit ? ROWS_FOR_EMPTY : 1);
  const half = Math.floor(total / 2);
  const lowNeeds = low || (check === 0 ? Math.max(ROWS_FOR_EMPTY, total - half) : 1);
  // Each may have half, and whatever the other does not need.
  return Math.min(lowNeeds, Math.max(half, total - checkNeeds));
}

type Share = Record<SectionName, Pick<Placement, "height" | "noted">>;

const FOLDED = { height: 0, noted: false };

export function shareHeight(
  height: number,
  metrics: Metrics,
  needs: Needs,
  only: SectionName | undefined
): Share {
  const otherBar = only && keepsOtherBar(height, metrics, only) ? BAR_HEIGHT : 0;
  let room = height - metrics.headerHeight - (only ? otherBar : metrics.headerHeight);
  function takeNote(): boolean {
    const fits = rowsIn(room - NOTE_HEIGHT, metrics) >= Math.min(FEW_ROWS, rowsIn(room, metrics));
    if (fits) room -= NOTE_HEIGHT;
    return fits;
  }
  const checkNoted = !only && takeNote();
  const noted = only !== "check" && needs.lowNote === true && takeNote();
  if (only) {
    return {
      low: FOLDED,
      check: FOLDED,
      [only]: { height: Math.max(pitchOf(metrics), room), noted },
    };
  }
  // An empty Home's first steps are in the upper section, so there it gets the odd part of a row.
  const odd = needs.low + needs.check === 0 ? Math.floor(room % pitchOf(metrics)) : 0;
  const low = lowRowsOf(rowsIn(room, metrics), needs) * pitchOf(metrics) + odd;
  return { low: { height: low, noted }, check: { height: room - low, noted: checkNoted } };
}
