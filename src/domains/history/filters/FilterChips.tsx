import { useMemo, useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { shopChoices } from "@/rules/history/choices";
import { categoryName, type HistoryFilter } from "@/rules/history/filter";
import { periodName } from "@/rules/history/periods";
import { NO_SHOP } from "@/rules/history/shopDirectory";
import { capitalised } from "@/rules/text/wording";
import { useItem, useShopper } from "@/store";
import { PickerSheet } from "../../shared/pickers/PickerSheet";
import { isFiltered, narrowFilter, replaceFilter, useHistoryFilter } from "../filter";
import { DateFilterSheet } from "./DateFilterSheet";
import { ItemFilterSheet } from "./ItemFilterSheet";

type Facet = "item" | "shop" | "dates" | "category";

export function FilterChips() {
  const filter = useHistoryFilter();
  const { itemId, shopKey, category, range } = filter;
  const [picking, setPicking] = useState<Facet>();
  const item = useItem(itemId);
  const history = useShopper((state) => state.history);
  const liveShops = useShopper((state) => state.household.shops);
  const needsShops = shopKey !== undefined || picking === "shop";
  const shops = useMemo(
    () => (needsShops ? shopChoices(history.index.sums, liveShops) : []),
    [needsShops, history, liveShops]
  );
  const close = () => setPicking(undefined);

  /** An idle chip opens its picker. An active one names its filter, and clears it. */
  const chip = (facet: Facet, active: string | undefined, cleared: HistoryFilter) =>
    active === undefined ? (
      <Chip
        label={capitalised(facet)}
        aria-label={`Filter by ${facet}`}
        icon="chevron-down"
        testID={`filter-${facet}`}
        onPress={() => setPicking(facet)}
      />
    ) : (
      <Chip
        accent
        label={active}
        aria-label={`Clear filter: ${active}`}
        icon="close"
        testID={`filter-${facet}`}
        onPress={() => narrowFilter(cleared)}
      />
    );
  const shopName = (key: string) =>
    (shops.find((shop) => shop.id === key) ?? liveShops.get(key))?.name ??
    (key === NO_SHOP ? "No shop" : "Deleted shop");

  return (
    <Row wrap>
      {category !== undefined && chip("category", categoryName(category), { category: undefined })}
      {chip("item", itemId && (item?.name ?? "Deleted item"), { itemId: undefined })}
      {chip("shop", shopKey === undefined ? undefined : shopName(shopKey), {
        shopKey: undefined,
      })}
      {chip("dates", range && periodName(range), { range: undefined })}
      {isFiltered(filter) && (
        <Chip
          label="Clear"
          aria-label="Clear all filters"
          testID="filter-clear"
          onPress={() => replaceFilter({})}
        />
      )}
      {picking === "item" && <ItemFilterSheet onClose={close} />}
      {picking === "shop" && (
        <PickerSheet
          title="Shop"
          options={shops}
          metaOf={(shop) => shop.meta}
          onPick={(id) => narrowFilter({ shopKey: id })}
          onClose={close}
        />
      )}
      {picking === "dates" && <DateFilterSheet onClose={close} />}
    </Row>
  );
}
