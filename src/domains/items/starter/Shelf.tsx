import { StyleSheet, useWindowDimensions } from "react-native";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import type { Thing } from "@/rules/starter/thing";
import { SIZE, SPACE, useTextScale } from "@/theme";
import { ThingTile } from "./ThingTile";

/** The longest word of any name fits in this. */
const NARROWEST_TILE = 104;

interface Props {
  category: string;
  things: readonly Thing[];
  people: number;
  chosen: ReadonlySet<string>;
  onToggle: (name: string) => void;
}

/** One category's tiles, in as many columns as fit. */
export function Shelf({ category, things, people, chosen, onToggle }: Props) {
  const room = Math.min(useWindowDimensions().width, SIZE.column) - 2 * SPACE.md + SPACE.sm;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_TILE * useTextScale() + SPACE.sm)));
  return (
    <Box style={styles.shelf}>
      <Label type="label" color="secondary" role="heading" aria-level={2} style={styles.heading}>
        {category}
      </Label>
      <Box style={styles.tiles}>
        {things.map((thing) => (
          <ThingTile
            key={thing.name}
            thing={thing}
            people={people}
            columns={columns}
            chosen={chosen.has(thing.name)}
            onToggle={onToggle}
          />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingHorizontal: SPACE.md - SPACE.xs },
  heading: { padding: SPACE.xs, paddingTop: 12 },
  tiles: { flexDirection: "row", flexWrap: "wrap" },
});
