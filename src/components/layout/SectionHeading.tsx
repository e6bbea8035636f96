import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { useCardStyles } from "./Card";
import { Label } from "../Label";

export function SectionHeading({ children }: { children: string }) {
  const { ground } = useCardStyles();
  return (
    <Label
      type="label"
      color="secondary"
      role="heading"
      aria-level={2}
      style={[ground, styles.heading]}
    >
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "flex-start", padding: SPACE.xs, marginVertical: SPACE.xs },
});
