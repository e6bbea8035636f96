import { memo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { dotted } from "@/rules/text/wording";
import { haptics } from "@/services/haptics";
import { actions } from "@/store";
import { goTo } from "../../shared/navigation";
import type { Placement } from "../board/layout";
import { LowRow } from "./LowRow";
import { NothingLow } from "./NothingLow";
import type { RowKind } from "../board/rowKind";
import { Section } from "../board/Section";
import type { LowList } from "./useLowList";

function add(itemIds: readonly string[]) {
  haptics.flick();
  return actions.addToCheck(itemIds);
}

const LOW: RowKind = {
  name: "low",
  title: "Low stock",
  Row: LowRow,
  canGoUp: false,
  leaves: true,
  flick: (itemId) => void add([itemId]),
  open: goTo.stockSheet,
};

export const LowSection = memo(function LowSection({
  list,
  ...placement
}: Placement & { list: LowList }) {
  const { ids, category, categories } = list;
  const [filtering, setFiltering] = useState(false);

  return (
    <>
      <Section
        {...placement}
        kind={LOW}
        title={dotted(category ? `Low: ${category}` : LOW.title, String(ids.length))}
        onFilter={categories.length > 1 || category ? () => setFiltering(true) : undefined}
        action={
          ids.length > 1 && (
            <Button kind="link" label="Add all" testID="add-all" onPress={() => add(ids)} />
          )
        }
        ids={ids}
        empty={<NothingLow roomy={placement.rows > 2} />}
      />
      {filtering && (
        <ChoiceSheet
          title="Category"
          options={[undefined, ...categories].map((value) => ({ value, label: value ?? "All" }))}
          value={category}
          onChange={list.setCategory}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
});
