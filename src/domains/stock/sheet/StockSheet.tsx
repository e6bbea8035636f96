import { useEffect, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { Pill } from "@/components/Pill";
import type { StockLine } from "@/rules/stock/overview";
import { actions, useOpenCheck } from "@/store";
import { useTextRoom } from "@/theme";
import { PurchaseFields } from "../../shared/forms/PurchaseFields";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { UrgencyPill } from "../../shared/UrgencyPill";
import { CountFields } from "../entry/CountFields";
import { saveEntries, useHasTip } from "../entry/saveEntries";
import { TipAfterCount } from "../entry/TipAfterCount";
import { useCountForm } from "../entry/useCountForm";
import { useQuestion } from "../entry/useQuestion";
import { useReplenishForm } from "../entry/useReplenishForm";
import { JustBookedNote } from "./JustBookedNote";
import { sheetEntries, type StockTask } from "./sheetEntries";
import { StockFacts } from "./StockFacts";
import { TaskRow } from "./TaskRow";
import { Working } from "./Working";

/** Below this height the count comes before the explanation, so that it needs no scrolling. */
const ROOM_TO_EXPLAIN_FIRST = 760;

const SAVE_LABELS = { count: "Save", replenish: "Add to stock", tip: "Done" };

export function StockSheet({ line }: { line: StockLine }) {
  "use memo";
  const { item } = line;
  const { leave, leaveOnceSaved } = useLeave();
  const [view, show] = useState<StockTask | "tip">("count");
  const explainFirst = useTextRoom().height >= ROOM_TO_EXPLAIN_FIRST;
  const check = useOpenCheck(item.id);
  const count = useCountForm(line.estimate);
  const purchase = useReplenishForm(check, view === "replenish");
  const { ask, dialog } = useQuestion();
  const unsaved = view !== "tip" && (count.entered || purchase.entered);

  // A form out of view has no fields to check, so it is checked as it comes back.
  const { form } = view === "replenish" ? purchase : count;
  useEffect(() => {
    if (form.formState.isDirty) void form.trigger();
  }, [form]);

  const hasTip = useHasTip(item.id);
  useEffect(() => {
    if (view === "tip" && !hasTip) leave();
  }, [view, hasTip, leave]);

  async function save(task: StockTask): Promise<boolean> {
    const entries = await sheetEntries(task, { item, count, purchase, ask, show });
    const outcome = entries ? await saveEntries(item, entries) : "failed";
    if (outcome === "newTip") show("tip");
    if (outcome === "saved") leave();
    return outcome !== "failed";
  }

  function addToCheck() {
    const adding = actions.addToCheck([item.id]);
    return unsaved ? adding : leaveOnceSaved(adding);
  }

  return (
    <SheetScreen
      title={item.name}
      unsaved={unsaved}
      badge={item.active ? <UrgencyPill outlook={line} /> : <Pill label="Not tracked" />}
      footer={
        <Button
          grow
          label={SAVE_LABELS[view]}
          testID="sheet-save"
          onPress={view === "tip" ? leave : () => save(view)}
        />
      }
    >
      {view === "count" && explainFirst && <Working line={line} />}
      {view === "tip" ? (
        <TipAfterCount line={line} />
      ) : (
        <TaskRow task={view} check={check} onChange={show} onAddToCheck={addToCheck} />
      )}
      {view === "count" && (
        <>
          <CountFields
            count={count}
            before={<Chip label="Out" onPress={() => count.enter(0)} />}
            after={<Chip label="That's right" onPress={() => save("count")} />}
          />
          {!explainFirst && <Working line={line} />}
          <StockFacts itemId={item.id} />
        </>
      )}
      {view === "replenish" && (
        <>
          <JustBookedNote item={item} />
          <PurchaseFields item={item} form={purchase.form} shop={purchase.shop} />
        </>
      )}
      {dialog}
    </SheetScreen>
  );
}
