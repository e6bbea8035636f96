import { useState } from "react";
import type { NewItem } from "@/rules/starter/newItems";
import { actions } from "@/store";
import { useLeave } from "../../shared/sheets/useLeave";

/** Adds many items. The sheet then closes, unless the stock of some was guessed. */
export function useAddItems() {
  const { leave } = useLeave();
  const [guessedIds, setGuessedIds] = useState<readonly string[]>();

  async function add(wanted: readonly NewItem[], people?: number): Promise<boolean> {
    const added = await actions.addItems(wanted, people);
    if (!added) return false;
    const guessed = added.filter(({ stockGuessed }) => stockGuessed);
    if (guessed.length > 0) setGuessedIds(guessed.map(({ id }) => id));
    else leave();
    return true;
  }

  return { add, guessedIds };
}
