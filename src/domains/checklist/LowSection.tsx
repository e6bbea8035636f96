import { useState } from "react";
import { Button } from "@/components/Button";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { dotted } from "@/rules/wording";
import { haptics } from "@/services/haptics";
import { actions } from "@/store";
import { LowRow } from "./LowRow";
import { NothingLow } from "./NothingLow";
import { type Placement, Section } from "./Section";
import type { LowList } from "./useLowList";

export function LowSection({ list, ...placement }: Placement & { list: LowList }) {
  const { lines, category, categories } = list;
  const [filtering, setFiltering] = useState(false);
  const ids = lines.map((line) => line.item.id);

  function addAll() {
    haptics.flick();
    return actions.addToCheck(ids);
  }

  return (
    <>
      <Section
        {...placement}
        name="Low stock"
        title={dotted(category ? `Low: ${category}` : "Low stock", String(lines.length))}
        titleID="low-count"
        onFilter={categories.length > 1 || category ? () => setFiltering(true) : undefined}
        action={
          lines.length > 1 && (
            <Button kind="link" label="Add all" testID="add-all" onPress={addAll} />
          )
        }
        ids={ids}
        renderRow={(index, row) => {
          const line = lines[index];
          return (
            line && (
              <LowRow item={line.item} estimate={line.estimate} daysLeft={line.daysLeft} {...row} />
            )
          );
        }}
        empty={<NothingLow checkedCount={list.lowCount} roomy={placement.rows > 2} />}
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
}
