import type { Draft } from "@/rules/model/draft";

export const nameOf = (draft: Draft, itemId: string): string =>
  draft.household.items.get(itemId)?.name ?? "";
