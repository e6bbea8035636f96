import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { RADIUS, SPACE, tintOf, type Tone, useFills, useStacked } from "@/theme";
import { Box } from "../bare/Box";
import { Icon, type IconName } from "../Icon";
import { Label } from "../Label";
import { Row } from "./Row";

interface Props {
  tone: Tone;
  icon: IconName;
  text: string;
  testID?: string;
  style?: ViewStyle;
  /** Its buttons. */
  children?: ReactNode;
}

/** Something that the shopper should know, on a tinted ground. */
export function Callout({ tone, icon, text, testID, style, children }: Props) {
  const fill = useFills()[tintOf(tone)];
  const stacked = useStacked();
  return (
    <Box
      testID={testID}
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.box, fill, style]}
    >
      <Row style={[styles.message, stacked && styles.wholeLine]}>
        {!stacked && <Icon name={icon} color={tone} />}
        <Label>{text}</Label>
      </Row>
      {children !== undefined && (
        <Row wrap justify="flex-end" style={styles.buttons}>
          {children}
        </Row>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: 12,
    borderRadius: RADIUS.tile,
  },
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: SPACE.sm },
  wholeLine: { flexBasis: "100%" },
  buttons: { gap: 0, maxWidth: "100%", marginRight: -SPACE.sm },
});
