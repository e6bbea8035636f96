import type { ReactNode } from "react";
import { Box } from "@/components/bare/Box";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { formatCents, lineCents } from "@/rules/text/money";
import { useCurrency } from "@/store";
import { SIZE, SPACE, themed } from "@/theme";
import type { PastLine } from "./usePastLines";

interface Props {
  line: PastLine;
  onPress: () => unknown;
  /** Its remarks. */
  children: ReactNode;
}

export function EnteredLine({ line, onPress, children }: Props) {
  const styles = useStyles();
  const currency = useCurrency();
  const cents = lineCents(line);
  return (
    <Touchable testID="past-line" accessibilityHint="Edit" style={styles.line} onPress={onPress}>
      <Row wrap justify="space-between" style={styles.figures}>
        <Label type="title">
          {line.quantity} × {line.name}
        </Label>
        {cents === undefined ? (
          <Label color="secondary">No price</Label>
        ) : (
          <Label type="strong">{formatCents(cents, currency)}</Label>
        )}
      </Row>
      <Box>{children}</Box>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  line: {
    minHeight: SIZE.touch,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  figures: { rowGap: 0 },
}));
