import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useCardStyles } from "@/components/Card";
import { Label } from "@/components/Label";
import { RADIUS, SPACE, themed } from "@/theme";
import { keyProps } from "./browserInput";
import { type FlickOptions, useFlick } from "./useFlick";

interface Props extends Omit<FlickOptions, "canGoUp"> {
  testID: string;
  /** What a screen reader says of the whole row. */
  label: string;
  active: boolean;
  /** What each flick does. A row with no `up` cannot be flicked up. */
  down: string;
  up?: string;
  children: ReactNode;
}

export function FlickRow({ testID, label, active, down, up, children, ...options }: Props) {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const { gesture, style, armed } = useFlick({ ...options, canGoUp: up !== undefined });
  const perform: Record<string, (() => void) | undefined> = {
    activate: options.onOpen,
    down: () => options.onFlick(1),
    up: up === undefined ? undefined : () => options.onFlick(-1),
  };

  return (
    <GestureDetector gesture={gesture}>
      {/* The target stays put while the card springs back, so a rapid next flick still lands. */}
      <View collapsable={false} style={styles.target}>
        <Animated.View
          testID={testID}
          accessible
          role="button"
          aria-label={label}
          tabIndex={active ? 0 : -1}
          accessibilityActions={[
            { name: "activate", label: "Open" },
            { name: "down", label: down },
            ...(up === undefined ? [] : [{ name: "up", label: up }]),
          ]}
          onAccessibilityTap={options.onOpen}
          onAccessibilityAction={({ nativeEvent }) => perform[nativeEvent.actionName]?.()}
          {...keyProps({ Enter: perform.activate, ArrowDown: perform.down, ArrowUp: perform.up })}
          style={[surface, styles.row, armed !== 0 && styles.armed, style]}
        >
          {children}
          {armed !== 0 && (
            <View testID="flick-preview" style={styles.preview}>
              <Label type="strong" color="onSolid" maxScale={1.5}>
                {armed > 0 ? down : up}
              </Label>
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((colors) => ({
  target: { flex: 1 },
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 10 },
  armed: { borderColor: colors.accent, boxShadow: `0 4px 12px ${colors.shadow}` },
  // At the top edge, where the finger does not hide it.
  preview: {
    position: "absolute",
    top: -SPACE.sm,
    right: SPACE.md,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
