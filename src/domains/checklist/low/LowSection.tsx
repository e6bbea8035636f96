import { memo, useState } from "react";
import { StyleSheet } from "react-native";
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
import { SectionNote } from "../board/SectionNote";
import type { LowList } from "./useLowList";

function addAll(itemIds: readonly string[]) {
  haptics.flick();
  return actions.listOnCheck(itemIds.map((itemId) => ({ itemId })));
}

const LOW: RowKind = {
  name: "low",
  title: "Low stock",
  Row: LowRow,
  canGoUp: false,
  holds: ({ household }, itemId) => !household.checks.has(itemId),
  flick(itemId, _step, inRun) {
    haptics.flick();
    void actions.addToCheck([itemId], inRun);
  },
  open: goTo.stockSheet,
};

const TIDY_UP = { label: "Tidy up", testID: "tidy-up", onPress: goTo.tidyUp };

export const LowSection = memo(function LowSection({
  list,
  ...placement
}: Placement & { list: LowList }) {
  const { ids, wantedIds, hasNote, category, categories } = list;
  const [filtering, setFiltering] = useState(false);
  const where = wantedIds.length >= placement.rows ? ", at the end" : "";
  const note = `${ids.length - wantedIds.length} not bought lately${where}`;

  return (
    <>
      <Section
        {...placement}
        kind={LOW}
        title={dotted(category ? `Low: ${category}` : LOW.title, String(ids.length))}
        onFilter={categories.length > 1 || category ? () => setFiltering(true) : undefined}
        action={
          ids.length > 1 &&
          wantedIds.length > 0 && (
            <Button
              kind="link"
              label={`Add ${wantedIds.length}`}
              aria-label={`Add ${wantedIds.length} to the check`}
              maxScale={1.5}
              testID="add-all"
              onPress={() => addAll(wantedIds)}
              style={ids.length > placement.rows && styles.besidePager}
            />
          )
        }
        ids={ids}
        note={hasNote && <SectionNote text={note} testID="low-note" action={TIDY_UP} />}
        empty={<NothingLow rows={placement.rows} />}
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

const styles = StyleSheet.create({ besidePager: { paddingRight: 0 } });
