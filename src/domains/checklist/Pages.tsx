import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useOwnedSwipes } from "@/components/useOwnedSwipes";
import { MOTION, SPACE } from "@/theme";
import { keyProps, usePassFocusOn } from "./browserInput";
import { type Metrics, ROW_GAP } from "./layout";
import { Slot } from "./Slot";
import { type AxisHandlers, stepOf, useAxisPan } from "./useAxisPan";
import type { Paging } from "./usePaging";

const PAGE_TRAVEL = 48;
const PEEK = 12;
const NARROW = 350;

export interface RowProps {
  active: boolean;
  narrow: boolean;
  metrics: Metrics;
}

interface Props {
  ids: readonly string[];
  perPage: number;
  width: number;
  metrics: Metrics;
  paging: Paging;
  renderRow: (index: number, props: RowProps) => ReactNode;
}

/** Rows on pages that turn sideways. Only the page in view and its neighbours are mounted. */
export function Pages({ ids, perPage, width, metrics, paging, renderRow }: Props) {
  const { page, count, turn, showRow, newId } = paging;
  const rowWidth = width - 2 * SPACE.md - (count > 1 ? PEEK : 0);
  const stride = rowWidth + ROW_GAP;
  const pitch = metrics.rowHeight + ROW_GAP;
  const narrow = metrics.stacked || width < NARROW;

  const shift = useSharedValue(-page * stride);
  // The gesture reads these as shared values so that it never changes, and rows never re-render.
  const geometry = useSharedValue({ page, count, stride, perPage });
  useEffect(() => {
    geometry.set({ page, count, stride, perPage });
    shift.set(withTiming(-page * stride, { duration: MOTION.quick }));
  }, [page, count, stride, perPage, geometry, shift]);

  const handlers = useMemo(
    (): AxisHandlers => ({
      onMove: (travel) => {
        "worklet";
        const now = geometry.get();
        const atEnd = now.page === (travel > 0 ? 0 : now.count - 1);
        shift.set(-now.page * now.stride + (atEnd ? travel / 5 : travel));
      },
      onRelease: (travel, speed) => {
        "worklet";
        const now = geometry.get();
        const to = Math.min(
          now.count - 1,
          Math.max(0, now.page - stepOf(travel, speed, PAGE_TRAVEL))
        );
        shift.set(withTiming(-to * now.stride, { duration: MOTION.quick }));
        if (to !== now.page) scheduleOnRN(showRow, to * now.perPage);
      },
    }),
    [geometry, shift, showRow]
  );
  const pagePan = useAxisPan("x", handlers);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  const area = useRef<View>(null);
  useOwnedSwipes(area, "all");
  usePassFocusOn(area);

  const first = Math.max(0, page - 1) * perPage;
  return (
    <View
      ref={area}
      style={styles.fill}
      {...keyProps({ ArrowLeft: () => turn(-1), ArrowRight: () => turn(1) })}
    >
      <GestureDetector gesture={pagePan}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, { width: count * stride + width }, sliding]}>
            {ids.slice(first, (page + 2) * perPage).map((id, offset) => {
              const index = first + offset;
              const itsPage = Math.floor(index / perPage);
              const active = itsPage === page;
              return (
                <Slot
                  key={id}
                  x={SPACE.md + itsPage * stride}
                  y={(index % perPage) * pitch}
                  width={rowWidth}
                  height={metrics.rowHeight}
                  active={active}
                  landing={id === newId}
                  pagePan={pagePan}
                >
                  {renderRow(index, { active, narrow, metrics })}
                </Slot>
              );
            })}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
