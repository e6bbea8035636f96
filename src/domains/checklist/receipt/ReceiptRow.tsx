import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Chip } from "@/components/controls/Chip";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Purchase, ReceiptLine } from "@/rules/model";
import { describeEntryAmount } from "@/rules/history/entryWords";
import { dotted } from "@/rules/text/wording";
import { actions, useCurrency, useItem, useShopper } from "@/store";
import { SPACE } from "@/theme";

/** It has no `purchase` until history has loaded, or once that has been taken back. */
export function ReceiptRow({ line, purchase }: { line: ReceiptLine; purchase?: Purchase }) {
  const currency = useCurrency();
  const item = useItem(line.itemId);
  const name = item?.name;
  const returned = useShopper((state) => !state.household.receipt.has(line.purchaseId));
  return (
    <Row wrap testID="receipt-line" style={styles.row}>
      <Box style={styles.text}>
        <Label type="title" color={returned ? "secondary" : "text"}>
          {name}
        </Label>
        <Label type="meta" color="secondary">
          {purchase
            ? dotted(describeEntryAmount(purchase, item, currency), purchase.shopName)
            : returned && "Back on the check"}
        </Label>
      </Box>
      <Chip
        label="Not bought yet"
        aria-label={`Not bought yet: ${name}`}
        disabled={returned}
        onPress={() => actions.markNotBought([line.purchaseId])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
