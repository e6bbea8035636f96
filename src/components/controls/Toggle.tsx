import { StyleSheet } from "react-native";
import { SIZE } from "@/theme";
import { Captioned } from "../layout/Captioned";
import { Label } from "../Label";
import { TickBox } from "./TickBox";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** A tick box whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, testID }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      testID={testID}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TickBox ticked={value} />
      <Captioned caption={hint}>
        <Label type="strong">{label}</Label>
      </Captioned>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch + 4, flexDirection: "row", alignItems: "center", gap: 12 },
});
