import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Box } from "@/components/bare/Box";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { useShopper } from "@/store";
import { SIZE, SPACE, themed } from "@/theme";
import { goTo } from "../shared/navigation";
import { TABS } from "./tabs";

export const TabHeader = memo(function TabHeader({ route }: { route: string | undefined }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const tab = TABS.find((candidate) => candidate.route === route);
  const subtitle = useShopper((state) => tab?.subtitle(state));
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, minHeight: SIZE.header + top }]}>
      <Box style={styles.titles}>
        <Label type="header" role="heading" center maxScale={1.4}>
          {tab?.title}
        </Label>
        <Label type="meta" color="secondary" center maxScale={1.4}>
          {subtitle}
        </Label>
      </Box>
      <IconButton
        icon="ellipsis-horizontal"
        label="Action menu"
        color="text"
        testID="action-menu"
        onPress={goTo.actionMenu}
      />
    </View>
  );
});

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, marginLeft: SIZE.touch },
}));
