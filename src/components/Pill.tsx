import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, tintOf, type Tone, useColors } from "@/theme";
import { Label } from "./Label";

interface Props {
  label: string;
  /** Grey when left out. */
  tone?: Tone;
}

export function Pill({ label, tone }: Props) {
  const backgroundColor = useColors()[tone ? tintOf(tone) : "fill"];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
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
