import { useDeferredValue, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useOwnedSwipes } from "@/components/useOwnedSwipes";
import { SPACE } from "@/theme";
import { keyProps, usePassFocusOn } from "./browserInput";
import { Glide } from "./Glide";
import { type Metrics, NARROW_WIDTH, ROW_GAP } from "./layout";
import type { RowKind } from "./rowKind";
import { Slot } from "./Slot";
import type { Board } from "./swipes";
import type { Paging } from "./usePaging";
import { useSectionGesture } from "./useSectionGesture";

const PEEK = 12;
const NOWHERE: never[] = [];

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
  const { page, count, showPage, newId } = paging;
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
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateX: pageOffset.get() }] }));

  const area = useRef<View>(null);
  useOwnedSwipes(area, "all");
  usePassFocusOn(area);

  const places = useMemo(() => {
    const first = Math.max(0, page - 1) * perPage;
    return ids.slice(first, (page + 2) * perPage).map((id, offset) => {
      const itsPage = Math.floor((first + offset) / perPage);
      const top = (offset % perPage) * pitch;
      return { id, active: itsPage === page, left: SPACE.md + itsPage * stride, top };
    });
  }, [ids, page, perPage, pitch, stride]);
  // The rows in view never wait for those beside them to mount or move.
  const beside = useDeferredValue<typeof places>(places, NOWHERE);

  return (
    <View
      ref={area}
      style={[styles.fill, ids.length === 0 && styles.idle]}
      {...keyProps({ ArrowLeft: () => showPage(page - 1), ArrowRight: () => showPage(page + 1) })}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, dragged]}>
            {/* React holds the page's place: Reanimated can forget one while the app is paused. */}
            <Glide
              style={[
                styles.fill,
                { width: count * stride + width, transform: [{ translateX: -page * stride }] },
              ]}
            >
              {places.map((now) => {
                const place = now.active ? now : beside.find(({ id }) => id === now.id);
                return (
                  place && (
                    <Slot
                      key={now.id}
                      kind={kind}
                      itemId={now.id}
                      left={now.left}
                      top={place.top}
                      width={rowWidth}
                      narrow={metrics.stacked || width < NARROW_WIDTH}
                      metrics={metrics}
                      active={now.active}
                      landing={now.id === newId}
                      pull={pull}
                    />
                  )
                );
              })}
            </Glide>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, idle: { pointerEvents: "none" } });
