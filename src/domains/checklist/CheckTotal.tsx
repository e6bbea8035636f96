import { StyleSheet, View } from "react-native";
import { Label } from "@/components/Label";
import { describeTally, tallyOf } from "@/rules/money";
import { useShopper } from "@/store";

/** Characters that fit beside Check confirm on a small phone. */
const LONG_TOTAL = 11;

export function CheckTotal() {
  const [total = "", unpriced] = useShopper(({ household: { checks, settings } }) =>
    describeTally(tallyOf(checks.values()), settings.currency)
  ).split(" + ");
  return (
    <View accessible testID="check-total" style={styles.total}>
      <Label type={total.length > LONG_TOTAL ? "strong" : "tightTitle"} maxScale={1.3}>
        {total}
      </Label>
      {unpriced !== undefined && (
        <Label type="meta" color="secondary" maxScale={1.3}>
          + {unpriced}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ total: { flex: 1 } });
