import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { oldestCountFirst } from "@/rules/stock/overview";
import { counted } from "@/rules/text/wording";
import { engine, useShopper } from "@/store";
import { linesByName } from "@/store/selectors";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";
import { useStockLine } from "../shared/useStockLine";
import { CountStep } from "./CountStep";

/** Leaves out what was counted today, so that a walk left halfway picks up where it stopped. */
function planWalk() {
  const state = engine.store.getState();
  const due = linesByName(state).filter(
    ({ item, stock }) => item.active && stock.lastCountDate !== state.today
  );
  return {
    ids: oldestCountFirst(due).map((line) => line.item.id),
    since: state.today,
  };
}

export function CountAllScreen() {
  const { leave } = useLeave();
  const [{ ids, since }] = useState(planWalk);
  const [skipped, setSkipped] = useState<ReadonlySet<string>>(new Set());
  // The place in the walk is read from the data, so Undo steps back by itself.
  const stocks = useShopper((state) => state.household.stocks);
  const at = ids.findIndex((id) => {
    const stock = stocks.get(id);
    return stock && !skipped.has(id) && (stock.lastCountDate ?? "") < since;
  });
  const line = useStockLine(ids[at]);

  if (line) {
    const skip = async () => {
      setSkipped(new Set(skipped).add(line.item.id));
      return true;
    };
    return <CountStep line={line} position={at + 1} total={ids.length} onSkip={skip} />;
  }
  return (
    <SheetScreen
      title="Count all"
      footer={<Button grow label="Done" testID="sheet-save" onPress={leave} />}
    >
      <EmptyState
        icon="checkmark-done-outline"
        title={ids.length === 0 ? "Everything was counted today" : "That is the whole cupboard"}
        hint={
          ids.length === 0
            ? undefined
            : `${counted(ids.length - skipped.size, "item")} counted, ${skipped.size} skipped`
        }
      />
    </SheetScreen>
  );
}
