import { StyleSheet } from "react-native";
import { RADIUS, SPACE, tintOf, type Tone, useFills } from "@/theme";
import { Box } from "./bare/Box";
import { Label } from "./Label";

interface Props {
  label: string;
  /** Grey when left out. */
  tone?: Tone;
}

export function Pill({ label, tone }: Props) {
  const fill = useFills()[tone ? tintOf(tone) : "fill"];
  return (
    <Box style={[styles.pill, fill]}>
      <Label type="label" color={tone ?? "secondary"} style={styles.text}>
        {label}
      </Label>
    </Box>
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
