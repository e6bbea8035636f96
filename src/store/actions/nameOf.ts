import type { Draft } from "@/rules/draft";

export const nameOf = (draft: Draft, itemId: string): string =>
  draft.household.items.get(itemId)?.name ?? "";
