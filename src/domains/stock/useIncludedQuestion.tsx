import { useState } from "react";
import { Dialog } from "@/components/overlays/Dialog";
import type { Item } from "@/rules/model";
import { describeAmount } from "@/rules/text/wording";
import { useOpenCheck } from "@/store";

type Save = (included: boolean) => Promise<boolean>;

/** With a check open, stock added here could be added again at midnight. So the shopper is asked. */
export function useIncludedQuestion(item: Item) {
  const check = useOpenCheck(item.id);
  const [waiting, setWaiting] = useState<{ save: Save }>();

  function saveAsking(save: Save): Promise<boolean> | undefined {
    if (!check) return save(false);
    setWaiting({ save });
    return undefined;
  }

  const answer = (included: boolean) => () => {
    setWaiting(undefined);
    return waiting?.save(included);
  };
  const question = waiting && check && (
    <Dialog
      title="Is the checked purchase included?"
      message={`${item.name} is on the purchase check: ${describeAmount(check.quantity, item.unitLabel)}. If that is part of what you entered, it will not be added again.`}
      confirm={{ label: "Yes, included", onPress: answer(true) }}
      other={{ label: "No, still to buy", onPress: answer(false) }}
      onCancel={() => setWaiting(undefined)}
    />
  );
  return { saveAsking, question };
}
