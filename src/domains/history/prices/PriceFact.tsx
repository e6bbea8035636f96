import { StyleSheet } from "react-native";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { ColorName } from "@/theme";

interface Props {
  name: string;
  price: string;
  /** Where and when. */
  source: string;
  color?: ColorName;
}

export const PriceFact = ({ name, price, source, color }: Props) => (
  <Row wrap accessible justify="space-between" style={styles.fact}>
    <Label>
      {name}{" "}
      <Label type="strong" color={color}>
        {price}
      </Label>
    </Label>
    <Label type="meta" color="secondary">
      {source}
    </Label>
  </Row>
);

const styles = StyleSheet.create({ fact: { rowGap: 0 } });
