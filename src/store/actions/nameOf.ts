import type { Draft } from "@/rules/model/draft";
import { counted } from "@/rules/text/wording";

export const nameOf = (draft: Draft, itemId: string): string =>
  draft.household.items.get(itemId)?.name ?? "";

/** "Rice", "3 items" */
export const nameOrCount = (
  draft: Draft,
  [first, ...others]: readonly { itemId: string }[],
  noun = "item"
): string =>
  first && others.length === 0 ? nameOf(draft, first.itemId) : counted(others.length + 1, noun);
