import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Row } from "@/components/layout/Row";
import { ProgressLine } from "@/components/ProgressLine";
import { counted } from "@/rules/text/wording";
import { DiscardDialog } from "../../shared/sheets/DiscardDialog";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { useQuestion } from "../entry/useQuestion";
import { CountStep } from "./CountStep";
import { ScopeChip } from "./ScopeChip";
import { useCountInTurn } from "./useCountInTurn";
import { useWalk } from "./useWalk";

/** Resolves to `true`, which makes its button ignore the second half of a double tap. */
const asStep = (step: () => void) => async () => {
  step();
  return true;
};

/** One sheet from the first item to the summary, so the main button and Undo stay where they are. */
export function CountAllScreen() {
  const { leave } = useLeave();
  const { ask, dialog } = useQuestion();
  const { scope, nextId, skipped, skip, start } = useWalk();
  const { line, count, save, tipShown, leaveTip } = useCountInTurn(nextId, ask);
  const [moving, setMoving] = useState<{ on: () => void }>();
  const moveOn = (on: () => void) => (count.entered ? setMoving({ on }) : on());
  const total = scope.itemIds.length;
  const passed = line ? scope.itemIds.indexOf(line.item.id) : total;

  function mainButton() {
    if (!line) return { label: "Done", onPress: leave };
    if (tipShown) return { label: "Next", onPress: asStep(leaveTip) };
    return { label: count.entered ? "Save count" : "That's right", onPress: () => save() };
  }

  return (
    <SheetScreen
      title="Count all"
      unsaved={count.entered}
      footer={
        <>
          {line && !tipShown && (
            <>
              <Button
                kind="quiet"
                label="Skip"
                onPress={asStep(() => moveOn(() => skip(line.item.id)))}
              />
              <Button kind="quiet" label="Out" onPress={() => save({ quantity: 0 })} />
            </>
          )}
          <Button grow testID="sheet-save" {...mainButton()} />
        </>
      }
    >
      {total > 0 && (
        <Row wrap>
          <ProgressLine
            label={`${Math.min(passed + 1, total)} of ${total}`}
            fraction={passed / total}
          />
          <ScopeChip scope={scope} onChange={(next) => moveOn(() => start(next))} />
        </Row>
      )}
      {line ? (
        <CountStep line={line} count={count} tipShown={tipShown} />
      ) : (
        <EmptyState
          inSheet
          icon="checkmark-done-outline"
          title={total === 0 ? "Everything was counted today" : "That is all of them"}
          hint={
            total === 0
              ? undefined
              : `${counted(total - skipped, "item")} counted, ${skipped} skipped`
          }
        />
      )}
      {dialog}
      {moving && (
        <DiscardDialog
          onDiscard={() => {
            setMoving(undefined);
            count.clear();
            moving.on();
          }}
          onKeep={() => setMoving(undefined)}
        />
      )}
    </SheetScreen>
  );
}
