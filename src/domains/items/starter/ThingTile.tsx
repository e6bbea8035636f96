import { memo } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { useCardStyles } from "@/components/layout/Card";
import { detailsOf } from "@/rules/starter/guess";
import type { Thing } from "@/rules/starter/thing";
import { describePace } from "@/rules/text/wording";
import { SPACE, themed } from "@/theme";

interface Props {
  thing: Thing;
  people: number;
  columns: number;
  chosen: boolean;
  onToggle: (name: string) => void;
}

export const ThingTile = memo(function ThingTile({
  thing,
  people,
  columns,
  chosen,
  onToggle,
}: Props) {
  const styles = useStyles();
  const { surface } = useCardStyles();
  // A line never breaks between a number and its word.
  const pace = describePace(detailsOf(thing, people)).replace(/(\d) /g, "$1\u00a0");
  return (
    <View style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
      <Touchable
        testID="starter-item"
        role="checkbox"
        aria-checked={chosen}
        style={[surface, styles.tile, chosen && styles.chosen]}
        onPress={() => onToggle(thing.name)}
      >
        <Label aria-hidden type="figure" maxScale={1.2}>
          {thing.emoji}
        </Label>
        <Label type="strong" center>
          {thing.name}
        </Label>
        <Label type="meta" color="secondary" center>
          {pace}
        </Label>
        {chosen && (
          <View style={styles.tick}>
            <Icon name="checkmark-circle" color="accent" />
          </View>
        )}
      </Touchable>
    </View>
  );
});

const useStyles = themed((colors) => ({
  cell: { padding: SPACE.xs },
  tile: { flexGrow: 1, alignItems: "center", paddingHorizontal: 2, paddingVertical: 10 },
  chosen: { position: "relative", borderColor: colors.accent, backgroundColor: colors.accentTint },
  tick: { position: "absolute", top: 6, right: 6 },
}));
