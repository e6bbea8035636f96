import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { Box } from "../bare/Box";
import { Button } from "../controls/Button";
import { useCardStyles } from "./Card";
import { Icon, type IconName } from "../Icon";
import { Label } from "../Label";

interface Props {
  /** Left out where height is short. */
  icon?: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => unknown; testID?: string };
  /** A sheet hides the background image, so there the text needs no ground. */
  inSheet?: boolean;
  /** Lesser ways on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, inSheet, children }: Props) {
  const { ground } = useCardStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.middle}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <Box style={[!inSheet && ground, styles.box, icon && styles.roomy]}>
        {icon && <Icon name={icon} size={44} />}
        <Label type={icon ? "title" : "strong"} center>
          {title}
        </Label>
        {hint !== undefined && (
          <Label type={icon ? "body" : "meta"} color="secondary" center>
            {hint}
          </Label>
        )}
        {action && <Button {...action} style={icon ? styles.roomyAction : styles.action} />}
        {children}
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
  },
  box: {
    maxWidth: "100%",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
  roomy: { width: 320, paddingVertical: SPACE.sm },
  roomyAction: { marginTop: 12 },
  action: { marginTop: SPACE.xs },
});
