import { memo } from "react";
import { View } from "react-native";
import { Choices } from "@/components/controls/Choices";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { type Level, quantityAt } from "@/rules/starter/levels";
import { outlookAfter } from "@/rules/stock/estimate";
import { describeDaysLeft } from "@/rules/text/wording";
import { useItem } from "@/store";
import { SPACE, themed, useStacked } from "@/theme";
import { Thumb } from "../../shared/Thumb";

const LEVELS = [
  { value: "plenty", label: "Plenty" },
  { value: "some", label: "Some" },
  { value: "nearlyOut", label: "Nearly out" },
] as const;

interface Props {
  itemId: string;
  level: Level;
  onChoose: (itemId: string, level: Level) => void;
}

export const LevelRow = memo(function LevelRow({ itemId, level, onChoose }: Props) {
  const styles = useStyles();
  const stacked = useStacked();
  const item = useItem(itemId);
  if (!item) return null;
  return (
    <Row testID="level-row" style={styles.row}>
      {!stacked && <Thumb {...item} />}
      <View style={styles.body}>
        <Row wrap justify="space-between" style={styles.names}>
          <Label type="title">{item.name}</Label>
          <Label type="meta" color="secondary">
            {describeDaysLeft(outlookAfter(item, quantityAt(level, item), 0))}
          </Label>
        </Row>
        <Choices
          hideLabel
          label={item.name}
          options={LEVELS}
          value={level}
          onChange={(chosen) => onChoose(itemId, chosen)}
        />
      </View>
    </Row>
  );
});

const useStyles = themed((colors) => ({
  row: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderBottomColor: colors.line },
  body: { flex: 1, gap: SPACE.xs },
  names: { rowGap: 0 },
}));
