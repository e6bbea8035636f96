import { useMemo, useState } from "react";
import { isNotBoughtLately } from "@/rules/stock/order/lowOrder";
import { categoriesOf, inCategory } from "@/rules/stock/overview";
import { useShopperSoon } from "@/store";
import { lowLinesToCheck } from "@/store/selectors";

/** The low items that are not on the check yet. */
export function useLowList() {
  // A flicked row hides itself at once. The rest close up after it has landed on the check.
  const lines = useShopperSoon(lowLinesToCheck);
  const [category, setCategory] = useState<string>();
  const list = useMemo(() => {
    const shown =
      category === undefined ? lines : lines.filter(({ item }) => inCategory(item, category));
    const ids = shown.map(({ item }) => item.id);
    const doubted = shown.findIndex(isNotBoughtLately);
    return {
      ids,
      /** Without those not bought lately, which come last. */
      wantedIds: doubted < 0 ? ids : ids.slice(0, doubted),
      hasNote: doubted >= 0,
      categories: categoriesOf(lines.map((line) => line.item)),
      category,
      setCategory,
    };
  }, [lines, category]);
  // A filter that has run dry must not pass for "nothing is low".
  if (category !== undefined && list.ids.length === 0) setCategory(undefined);
  return list;
}

export type LowList = ReturnType<typeof useLowList>;
