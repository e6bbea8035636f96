import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/layout/EmptyState";
import { Pill } from "@/components/Pill";
import { isNotBoughtLately } from "@/rules/stock/order/lowOrder";
import { counted } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";
import { lowLinesToCheck } from "@/store/selectors";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { TidyQuestion } from "./TidyQuestion";
import { useUndoSteps } from "./useUndoSteps";

/** The place in the walk is read from the data, so Undo steps back by itself. */
export function TidyUpScreen() {
  const { leave } = useLeave();
  const doubted = useShopper(lowLinesToCheck).filter(isNotBoughtLately);
  const [walk] = useState(() => new Set(doubted.map(({ item }) => item.id)));
  const [skipped, setSkipped] = useState<ReadonlySet<string>>(new Set());
  const left = doubted.filter(({ item }) => walk.has(item.id) && !skipped.has(item.id));
  const [line] = left;

  const canUndo = useUndoSteps();
  const stepBack = (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo the last answer"
      testID="tidy-undo"
      disabled={!canUndo}
      onPress={actions.undo}
    />
  );

  if (!line) {
    return (
      <SheetScreen
        title="Tidy up"
        footer={
          <>
            {walk.size > 0 && stepBack}
            <Button grow label="Done" testID="sheet-save" onPress={leave} />
          </>
        }
      >
        <EmptyState
          inSheet
          icon="checkmark-done-outline"
          title={walk.size === 0 ? "Nothing to tidy up" : "That is all of them"}
          hint={skipped.size > 0 ? `${counted(skipped.size, "item")} skipped` : undefined}
        />
      </SheetScreen>
    );
  }

  const skip = async () => {
    setSkipped(new Set(skipped).add(line.item.id));
    return true;
  };
  return (
    <SheetScreen
      title="Tidy up"
      badge={<Pill label={`${walk.size - left.length + 1} of ${walk.size}`} />}
      footer={
        <>
          {stepBack}
          <Button grow kind="quiet" label="Skip" onPress={skip} />
        </>
      }
    >
      <TidyQuestion line={line} />
      {/* It stays for the last item too, or the answers would slide under a finger. */}
      {walk.size > 1 && (
        <Button
          kind="quietDanger"
          label={`Stop tracking the rest (${left.length})`}
          testID="tidy-stop-rest"
          onPress={() => actions.stopTracking(left.map(({ item }) => item.id))}
        />
      )}
    </SheetScreen>
  );
}
