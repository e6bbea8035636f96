import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, tintOf, type Tone, useFills } from "@/theme";
import { Label } from "./Label";

interface Props {
  label: string;
  /** Grey when left out. */
  tone?: Tone;
}

export function Pill({ label, tone }: Props) {
  const fill = useFills()[tone ? tintOf(tone) : "fill"];
  return (
    <View style={[styles.pill, fill]}>
      <Label type="label" color={tone ?? "secondary"} style={styles.text}>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    maxWidth: "100%",
  },
  text: { textTransform: "none", letterSpacing: 0 },
});
