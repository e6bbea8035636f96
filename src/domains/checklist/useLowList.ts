import { useMemo, useState } from "react";
import { categoriesOf, inCategory } from "@/rules/overview";
import { useShopper } from "@/store";
import { allLowLines } from "@/store/selectors";

/** The low items that are not on the check yet, soonest out first. */
export function useLowList() {
  const low = useShopper(allLowLines);
  const checks = useShopper((state) => state.household.checks);
  const [category, setCategory] = useState<string>();

  const unchecked = useMemo(() => low.filter((line) => !checks.has(line.item.id)), [low, checks]);
  const categories = useMemo(() => categoriesOf(unchecked.map((line) => line.item)), [unchecked]);
  const lines =
    category === undefined
      ? unchecked
      : unchecked.filter((line) => inCategory(line.item, category));
  // A filter that has run dry must not pass for "nothing is low".
  if (category !== undefined && lines.length === 0) setCategory(undefined);

  return { lines, category, setCategory, categories, lowCount: low.length };
}

export type LowList = ReturnType<typeof useLowList>;
