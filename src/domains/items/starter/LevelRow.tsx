import { memo } from "react";
import { Box } from "@/components/bare/Box";
import { Choices } from "@/components/controls/Choices";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { emojiOf } from "@/rules/starter/known";
import { type Level, quantityAt } from "@/rules/starter/levels";
import { outlookAfter } from "@/rules/stock/estimate";
import { describeDaysLeft } from "@/rules/text/wording";
import { useItem } from "@/store";
import { SPACE, themed } from "@/theme";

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
  const item = useItem(itemId);
  if (!item) return null;
  const emoji = emojiOf(item);
  return (
    <Box testID="level-row" style={styles.row}>
      <Row wrap style={styles.heading}>
        {emoji !== undefined && (
          <Label aria-hidden type="emoji" maxScale={1.2}>
            {emoji}
          </Label>
        )}
        <Label type="title" style={styles.name}>
          {item.name}
        </Label>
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
    </Box>
  );
});

const useStyles = themed((colors) => ({
  row: {
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  heading: { rowGap: 0 },
  name: { flexGrow: 1 },
}));
