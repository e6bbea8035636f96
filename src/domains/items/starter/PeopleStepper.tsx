import { StyleSheet } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { Row } from "@/components/layout/Row";
import { LiveLabel } from "@/components/LiveLabel";
import { PEOPLE_RANGE } from "@/rules/model/household";
import { SPACE } from "@/theme";

interface Props {
  people: number;
  onChange: (people: number) => void;
}

export const PeopleStepper = ({ people, onChange }: Props) => (
  <Row style={styles.row}>
    <Captioned caption="Each rate is a guess from this.">
      <Label type="strong">People at home</Label>
    </Captioned>
    <IconButton
      icon="remove-circle-outline"
      label="One person fewer"
      disabled={people <= PEOPLE_RANGE.min}
      onPress={() => onChange(people - 1)}
    />
    <LiveLabel type="header" testID="starter-people">
      {String(people)}
    </LiveLabel>
    <IconButton
      icon="add-circle-outline"
      label="One person more"
      disabled={people >= PEOPLE_RANGE.max}
      onPress={() => onChange(people + 1)}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, gap: SPACE.xs },
});
