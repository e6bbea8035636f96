import { useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { keyProps } from "./browserInput";
import { Glide } from "./Glide";
import { useHeld } from "./heldRow";
import { type Metrics, NARROW_WIDTH, ROW_GAP } from "./layout";
import type { RowKind } from "./rowKind";
import { type Place, Slot } from "./Slot";
import { SwipeArea } from "./SwipeArea";
import type { Board } from "./swipes";
import type { Paging } from "./usePaging";
import { useSectionGesture } from "./useSectionGesture";

const PEEK = 12;
const NOWHERE: Place[] = [];

interface Props {
  kind: RowKind;
  ids: readonly string[];
  perPage: number;
  width: number;
  metrics: Metrics;
  paging: Paging;
}

/** Rows on pages that turn sideways. Only the page in view and its neighbours are mounted. */
export function Pages({ kind, ids, perPage, width, metrics, paging }: Props) {
  const { page, count, showPage, isNew } = paging;
  const rowWidth = width - 2 * SPACE.md - (count > 1 ? PEEK : 0);
  const stride = rowWidth + ROW_GAP;
  const pitch = metrics.rowHeight + ROW_GAP;

  const inView = useMemo(
    (): Board => ({
      ids: ids.slice(page * perPage, (page + 1) * perPage),
      pitch,
      left: SPACE.md,
      right: SPACE.md + rowWidth,
      page,
      pageCount: count,
    }),
    [ids, page, perPage, pitch, rowWidth, count]
  );
  const { gesture, pull, pageOffset } = useSectionGesture(kind, inView, showPage);

  // A row that is on its way here mounts unseen while the finger is down, so it lands at once.
  const comingId = useHeld(kind.fedBy, ({ id }) => id);
  const places = useMemo(() => {
    function placeOf(itemId: string, index: number): Place {
      const itsPage = Math.floor(index / perPage);
      return {
        itemId,
        active: itsPage === page,
        left: SPACE.md + itsPage * stride,
        top: (index % perPage) * pitch,
        width: rowWidth,
      };
    }
    const first = Math.max(0, page - 1) * perPage;
    const near = ids.slice(first, (page + 2) * perPage).map((id, at) => placeOf(id, first + at));
    return comingId && !ids.includes(comingId) ? [...near, placeOf(comingId, ids.length)] : near;
  }, [ids, comingId, page, perPage, pitch, stride, rowWidth]);

  // The rows in view never wait for those beside them, which only get out of the way.
  const before = useDeferredValue(places, NOWHERE);
  const shown = places.flatMap((now) => {
    if (now.active) return now;
    const then = before.find(({ itemId }) => itemId === now.itemId);
    return then ? { ...then, left: now.left } : [];
  });

  return (
    <SwipeArea gesture={gesture} pageOffset={pageOffset} idle={ids.length === 0}>
      {/* React holds the page's place: Reanimated can forget one while the app is paused. */}
      <Glide
        style={[
          styles.track,
          { width: count * stride + width, transform: [{ translateX: -page * stride }] },
        ]}
        {...keyProps({ ArrowLeft: () => showPage(page - 1), ArrowRight: () => showPage(page + 1) })}
      >
        {shown.map((place) => (
          <Slot
            key={place.itemId}
            {...place}
            kind={kind}
            narrow={metrics.stacked || width < NARROW_WIDTH}
            metrics={metrics}
            landing={isNew(place.itemId)}
            pull={pull}
          />
        ))}
      </Glide>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 } });
