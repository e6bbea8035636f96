import { StyleSheet, View } from "react-native";
import { Label } from "@/components/Label";
import { tallyOf, tallyParts } from "@/rules/text/money";
import { useCurrency, useShopperSoon } from "@/store";

/** Characters that fit beside Check confirm on a small phone. */
const LONG_TOTAL = 11;

export function CheckTotal() {
  const checks = useShopperSoon((state) => state.household.checks);
  const [total, unpriced] = tallyParts(tallyOf(checks.values()), useCurrency());
  return (
    <View accessible testID="check-total" style={styles.total}>
      <Label type={total.length > LONG_TOTAL ? "strong" : "tightTitle"} maxScale={1.3}>
        {total}
      </Label>
      {unpriced !== undefined && (
        <Label type="meta" color="secondary" maxScale={1.3}>
          {unpriced}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { flex: 1 } });
