import { StyleSheet } from "react-native";
import { RADIUS, SPACE, tintOf, useFills, useStacked } from "@/theme";
import { Box } from "../bare/Box";
import { Captioned } from "../layout/Captioned";
import { Icon, type IconName } from "../Icon";
import { Label } from "../Label";
import { Row } from "../layout/Row";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  hint?: string;
  value?: string;
  danger?: boolean;
}

export function MenuRow({ icon, label, hint, value, danger, ...rest }: Props) {
  const tone = danger ? "danger" : "accent";
  const fill = useFills()[tintOf(tone)];
  const stacked = useStacked();
  return (
    <Touchable style={styles.row} {...rest}>
      {!stacked && (
        <Box style={[styles.tile, fill]}>
          <Icon name={icon} color={tone} size={20} />
        </Box>
      )}
      <Captioned caption={hint}>
        <Row wrap justify="space-between" style={styles.line}>
          <Label type="title" color={danger ? "danger" : "text"}>
            {label}
          </Label>
          {value !== undefined && (
            <Label type="title" color="accent">
              {value}
            </Label>
          )}
        </Row>
      </Captioned>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: SPACE.xs,
  },
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.control,
    alignItems: "center",
    justifyContent: "center",
  },
  line: { rowGap: 0 },
});
