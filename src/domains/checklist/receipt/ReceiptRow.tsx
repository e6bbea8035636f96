import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Purchase } from "@/rules/model";
import { describeQuantityAndPrice } from "@/rules/text/money";
import { dotted } from "@/rules/text/wording";
import { actions, useCurrency } from "@/store";
import { SPACE } from "@/theme";

export function ReceiptRow({ purchase }: { purchase: Purchase }) {
  const currency = useCurrency();
  return (
    <Row wrap testID="receipt-line" style={styles.row}>
      <View style={styles.text}>
        <Label type="title">{purchase.itemName}</Label>
        <Label type="meta" color="secondary">
          {dotted(describeQuantityAndPrice(purchase, currency), purchase.shopName)}
        </Label>
      </View>
      <Chip
        label="Not bought yet"
        aria-label={`Not bought yet: ${purchase.itemName}`}
        onPress={() => actions.markNotBought([purchase.id])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
