import { useCallback } from "react";
import { create } from "zustand";
import { Choices } from "@/components/controls/Choices";
import { Label } from "@/components/Label";
import { Card } from "@/components/layout/Card";
import { type Division, sharesOf } from "@/rules/history/spending/shares";
import type { Spending } from "@/rules/history/spending/spending";
import { useShopper } from "@/store";
import { replaceFilter } from "../filter";
import { ShortList } from "../ShortList";
import { useCatalogue } from "../useCatalogue";
import { useWork } from "../useWork";
import { ShareBar } from "./ShareBar";

const DIVISIONS = [
  { value: "category", label: "Category" },
  { value: "shop", label: "Shop" },
  { value: "item", label: "Item" },
] as const;

/** Outside the card, so that it outlasts a look at a bar's entries. */
const useDivision = create<{ by: Division }>(() => ({ by: "category" }));

interface Props {
  spending: Spending;
  onSwitch: () => void;
}

export function Breakdown({ spending, onSwitch }: Props) {
  const { by } = useDivision();
  const history = useShopper((state) => state.history);
  const catalogue = useCatalogue();
  const shares = useWork(
    useCallback(
      () => sharesOf(by, spending, history.index.entries, catalogue),
      [by, spending, history, catalogue]
    )
  );

  function divide(division: Division) {
    onSwitch();
    useDivision.setState({ by: division });
  }

  return (
    <Card testID="spending-breakdown">
      <Choices hideLabel label="Spending by" options={DIVISIONS} value={by} onChange={divide} />
      {shares ? (
        <ShortList key={by} members={shares} atFirst={6}>
          {(share) => (
            <ShareBar
              key={share.id}
              share={share}
              largestCents={shares[0]?.cents ?? 0}
              onPress={() => replaceFilter({ ...share.filter, range: spending.range })}
            />
          )}
        </ShortList>
      ) : (
        <Label color="secondary">Adding up…</Label>
      )}
    </Card>
  );
}
