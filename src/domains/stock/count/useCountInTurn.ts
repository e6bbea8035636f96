import { useState } from "react";
import { useStockLine } from "../../shared/useStockLine";
import { countEntry } from "../entry/questions";
import { saveEntries, useHasTip } from "../entry/saveEntries";
import { useCountForm } from "../entry/useCountForm";
import type { Ask } from "../entry/useQuestion";

/**
 * The item on show, and its count. It gives way to `nextId` only once nothing of it is typed, being
 * saved or left to say, so neither Undo nor a failed save takes a figure away.
 */
export function useCountInTurn(nextId: string | undefined, ask: Ask) {
  const [shownId, setShownId] = useState(nextId);
  const [stage, setStage] = useState<"counting" | "saving" | "tip">("counting");
  const line = useStockLine(shownId);
  const count = useCountForm(line?.estimate ?? 0);
  const hasTip = useHasTip(shownId);
  if (stage === "tip" && !hasTip) setStage("counting");
  if (stage === "counting" && !count.entered && shownId !== nextId) setShownId(nextId);

  async function save(counted = count.read()): Promise<boolean> {
    if (!line || !counted || stage !== "counting") return false;
    setStage("saving");
    const entry = await countEntry(ask, line.item, counted.quantity);
    const outcome = entry ? await saveEntries(line.item, [entry]) : "failed";
    if (outcome !== "failed") count.clear();
    setStage(outcome === "newTip" ? "tip" : "counting");
    return outcome !== "failed";
  }

  return { line, count, save, tipShown: stage === "tip", leaveTip: () => setStage("counting") };
}
