import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Later } from "@/components/Later";
import { BAR_HEIGHT } from "./layout";
import { Pages } from "./Pages";
import { SectionBar, type SectionBarProps } from "./SectionBar";
import { usePaging } from "./usePaging";

interface Props extends SectionBarProps {
  ids: readonly string[];
  empty: ReactNode;
}

export function Section({ ids, empty, ...props }: Props) {
  const { kind, rows, width, height, metrics } = props;
  const paging = usePaging(ids, rows, kind.fedBy !== undefined);
  const bar = (
    <SectionBar {...props} paging={paging} oneLine={!metrics.stacked || ids.length === 0} />
  );
  if (rows === 0) return bar;

  return (
    <View
      role="region"
      aria-label={kind.title}
      style={height === undefined ? styles.upper : { height }}
    >
      <Later>
        {bar}
        {ids.length === 0 && <View style={styles.empty}>{empty}</View>}
      </Later>
      <Pages kind={kind} ids={ids} perPage={rows} width={width} metrics={metrics} paging={paging} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A row that is pulled down passes over the next section's bar.
  upper: { flex: 1, zIndex: 1 },
  empty: { ...StyleSheet.absoluteFill, top: BAR_HEIGHT },
});
