import { TickBox } from "@/components/controls/TickBox";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Touchable } from "@/components/controls/Touchable";
import { Row } from "@/components/layout/Row";
import type { Visit } from "@/rules/history/visits";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { TallyLabel } from "../TallyLabel";

interface Props {
  visit: Visit;
  /** Given, true or false, while selecting. */
  selected: boolean | undefined;
  onPress: () => void;
}

/** The top of a shop's card of entries, with its subtotal. */
export function VisitHeading({ visit, selected, onPress }: Props) {
  const styles = useStyles();
  const selecting = selected !== undefined;
  return (
    <Touchable
      testID="history-shop"
      role={selecting ? "checkbox" : "button"}
      aria-checked={selected}
      accessibilityHint={selecting ? undefined : "Change the shop or date, or delete"}
      onPress={onPress}
      style={styles.heading}
    >
      {selecting && <TickBox ticked={selected} />}
      <Row wrap justify="space-between" style={styles.text}>
        <Label type="strong" color="secondary">
          {visit.shopName}
        </Label>
        <TallyLabel tally={visit} />
      </Row>
      {!selecting && <Icon name="ellipsis-horizontal-circle-outline" color="accent" />}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  heading: {
    minHeight: SIZE.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
  text: { flex: 1, rowGap: 0 },
}));
