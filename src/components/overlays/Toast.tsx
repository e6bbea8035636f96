import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SIZE, SPACE, themed, useStacked } from "@/theme";
import { Label } from "../Label";

interface Props {
  message: string;
  isError?: boolean;
  /** Its buttons. */
  children?: ReactNode;
}

export function Toast({ message, isError, children }: Props) {
  const styles = useStyles();
  // At the usual text size only a very long name needs more lines.
  const mayBeCut = !useStacked() && !isError;
  return (
    <View
      testID={isError ? "error-message" : "toast"}
      style={[styles.toast, isError && styles.error]}
    >
      <Label maxScale={1.5} numberOfLines={mayBeCut ? 3 : undefined} style={styles.message}>
        {message}
      </Label>
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  toast: {
    minHeight: SIZE.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    backgroundColor: colors.fill,
    boxShadow: `0 2px 8px ${colors.shadow}, 0 0 0 1px ${colors.line}`,
  },
  error: { borderLeftColor: colors.danger, backgroundColor: colors.dangerTint },
  message: { flexGrow: 1, flexBasis: 100, minWidth: 0, paddingVertical: 2 },
}));
