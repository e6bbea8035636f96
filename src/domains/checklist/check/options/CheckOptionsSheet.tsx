import { Choices } from "@/components/controls/Choices";
import { MenuRow } from "@/components/controls/MenuRow";
import { Toggle } from "@/components/controls/Toggle";
import { Label } from "@/components/Label";
import type { CheckOrder } from "@/rules/model";
import { actions, useShopper } from "@/store";
import { goTo } from "../../../shared/navigation";
import { SheetScreen } from "../../../shared/sheets/SheetScreen";
import { useLeave } from "../../../shared/sheets/useLeave";
import { ListActions } from "./ListActions";
import { ShopForAll } from "./ShopForAll";

const ORDERS: { value: CheckOrder | undefined; label: string }[] = [
  { value: undefined, label: "Auto" },
  { value: "category", label: "Category" },
  { value: "shop", label: "Shop" },
  { value: "added", label: "When added" },
];

export function CheckOptionsSheet() {
  const { leaveOnceSaved } = useLeave();
  const anyOpen = useShopper((state) => state.household.checks.size > 0);
  const settings = useShopper((state) => state.household.settings);
  return (
    <SheetScreen title="List options">
      {anyOpen && <ListActions />}
      <Choices
        label="Order by"
        options={ORDERS}
        value={settings.checkOrder}
        onChange={(order) => leaveOnceSaved(actions.orderChecks(order))}
      />
      {settings.checkOrder === undefined && (
        <Label type="meta" color="secondary">
          As added, and by category when the check is expanded
        </Label>
      )}
      <MenuRow
        icon="swap-vertical"
        label="Category order"
        hint="As you walk the shop"
        testID="category-order"
        onPress={goTo.categoryOrder}
      />
      <Toggle
        label="Always start a list"
        hint="A flick makes an unticked line, which waits"
        testID="field-alwaysList"
        value={settings.alwaysList === true}
        onChange={actions.setAlwaysList}
      />
      {anyOpen && <ShopForAll />}
    </SheetScreen>
  );
}
