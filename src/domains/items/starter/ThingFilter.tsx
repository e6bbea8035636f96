import { ScrollView, StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { SearchField } from "@/components/controls/SearchField";
import { Row } from "@/components/layout/Row";
import type { Thing } from "@/rules/starter/thing";
import { SPACE } from "@/theme";

/** One category, or a search, or with neither the whole list. */
export interface Narrowing {
  category?: string;
  query?: string;
}

interface Props {
  things: readonly Thing[];
  value: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

export function ThingFilter({ things, value, onChange }: Props) {
  if (value.query !== undefined) {
    return (
      <Row style={styles.bar}>
        <Box style={styles.search}>
          <SearchField
            autoFocus
            label="Search"
            testID="starter-search"
            value={value.query}
            onChangeText={(query) => onChange({ query })}
          />
        </Box>
        <Button kind="link" label="All" onPress={() => onChange({})} />
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      testID="starter-categories"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.bar}
    >
      <Chip label="Search" onPress={() => onChange({ query: "" })} />
      <Row role="radiogroup" aria-label="Category">
        {[undefined, ...new Set(things.map((thing) => thing.category))].map((category) => (
          <Chip
            key={category ?? ""}
            label={category ?? "All"}
            chosen={category === value.category}
            onPress={() => onChange({ category })}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  bar: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, gap: SPACE.sm },
  search: { flex: 1 },
});
