import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useShopper } from "@/store";
import { SIZE } from "@/theme";
import { StoredImage } from "../shared/StoredImage";
import { TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";
import { TABS } from "./tabs";

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** `recovery` takes the tabs' place when the stored data cannot be read. */
export function TabFrame({ recovery }: { recovery: ReactNode }) {
  const readable = useShopper((state) => state.status === "ready");
  const backgroundUri = useShopper((state) => state.household.settings.backgroundUri);
  if (!readable) return recovery;

  return (
    <>
      {backgroundUri !== undefined && <StoredImage uri={backgroundUri} style={styles.background} />}
      <Tabs
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, navigation, children }) => {
          const { routes, index } = navigation.getState();
          // A tab that is out of sight is unmounted, so it costs a flick nothing.
          if (routes[index]?.key !== route.key) return <View />;
          return (
            <>
              <TabHeader route={route.name} />
              <View role="main" style={styles.column}>
                {children}
              </View>
            </>
          );
        }}
      >
        {TABS.map(({ route, title }) => (
          <Tabs.Screen key={route} name={route} options={{ title }} />
        ))}
      </Tabs>
    </>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, opacity: 0.7 },
  column: { flex: 1, width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
});
