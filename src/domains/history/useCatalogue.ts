import { useShallow } from "zustand/react/shallow";
import type { Catalogue } from "@/rules/history/filter";
import { useShopper } from "@/store";

/** The same object until an item or a shop changes. */
export const useCatalogue = (): Catalogue =>
  useShopper(useShallow(({ household: { items, shops } }) => ({ items, shops })));
