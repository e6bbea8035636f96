import { Box } from "@/components/bare/Box";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Share } from "@/rules/history/spending/shares";
import { dotted } from "@/rules/text/wording";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { TallyLabel } from "../TallyLabel";

interface Props {
  share: Share;
  /** That of the bar that fills the width. */
  largestCents: number;
  onPress: () => void;
}

export function ShareBar({ share, largestCents, onPress }: Props) {
  const styles = useStyles();
  const percent = (share.cents / Math.max(1, largestCents)) * 100;
  return (
    <Touchable
      testID="share-row"
      accessibilityHint="Shows its entries"
      onPress={onPress}
      style={styles.row}
    >
      <Row wrap justify="space-between" style={styles.words}>
        <Label>{dotted(share.name, share.deleted && "deleted")}</Label>
        <TallyLabel tally={share} />
      </Row>
      <Box style={styles.track}>
        <Box style={[styles.bar, { width: `${percent}%` }]} />
      </Box>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: SIZE.touch,
    justifyContent: "center",
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  words: { rowGap: 0 },
  track: { borderRadius: RADIUS.round, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
