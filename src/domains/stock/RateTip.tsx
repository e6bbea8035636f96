import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import { IconButton } from "@/components/controls/IconButton";
import type { Item } from "@/rules/model";
import { describeSuggestion } from "@/rules/stock/tips/suggestion";
import { actions, useShopper } from "@/store";
import { figuresOf } from "@/store/figures";

export function RateTip({ item }: { item: Item }) {
  const { suggestion } = useShopper((state) => figuresOf(state, item.id));
  if (!suggestion) return null;
  return (
    <Callout
      tone="accent"
      icon="bulb-outline"
      testID="rate-suggestion"
      text={describeSuggestion(item, suggestion)}
    >
      <Button
        kind="link"
        label={item.active ? `Use ${suggestion.consumptionValue}` : "Track it"}
        onPress={() => actions.applySuggestion(item.id, suggestion)}
      />
      <IconButton
        icon="close"
        label="Dismiss the tip"
        color="secondary"
        onPress={() => actions.dismissSuggestion(item.id, suggestion)}
      />
    </Callout>
  );
}
