import { memo } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { IconButton } from "@/components/controls/IconButton";
import { dotted } from "@/rules/text/wording";
import { haptics } from "@/services/haptics";
import { actions } from "@/store";
import { goTo } from "../../shared/navigation";
import { CheckRow } from "./CheckRow";
import type { Placement } from "../board/layout";
import type { RowKind } from "../board/rowKind";
import { Section } from "../board/Section";

const CHECK: RowKind = {
  name: "check",
  title: "Purchase check",
  Row: CheckRow,
  fedBy: "low",
  canGoUp: true,
  leaves: false,
  flick(itemId, step) {
    haptics.flick();
    void actions.stepCheck(itemId, step);
    void actions.markFlickLearned();
  },
  open: goTo.checkEditor,
};

export const CheckSection = memo(function CheckSection({
  ids,
  ...placement
}: Placement & { ids: readonly string[] }) {
  return (
    <Section
      {...placement}
      kind={CHECK}
      title={dotted(CHECK.title, ids.length > 0 && String(ids.length))}
      action={
        <IconButton
          icon="add-circle-outline"
          label="Add an item to the check"
          testID="add-to-check"
          onPress={goTo.addToCheck}
        />
      }
      ids={ids}
      empty={
        <EmptyState
          icon={placement.rows > 1 && !placement.metrics.stacked ? "basket-outline" : undefined}
          title="Nothing checked"
          hint="Flick a low item down to add it here"
        />
      }
    />
  );
});
