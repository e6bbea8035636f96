import type { ViewStyle } from "react-native";
import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import type { ReceiptLine } from "@/rules/model";
import { useLateOffer } from "./useLateOffer";

export function LateOffer({ lines, style }: { lines: readonly ReceiptLine[]; style?: ViewStyle }) {
  const offer = useLateOffer(lines);
  if (!offer) return null;
  return (
    <Callout tone="soon" icon="hourglass-outline" text={offer.text} style={style}>
      <Button kind="link" label={offer.label} testID="receipt-likelier" onPress={offer.accept} />
    </Callout>
  );
}
