import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/layout/EmptyState";
import { Row } from "@/components/layout/Row";
import { Pill } from "@/components/Pill";
import { isNotBoughtLately } from "@/rules/stock/order/lowOrder";
import { counted } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";
import { lowLinesToCheck } from "@/store/selectors";
import { useStacked } from "@/theme";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { TidyQuestion } from "./TidyQuestion";
import { useUndoSteps } from "./useUndoSteps";

/** The place in the walk is read from the data, so Undo steps back by itself. */
export function TidyUpScreen() {
  const { leave } = useLeave();
  const stacked = useStacked();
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
        badge={walk.size > 0 && stepBack}
        footer={<Button grow label="Done" testID="sheet-save" onPress={leave} />}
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
  const stopTheRest = left.length > 1 && (
    <Button
      grow
      kind="quietDanger"
      label={`Stop tracking the rest (${left.length})`}
      testID="tidy-stop-rest"
      onPress={() => actions.stopTracking(left.map(({ item }) => item.id))}
    />
  );
  return (
    <SheetScreen
      title="Tidy up"
      badge={
        <Row>
          {stepBack}
          <Pill label={`${walk.size - left.length + 1} of ${walk.size}`} />
        </Row>
      }
      footer={
        <>
          {!stacked && stopTheRest}
          <Button grow kind="quiet" label="Skip" onPress={skip} />
        </>
      }
    >
      <TidyQuestion line={line} />
      {stacked && stopTheRest}
    </SheetScreen>
  );
}
