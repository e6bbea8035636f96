import { StyleSheet, View } from "react-native";
import { Label } from "@/components/Label";
import { Later } from "@/components/Later";
import { tallyOf, tallyParts } from "@/rules/money";
import { useCurrency, useShopper } from "@/store";

/** Characters that fit beside Check confirm on a small phone. */
const LONG_TOTAL = 11;

export function CheckTotal() {
  const checks = useShopper((state) => state.household.checks);
  const [total, unpriced] = tallyParts(tallyOf(checks.values()), useCurrency());
  return (
    <Later>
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
    </Later>
  );
}

const styles = StyleSheet.create({ total: { flex: 1 } });
