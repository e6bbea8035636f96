import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import type { BoxProps } from "@/components/bare/props";
import { SPACE } from "@/theme";

/** What stays above a tab's list while it scrolls. */
export const Toolbar = (props: BoxProps) => <Box style={styles.bar} {...props} />;

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.md, paddingTop: 12, paddingBottom: SPACE.sm, gap: SPACE.sm },
});
