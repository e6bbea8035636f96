import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { useCardStyles } from "@/components/layout/Card";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { Touchable, type TouchableProps } from "@/components/controls/Touchable";
import { SPACE, useStacked } from "@/theme";
import { type Pictured, Thumb } from "../Thumb";

interface Props extends TouchableProps {
  subject: Pictured;
  meta: string;
  badge?: ReactNode;
}

export function ListCard({ subject, meta, badge, children, ...rest }: Props) {
  const { surface, padded } = useCardStyles();
  const stacked = useStacked();
  return (
    <Touchable style={[surface, padded, styles.card]} {...rest}>
      <Row style={styles.head}>
        {(!stacked || subject.imageUri) && <Thumb {...subject} />}
        <Box style={styles.text}>
          <Label type="title">{subject.name}</Label>
          <Label type="meta" color="secondary">
            {meta}
          </Label>
          {stacked && badge}
        </Box>
        {!stacked && badge}
        {!stacked && <Icon name="chevron-forward" size={18} />}
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  head: { gap: 10 },
  text: { flex: 1 },
});
