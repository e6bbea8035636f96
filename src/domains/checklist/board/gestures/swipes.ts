/** How far a finger moves before it is a swipe and not a tap. */
export const SLOP = 8;
const FLICK_TRAVEL = 16;
const PAGE_TRAVEL = 48;
const FLING_SPEED = 300;

export type FlickDirection = -1 | 0 | 1;

interface PlacedRow {
  id: string;
  top: number;
}

/** What a section has in view, as its gesture needs to know it. */
export interface Board {
  /** The rows of the page. */
  rows: readonly PlacedRow[];
  /** A row that lies over this place from the moment it is flicked until it joins them. */
  arrival?: PlacedRow;
  /** From one row to the next. */
  pitch: number;
  /** Where the rows start and end, across. */
  left: number;
  right: number;
  page: number;
  pageCount: number;
}

/** 1 or -1 when a release has gone far enough, or fast enough in the same direction. */
function stepOf(travel: number, speed: number, enough: number): FlickDirection {
  "worklet";
  const direction = travel > 0 ? 1 : -1;
  const fast = travel !== 0 && speed * direction >= FLING_SPEED;
  return Math.abs(travel) >= enough || fast ? direction : 0;
}

/** Down is 1. One gesture is one step, however long or fast. */
export function flickStep(travel: number, speed: number, canGoUp: boolean): FlickDirection {
  "worklet";
  return travel < 0 && !canGoUp ? 0 : stepOf(travel, speed, FLICK_TRAVEL);
}

export function hasPageToward({ page, pageCount }: Board, travel: number): boolean {
  "worklet";
  return travel > 0 ? page > 0 : page < pageCount - 1;
}

/** The page that a sideways release turns to. */
export function pageAfter(board: Board, travel: number, speed: number): number {
  "worklet";
  return board.page - (hasPageToward(board, travel) ? stepOf(travel, speed, PAGE_TRAVEL) : 0);
}

/** The gap under a row counts as part of it. */
export function rowAt(board: Board, x: number, y: number, flickedId?: string) {
  "worklet";
  const { rows, arrival, pitch, left, right } = board;
  if (x < left || x > right) return undefined;
  const touchable = arrival && arrival.id === flickedId ? [arrival, ...rows] : rows;
  return touchable.find(({ top }) => y >= top && y < top + pitch);
}
