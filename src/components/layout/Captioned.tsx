import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Box } from "../bare/Box";
import { Label } from "../Label";

/** The text of a row: its title, with a small grey line beneath. It takes the width left over. */
export function Captioned({ caption, children }: { caption?: string; children: ReactNode }) {
  return (
    <Box style={styles.text}>
      {children}
      {caption !== undefined && (
        <Label type="meta" color="secondary">
          {caption}
        </Label>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
