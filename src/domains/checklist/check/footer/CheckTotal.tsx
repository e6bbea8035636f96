import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import { useMeasured } from "@/components/layout/useMeasured";
import { describeTrolley } from "@/rules/checks/trolley";
import { engine, useShopperSoon } from "@/store";
import { countTicked, lastPriceIn } from "@/store/checkFigures";
import { SIZE, TYPE, type TypeName, useTextScale } from "@/theme";
import { goTo } from "../../../shared/navigation";

const MAX_SCALE = 1.3;
/** The width of a character in these texts, as a share of the type's size. */
const CHARACTER = { amount: 0.58, words: 0.51 };
const LARGEST_FIRST = ["tightTitle", "strong", "tab"] as const;

function enterPrices() {
  if (countTicked(engine.store.getState()) > 0) goTo.priceShop("check");
}

/** What the trolley comes to. A long amount gets smaller type and more room, and never wraps. */
export function CheckTotal({ ids }: { ids: readonly string[] }) {
  const state = useShopperSoon(useShallow(({ household, history }) => ({ household, history })));
  const { about, amount, progress } = useMemo(() => {
    const { checks, settings } = state.household;
    const lines = ids.flatMap((id) => checks.get(id) ?? []);
    return describeTrolley(lines, lastPriceIn(state), settings.currency);
  }, [state, ids]);
  const [{ width }, measure] = useMeasured();
  const scale = Math.min(MAX_SCALE, useTextScale());
  const fits = (text: string, type: TypeName, character: number) =>
    width === 0 || text.length * character * TYPE[type].size * scale <= width;

  const total = about ? `About ${amount}` : amount;
  const shown = fits(total, "tab", CHARACTER.amount) ? total : amount;
  const type = LARGEST_FIRST.find((size) => fits(shown, size, CHARACTER.amount));
  const caption = progress.find((text) => fits(text, "meta", CHARACTER.words)) ?? progress.at(-1);
  const small = (text: string) => (
    <Label
      type="meta"
      color="secondary"
      testID="check-progress"
      numberOfLines={1}
      maxScale={MAX_SCALE}
    >
      {text}
    </Label>
  );

  return (
    <View style={styles.room} onLayout={measure}>
      <Touchable
        aria-label={[total, ...progress.slice(0, 1)].join(", ")}
        accessibilityHint="Add prices"
        testID="check-prices"
        disabled={ids.length === 0}
        onPress={enterPrices}
        style={styles.total}
      >
        {shown !== total && small("About")}
        <Label
          type={type ?? "tab"}
          testID="check-total"
          numberOfLines={1}
          maxScale={type ? MAX_SCALE : 1}
        >
          {shown}
        </Label>
        {shown === total && caption !== undefined && small(caption)}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  total: { minHeight: SIZE.touch, justifyContent: "center" },
});
