import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import { useCardStyles } from "@/components/layout/Card";
import { Label } from "@/components/Label";
import { useShopper } from "@/store";
import { RADIUS, SPACE, themed } from "@/theme";
import { keyProps } from "./gestures/browserInput";
import { SlotContext } from "./Slot";

interface Props {
  itemId: string;
  /** What a screen reader says of the whole row. */
  label: string;
  /** What each flick does. A row with no `up` cannot be flicked up. */
  down: string;
  up?: string;
  /** Given, true or false, when the row can be ticked. */
  ticked?: boolean;
  children: ReactNode;
}

/** A row's card, with the flicks offered to screen readers and keyboards. */
export function FlickRow({ itemId, label, down, up, ticked, children }: Props) {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const slot = useContext(SlotContext);
  const present = useShopper((state) => slot?.kind.holds(state, itemId));
  if (!slot) return null;
  const { kind, active, armed } = slot;
  const perform: Record<string, (() => void) | undefined> = {
    activate: () => kind.open(itemId),
    down: () => kind.flick(itemId, 1),
    up: up === undefined ? undefined : () => kind.flick(itemId, -1),
    tick: kind.tick && (() => kind.tick?.(itemId)),
  };

  return (
    <View
      testID={present ? `${kind.name}-row` : undefined}
      accessible
      aria-hidden={!present}
      role="button"
      aria-label={label}
      tabIndex={active && present ? 0 : -1}
      accessibilityActions={[
        { name: "activate", label: "Open" },
        ...(kind.tick ? [{ name: "tick", label: ticked ? "Untick" : "Tick" }] : []),
        { name: "down", label: down },
        ...(up === undefined ? [] : [{ name: "up", label: up }]),
      ]}
      onAccessibilityTap={perform.activate}
      onAccessibilityAction={({ nativeEvent }) => perform[nativeEvent.actionName]?.()}
      {...keyProps({
        Enter: perform.activate,
        Space: perform.tick,
        ArrowDown: perform.down,
        ArrowUp: perform.up,
      })}
      style={[
        surface,
        styles.row,
        ticked && styles.ticked,
        armed !== 0 && styles.armed,
        !present && styles.unseen,
      ]}
    >
      {children}
      {armed !== 0 && (
        <View testID="flick-preview" style={styles.preview}>
          <Label type="strong" color="onSolid" maxScale={1.5}>
            {armed > 0 ? down : up}
          </Label>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 10 },
  ticked: { backgroundColor: colors.goodTint, borderColor: colors.tileGreen },
  unseen: { opacity: 0 },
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
