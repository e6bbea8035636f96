import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Box } from "@/components/bare/Box";
import { SIZE, themed } from "@/theme";
import { TabButton } from "./TabButton";
import { TABS } from "./tabs";

interface Props {
  current: string | undefined;
  onChoose: (route: string) => void;
}

export const TabBar = memo(function TabBar({ current, onChoose }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <Box role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton key={tab.route} tab={tab} chosen={tab.route === current} onChoose={onChoose} />
        ))}
      </Box>
    </View>
  );
});

const useStyles = themed((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: "row", width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
}));
