import { StyleSheet, type ViewProps } from "react-native";
import { Box } from "@/components/bare/Box";
import { SPACE } from "@/theme";

/** What stays above a tab's list while it scrolls. */
export const Toolbar = (props: ViewProps) => <Box style={styles.bar} {...props} />;

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.md, paddingTop: 12, paddingBottom: SPACE.sm, gap: SPACE.sm },
});
