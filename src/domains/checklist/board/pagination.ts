import { HEADING_HEIGHT, pitchOf, type Placement, rowsIn } from "./layout";

/** A section's rows. */
export interface Rows {
  ids: readonly string[];
  /** The heading that each row comes under. */
  groups?: readonly string[];
}

export interface Pagination {
  /** Each row's distance from the top of its page. */
  tops: readonly number[];
  /** The index of each page's first row. */
  starts: readonly number[];
  /** By the index of the row under it. */
  headings: ReadonlyMap<number, string>;
}

type Room = Pick<Placement, "height" | "metrics" | "expanded">;

/** How many rows a section must hold before it gives any of that room to headings. */
const ROWS_FOR_HEADINGS = { shared: 5, expanded: 2 };

function fill({ ids, groups }: Rows, { height, metrics }: Room): Pagination {
  const pitch = pitchOf(metrics);
  const tops: number[] = [];
  const starts = [0];
  const headings = new Map<number, string>();
  let top = 0;
  for (let at = 0; at < ids.length; at += 1) {
    const group = groups?.[at];
    const opensGroup = group !== groups?.[at - 1];
    if (at > 0 && top + (opensGroup ? HEADING_HEIGHT : 0) + pitch > height) {
      starts.push(at);
      top = 0;
    }
    if (group !== undefined && (opensGroup || top === 0)) {
      headings.set(at, group);
      top += HEADING_HEIGHT;
    }
    tops.push(top);
    top += pitch;
  }
  return { tops, starts, headings };
}

/** Lays whole rows out on pages. A heading is repeated on each page that its group runs on to. */
export function paginate({ ids, groups }: Rows, room: Room): Pagination {
  const rows = rowsIn(room.height, room.metrics);
  const roomy = rows >= ROWS_FOR_HEADINGS[room.expanded ? "expanded" : "shared"];
  if (roomy && groups?.some((group) => group !== groups[0])) {
    const headed = fill({ ids, groups }, room);
    // Headings are not worth a second page to a list that one page holds.
    if (headed.starts.length === 1 || ids.length > rows) return headed;
  }
  return fill({ ids }, room);
}
