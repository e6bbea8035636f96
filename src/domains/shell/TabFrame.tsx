import { Tabs } from "expo-router/js-tabs";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useShopper } from "@/store";
import { StoredImage } from "../shared/StoredImage";
import { laterScreen } from "./later/laterScreen";
import { TabPages } from "./TabPages";
import { TABS } from "./tabs";
import type { TabLayout } from "./TabScenes";

const RecoveryScreen = laterScreen("RecoveryScreen");

const layout = (props: TabLayout) => <TabPages {...props} />;

export const TabFrame = memo(function TabFrame() {
  const readable = useShopper((state) => state.status === "ready");
  const backgroundUri = useShopper((state) => state.household.settings.backgroundUri);
  if (!readable) return <RecoveryScreen />;

  return (
    <>
      {backgroundUri !== undefined && <StoredImage uri={backgroundUri} style={styles.background} />}
      <Tabs layout={layout}>
        {TABS.map(({ route, title }) => (
          <Tabs.Screen key={route} name={route} options={{ title }} />
        ))}
      </Tabs>
    </>
  );
});

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, opacity: 0.35 },
});
