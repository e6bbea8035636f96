import { memo } from "react";
import { Box } from "@/components/bare/Box";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { RADIUS, themed } from "@/theme";
import type { TabInfo } from "./tabs";

interface Props {
  tab: TabInfo;
  chosen: boolean;
  onChoose: (route: string) => void;
}

export const TabButton = memo(function TabButton({ tab, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { route, title, icon } = tab;
  const color = chosen ? "accent" : "secondary";
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      aria-label={title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      testID={`tab-${title.toLowerCase()}`}
      onPress={() => onChoose(route)}
      style={styles.tab}
    >
      <Box style={[styles.icon, chosen && styles.chosen]}>
        <Icon name={chosen ? icon : `${icon}-outline`} color={color} />
      </Box>
      <Label type="tab" color={color} maxScale={1.2}>
        {title}
      </Label>
    </Touchable>
  );
});

const useStyles = themed((colors) => ({
  tab: { flex: 1, height: 50, alignItems: "center", justifyContent: "center", gap: 1 },
  icon: { paddingHorizontal: 11, paddingVertical: 2, borderRadius: RADIUS.round },
  chosen: { backgroundColor: colors.accentTint },
}));
