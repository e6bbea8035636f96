import { useMemo, useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { formatDay } from "@/rules/text/days";
import { type HistoryFilter, NO_SHOP } from "@/rules/history/historyQuery";
import { inNameOrder } from "@/rules/stock/overview";
import { counted, describeRange, dotted } from "@/rules/text/wording";
import { useItem, useShopper, useToday } from "@/store";
import { itemsByName } from "@/store/selectors";
import { PickerSheet } from "../shared/pickers/PickerSheet";
import { DateFilterSheet } from "./DateFilterSheet";
import { isFiltered, narrowFilter, replaceFilter } from "./filter";

type Facet = "item" | "shop" | "dates";

export function FilterChips({ filter }: { filter: HistoryFilter }) {
  const { itemId, shopKey, range, month } = filter;
  const [picking, setPicking] = useState<Facet>();
  const today = useToday();
  const items = useShopper(itemsByName);
  const item = useItem(itemId);
  const history = useShopper((state) => state.history);
  const liveShops = useShopper((state) => state.household.shops);
  const shops = useMemo(
    () =>
      inNameOrder(
        [...history.index.shops].map(([id, { name = "No shop", count }]) => ({
          id,
          name: liveShops.get(id)?.name ?? name,
          meta: dotted(
            counted(count, "purchase"),
            id !== NO_SHOP && !liveShops.has(id) && "deleted"
          ),
        }))
      ),
    [history, liveShops]
  );
  const close = () => setPicking(undefined);

  /** An idle chip opens its picker. An active one names its filter, and clears it. */
  const chip = (facet: Facet, idle: string, active: string | undefined, cleared: HistoryFilter) =>
    active === undefined ? (
      <Chip
        label={idle}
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
  const shopName = shops.find((shop) => shop.id === shopKey)?.name ?? "Deleted shop";
  const dates = month ? formatDay(month, "MMMM yyyy") : range && describeRange(range, today);

  return (
    <Row wrap>
      {chip("item", "All items", itemId && (item?.name ?? "Deleted item"), { itemId: undefined })}
      {chip("shop", "All shops", shopKey === undefined ? undefined : shopName, {
        shopKey: undefined,
      })}
      {chip("dates", "Any date", dates, month ? { month: undefined } : { range: undefined })}
      {isFiltered(filter) && (
        <Chip label="Clear all" testID="filter-clear" onPress={() => replaceFilter({})} />
      )}
      {picking === "item" && (
        <PickerSheet
          title="Item"
          options={items}
          metaOf={(option) =>
            dotted(counted(history.index.ofItem(option.id).length, "purchase"), option.category)
          }
          onPick={(id) => narrowFilter({ itemId: id })}
          onClose={close}
        />
      )}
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
