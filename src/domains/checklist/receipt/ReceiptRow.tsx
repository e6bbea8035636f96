import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { ReceiptLine } from "@/rules/model";
import { describeQuantityAndPrice } from "@/rules/text/money";
import { likelierQuantity, stockChangedSince } from "@/rules/checks/receipt";
import { dotted, oneDecimal } from "@/rules/text/wording";
import { actions, useCurrency, useShopper } from "@/store";
import { SPACE } from "@/theme";

export function ReceiptRow({ line }: { line: ReceiptLine }) {
  const { purchase, after } = line;
  const currency = useCurrency();
  const changed = useShopper(({ household }) => stockChangedSince(household.stocks, line));
  const likelier = useShopper(({ household }) => likelierQuantity(household, line));
  const stock = dotted(
    `Stock became ${oneDecimal(after.baseQuantity)}`,
    likelier !== undefined && `probably ${oneDecimal(likelier)}`
  );
  return (
    <Row wrap testID="receipt-line" style={styles.row}>
      <View style={styles.text}>
        <Label type="title">{purchase.itemName}</Label>
        <Label type="meta" color="secondary">
          {dotted(describeQuantityAndPrice(purchase, currency), purchase.shopName)}
        </Label>
        <Label type="meta" color={changed ? "soon" : "secondary"}>
          {changed ? "Stock has changed since, and will be left alone" : stock}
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
