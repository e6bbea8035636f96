import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { SPACE } from "@/theme";
import { keyProps } from "./browserInput";
import { Glide } from "./Glide";
import { NARROW_WIDTH, type Placement, ROW_GAP } from "./layout";
import type { RowKind } from "./rowKind";
import { Slot } from "./Slot";
import { SwipeArea } from "./SwipeArea";
import type { Board } from "./swipes";
import { useArrival } from "./useArrival";
import type { Paging } from "./usePaging";
import { useSectionGesture } from "./useSectionGesture";

const PEEK = 12;
/** How far above its place a row first shows, in rows. */
const DROP = 0.3;
const NONE: readonly string[] = [];

interface Props extends Placement {
  kind: RowKind;
  ids: readonly string[];
  paging: Paging;
}

/** Rows on pages that turn sideways. Only the page in view and its neighbours are mounted. */
export function Pages(props: Props) {
  const { kind, ids, rows, width, metrics, paging, nextRows = rows, growth = 0 } = props;
  const { page, count, showPage } = paging;
  const rowWidth = width - 2 * SPACE.md - (count > 1 ? PEEK : 0);
  const stride = rowWidth + ROW_GAP;
  const pitch = metrics.rowHeight + ROW_GAP;
  const arrival = useArrival(kind, ids);
  const landingRow = (arrival?.index ?? 0) % nextRows;
  const drop = useReducedMotion() ? 0 : DROP;

  const inView = useMemo(
    (): Board => ({
      ids: ids.slice(page * rows, (page + 1) * rows),
      arrival: arrival && { id: arrival.itemId, row: landingRow - growth },
      pitch,
      left: SPACE.md,
      right: SPACE.md + rowWidth,
      page,
      pageCount: count,
    }),
    [ids, arrival, landingRow, growth, page, rows, pitch, rowWidth, count]
  );
  const { gesture, pull, pageOffset } = useSectionGesture(kind, inView, showPage);

  const first = Math.max(0, page - 1) * rows;
  const near = useMemo(() => ids.slice(first, (page + 2) * rows), [ids, first, page, rows]);
  // The rows in view never wait for those beside them to mount.
  const mounted = useDeferredValue<readonly string[]>(near, NONE);

  const slot = (itemId: string, itsPage: number, row: number, raise?: number) => (
    <Slot
      key={itemId}
      kind={kind}
      itemId={itemId}
      left={SPACE.md + itsPage * stride}
      top={row * pitch}
      raise={raise}
      width={rowWidth}
      narrow={metrics.stacked || width < NARROW_WIDTH}
      metrics={metrics}
      active={itsPage === page}
      pull={pull}
    />
  );
  const slots = near.flatMap((itemId, at) => {
    const itsPage = Math.floor((first + at) / rows);
    return itsPage === page || mounted.includes(itemId) ? slot(itemId, itsPage, at % rows) : [];
  });
  if (arrival) slots.push(slot(arrival.itemId, page, landingRow - drop, growth * pitch));

  return (
    <SwipeArea gesture={gesture} pageOffset={pageOffset} idle={ids.length === 0 && !arrival}>
      {/* React holds the page's place: Reanimated can forget one while the app is paused. */}
      <Glide
        style={[
          styles.track,
          { width: count * stride + width, transform: [{ translateX: -page * stride }] },
        ]}
        {...keyProps({ ArrowLeft: () => showPage(page - 1), ArrowRight: () => showPage(page + 1) })}
      >
        {slots}
      </Glide>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 } });
