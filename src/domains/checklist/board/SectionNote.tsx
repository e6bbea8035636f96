import { memo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { useCardStyles } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { SPACE } from "@/theme";
import { BAR_HEIGHT } from "./layout";

interface Props {
  text: string;
  testID?: string;
  action: { label: string; testID?: string; onPress: () => unknown };
}

/** One quiet line under a section's rows, with a link at its end. */
export const SectionNote = memo(function SectionNote({ text, testID, action }: Props) {
  const { ground } = useCardStyles();
  return (
    <Row style={[ground, styles.note]}>
      <Label
        type="meta"
        color="secondary"
        testID={testID}
        numberOfLines={2}
        maxScale={1.3}
        style={styles.text}
      >
        {text}
      </Label>
      <Button kind="link" maxScale={1.3} {...action} />
    </Row>
  );
});

const styles = StyleSheet.create({
  note: { height: BAR_HEIGHT, marginHorizontal: SPACE.sm, paddingLeft: SPACE.sm, gap: 0 },
  text: { flex: 1 },
});
