import { formatDay } from "@/rules/text/days";
import type { Day } from "@/rules/model";
import { counted, dotted } from "@/rules/text/wording";
import { allLowLines, listedItems, rememberLast } from "@/store/selectors";
import type { ShopperState } from "@/store/state";

export interface TabInfo {
  route: string;
  title: string;
  icon: "home" | "cube" | "storefront" | "layers" | "time" | "settings";
  subtitle: (state: ShopperState) => string;
}

const dayInFull = rememberLast((day: Day) => formatDay(day, "EEEE d MMMM"));
const itemCount = (state: ShopperState) => counted(listedItems(state).length, "item");

export const TABS: readonly TabInfo[] = [
  {
    route: "index",
    title: "Home",
    icon: "home",
    subtitle: ({ today }) => dayInFull(today),
  },
  { route: "items", title: "Items", icon: "cube", subtitle: itemCount },
  {
    route: "shops",
    title: "Shops",
    icon: "storefront",
    subtitle: ({ household }) => counted(household.shops.size, "shop"),
  },
  {
    route: "stock",
    title: "Stock",
    icon: "layers",
    subtitle: (state) => dotted(itemCount(state), `${allLowLines(state).length} low`),
  },
  {
    route: "history",
    title: "History",
    icon: "time",
    subtitle: ({ history: { index } }) =>
      index.complete ? counted(index.entries.length, "purchase") : "Loading…",
  },
  { route: "system", title: "System", icon: "settings", subtitle: () => "Stored on this device" },
];
