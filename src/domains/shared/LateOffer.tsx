import { useCallback } from "react";
import type { ViewStyle } from "react-native";
import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import type { Draft } from "@/rules/model/draft";
import { likelierStocks } from "@/rules/stock/lateBooking";
import { oneDecimal, whenPhrase } from "@/rules/text/wording";
import { actions, usePreview, useToday } from "@/store";

/** Offers to correct stock that went in days after it was bought, if that of any of these items did. */
export function LateOffer({ itemIds, style }: { itemIds: readonly string[]; style?: ViewStyle }) {
  const today = useToday();
  const late = usePreview(useCallback((draft: Draft) => likelierStocks(draft, itemIds), [itemIds]));
  const [first, second] = late ?? [];
  if (!late || !first) return null;

  const when = whenPhrase(first.boughtOn, today);
  const figure = oneDecimal(first.likelier);
  const text = second
    ? `${late.length} items were bought ${when}, so you have probably used some`
    : `You bought ${first.item.name} ${when}, so you probably have ${figure} left, not ${oneDecimal(first.estimate)}`;
  return (
    <Callout tone="soon" icon="hourglass-outline" text={text} style={style}>
      <Button
        kind="link"
        label={second ? "Adjust stock" : `Use ${figure}`}
        testID="receipt-likelier"
        onPress={() => actions.adoptLikelierStock(late.map(({ item }) => item.id))}
      />
    </Callout>
  );
}
