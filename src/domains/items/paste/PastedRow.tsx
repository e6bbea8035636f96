import { Box } from "@/components/bare/Box";
import { TickBox } from "@/components/controls/TickBox";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { themed, useStacked } from "@/theme";
import { type Pictured, Thumb } from "../../shared/Thumb";

interface Props {
  subject: Pictured;
  caption: string;
  /** Left out for a line that cannot be added, whose caption says why. */
  chosen?: boolean;
  onPress: () => void;
}

export function PastedRow({ subject, caption, chosen, onPress }: Props) {
  const styles = useStyles();
  const stacked = useStacked();
  const text = (
    <>
      {!stacked && <Thumb {...subject} />}
      <Captioned caption={chosen === false ? "Left out" : caption}>
        <Label type="title" color={chosen ? "text" : "secondary"} numberOfLines={3}>
          {subject.name}
        </Label>
      </Captioned>
    </>
  );
  return chosen === undefined ? (
    <Box accessible testID="paste-row" style={styles.row}>
      {text}
    </Box>
  ) : (
    <Touchable
      testID="paste-row"
      role="checkbox"
      aria-checked={chosen}
      style={styles.row}
      onPress={onPress}
    >
      {text}
      <TickBox ticked={chosen} />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
