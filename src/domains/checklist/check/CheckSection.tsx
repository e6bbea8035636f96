import { memo, useMemo } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { placeOnCheck } from "@/rules/checks/checkList";
import { justAdded } from "@/rules/checks/checks";
import { dotted } from "@/rules/text/wording";
import { haptics } from "@/services/haptics";
import { actions, engine } from "@/store";
import { shopOfIn } from "@/store/checkFigures";
import { goTo } from "../../shared/navigation";
import { isNarrow, type Placement } from "../board/layout";
import type { RowKind } from "../board/rowKind";
import { Section } from "../board/Section";
import { AddButton } from "./add/AddButton";
import { CheckNote } from "./CheckNote";
import { CheckRow } from "./CheckRow";
import { ShopChips } from "./ShopChips";
import type { CheckList } from "./useCheckList";

/** `shopId` is the shop whose lines are on show. */
const checkRowsAt = (shopId: string | undefined): RowKind => ({
  name: "check",
  title: "Purchase check",
  Row: CheckRow,
  feed: {
    from: "low",
    justAdded: ({ household }) => justAdded(household)?.itemId,
    placeOf: (state, itemId) => placeOnCheck(state.household, itemId, shopOfIn(state)),
  },
  canGoUp: true,
  holds: ({ household }, itemId) => household.checks.has(itemId),
  flick(itemId, step, inRun) {
    haptics.flick();
    void actions.stepCheck(itemId, step, inRun);
    void actions.markFlickLearned();
  },
  open: goTo.checkEditor,
  tick(itemId) {
    haptics.tick();
    const waiting = engine.store.getState().household.checks.get(itemId)?.planned;
    void (waiting ? actions.tickChecks([itemId], shopId) : actions.untickCheck(itemId));
  },
});

export const CheckSection = memo(function CheckSection({
  list,
  ...placement
}: Placement & { list: CheckList }) {
  const kind = useMemo(() => checkRowsAt(list.shopId), [list.shopId]);
  return (
    <Section
      {...placement}
      kind={kind}
      title={dotted(kind.title, list.count > 0 && String(list.count))}
      action={isNarrow(placement) && <AddButton />}
      toolbar={list.shops.length > 0 && <ShopChips list={list} />}
      topKey={dotted(list.order, list.shopName)}
      ids={list.ids}
      groups={list.groups}
      note={<CheckNote list={list} />}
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
