import type { BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touchable } from "@/components/controls/Touchable";
import { RADIUS, SIZE, themed } from "@/theme";
import { TABS } from "./tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, title, icon }) => {
          const chosen = route === current;
          const color = chosen ? "accent" : "secondary";
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={chosen}
              aria-label={title}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              testID={`tab-${title.toLowerCase()}`}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.icon, chosen && styles.chosen]}>
                <Icon name={chosen ? icon : `${icon}-outline`} color={color} />
              </View>
              <Label type="tab" color={color} maxScale={1.2}>
                {title}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: "row", width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
  tab: { flex: 1, height: 50, alignItems: "center", justifyContent: "center", gap: 1 },
  icon: { paddingHorizontal: 11, paddingVertical: 2, borderRadius: RADIUS.round },
  chosen: { backgroundColor: colors.accentTint },
}));
