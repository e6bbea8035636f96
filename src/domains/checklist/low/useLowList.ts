import { useMemo, useState } from "react";
import { categoriesOf, inCategory } from "@/rules/stock/overview";
import { useShopperSoon } from "@/store";
import { lowLinesToCheck } from "@/store/selectors";

/** The low items that are not on the check yet, soonest out first. */
export function useLowList() {
  // A flicked row hides itself at once. The rest close up after it has landed on the check.
  const lines = useShopperSoon(lowLinesToCheck);
  const [category, setCategory] = useState<string>();
  const list = useMemo(() => {
    const items = lines.map((line) => line.item);
    const shown =
      category === undefined ? items : items.filter((item) => inCategory(item, category));
    return {
      ids: shown.map((item) => item.id),
      categories: categoriesOf(items),
      category,
      setCategory,
    };
  }, [lines, category]);
  // A filter that has run dry must not pass for "nothing is low".
  if (category !== undefined && list.ids.length === 0) setCategory(undefined);
  return list;
}

export type LowList = ReturnType<typeof useLowList>;
