import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Glide } from "@/components/motion/Glide";
import { useReducedMotion } from "@/components/motion/reducedMotion";
import { SPACE } from "@/theme";
import { keyProps } from "./gestures/browserInput";
import { SwipeArea } from "./gestures/SwipeArea";
import type { Board } from "./gestures/swipes";
import { useSectionGesture } from "./gestures/useSectionGesture";
import { GroupHeading } from "./GroupHeading";
import { isNarrow, pitchOf, type Placement, ROW_GAP } from "./layout";
import type { Pagination, Rows } from "./pagination";
import type { RowKind } from "./rowKind";
import { Slot } from "./Slot";
import { useArrival } from "./useArrival";
import type { Paging } from "./usePaging";

const PEEK = 12;
/** How far above its place a row first shows, in rows. */
const DROP = 0.3;
const NONE: readonly string[] = [];

interface Props extends Placement, Rows {
  kind: RowKind;
  pagination: Pagination;
  paging: Paging;
}

/** Rows on pages that turn sideways. Only the page in view and its neighbours are mounted. */
export function Pages(props: Props) {
  const { kind, ids, width, height, nextHeight = height, metrics } = props;
  const { tops, starts, headings } = props.pagination;
  const { page, count, showPage } = props.paging;
  const rowWidth = width - 2 * SPACE.md - (count > 1 ? PEEK : 0);
  const stride = rowWidth + ROW_GAP;
  const pitch = pitchOf(metrics);
  const arrival = useArrival(kind, props);
  const growth = nextHeight - height;
  const drop = useReducedMotion() ? 0 : DROP * pitch;

  const startOf = (itsPage: number) => starts[Math.max(0, itsPage)] ?? ids.length;
  const [from, to] = [startOf(page), startOf(page + 1)];
  const inView = useMemo(
    (): Board => ({
      rows: ids.slice(from, to).map((id, at) => ({ id, top: tops[from + at] ?? 0 })),
      arrival: arrival && { id: arrival.itemId, top: arrival.top - growth },
      pitch,
      left: SPACE.md,
      right: SPACE.md + rowWidth,
      page,
      pageCount: count,
    }),
    [ids, tops, from, to, arrival, growth, page, pitch, rowWidth, count]
  );
  const { gesture, pull, pageDrag } = useSectionGesture(kind, inView, showPage);

  const [first, end] = [startOf(page - 1), startOf(page + 2)];
  const near = useMemo(() => ids.slice(first, end), [ids, first, end]);
  // The rows in view never wait for those beside them to mount.
  const mounted = useDeferredValue<readonly string[]>(near, NONE);

  const placeAt = (itsPage: number, top: number) => ({
    left: SPACE.md + itsPage * stride,
    top,
    width: rowWidth,
    active: itsPage === page,
  });
  const row = { kind, narrow: isNarrow(props), metrics, pull };
  const slots = near.flatMap((itemId, at) => {
    const index = first + at;
    const place = placeAt(page + Number(index >= to) - Number(index < from), tops[index] ?? 0);
    if (!place.active && !mounted.includes(itemId)) return [];
    const slot = <Slot key={itemId} itemId={itemId} {...row} {...place} />;
    const heading = headings.get(index);
    if (heading === undefined || !place.active) return slot;
    return [<GroupHeading key={`above ${itemId}`} text={heading} {...place} />, slot];
  });
  if (arrival) {
    const { itemId, top } = arrival;
    slots.push(
      <Slot key={itemId} itemId={itemId} raise={growth} {...row} {...placeAt(page, top - drop)} />
    );
  }

  return (
    <SwipeArea gesture={gesture} pageDrag={pageDrag} idle={ids.length === 0 && !arrival}>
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
