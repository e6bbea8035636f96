/* eslint-disable import/no-restricted-paths -- It draws the sheets of other domains. */
import { Activity, memo, useState } from "react";
import { addCheck } from "@/rules/checks/checks";
import { engine } from "@/store";
import { linesSoonestOut } from "@/store/selectors";
import { CheckEditor } from "../../checklist/editor/CheckEditor";
import { StockSheet } from "../../stock/sheet/StockSheet";

function likeliestSubject() {
  const [line] = linesSoonestOut(engine.store.getState());
  if (!line) return undefined;
  const { id } = line.item;
  return {
    line,
    check: engine.preview((draft) => addCheck(draft, id))?.draft.household.checks.get(id),
  };
}

/** Renders the two commonest sheets unseen and with no effects, so that their code has run once. */
export const Rehearsal = memo(function Rehearsal() {
  const [subject] = useState(likeliestSubject);
  if (!subject) return null;
  const { line, check } = subject;
  return (
    <Activity mode="hidden">
      {check && <CheckEditor item={line.item} line={check} />}
      <StockSheet line={line} />
    </Activity>
  );
});
