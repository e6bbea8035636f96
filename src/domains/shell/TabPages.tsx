import { useDeferredValue, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SIZE } from "@/theme";
import { TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";
import { type TabLayout, TabScenes } from "./TabScenes";

/** In place of the navigator's own views. A tapped tab is painted first, and the router told after. */
export function TabPages({ state, descriptors, navigation }: TabLayout) {
  const [tapped, setTapped] = useState<string>();
  const painted = useDeferredValue(tapped);
  useEffect(() => {
    // Not `navigate`, which would also close a sheet that has been opened meanwhile.
    if (painted !== undefined) navigation.dispatch({ type: "JUMP_TO", payload: { name: painted } });
  }, [navigation, painted]);

  const routed = state.routes[state.index]?.name;
  if (tapped !== undefined && tapped === routed) setTapped(undefined);
  const current = tapped ?? routed;
  return (
    <>
      <TabHeader route={current} />
      <View role="main" style={styles.column}>
        <TabScenes current={current} routes={state.routes} descriptors={descriptors} />
      </View>
      <TabBar current={current} onChoose={setTapped} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
});
