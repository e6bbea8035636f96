import { Button } from "@/components/controls/Button";
import { Choices } from "@/components/controls/Choices";
import { MenuRow } from "@/components/controls/MenuRow";
import { Row } from "@/components/layout/Row";
import { checkListText } from "@/rules/checks/checkList";
import type { CheckOrder } from "@/rules/model";
import { shareText } from "@/services/files";
import { actions, useShopper } from "@/store";
import { attempt } from "../../shared/attempt";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { ShopPicker } from "../../shared/pickers/ShopPicker";
import { useLeave } from "../../shared/sheets/useLeave";
import { useShopChoice } from "../../shared/pickers/useShopChoice";

const ORDERS: { value: CheckOrder; label: string }[] = [
  { value: "added", label: "When added" },
  { value: "shop", label: "Shop" },
  { value: "category", label: "Category" },
];

export function CheckOptionsSheet() {
  const { leaveOnceSaved } = useLeave();
  const household = useShopper((state) => state.household);
  const shop = useShopChoice();
  const all = household.checks.size;
  const blank = [...household.checks.values()].filter((check) => check.shopId === undefined).length;
  const setShop = (rows: "all" | "blank") =>
    leaveOnceSaved(actions.setShopOnChecks(shop.shopId, rows));

  async function share() {
    const outcome = await attempt("The list could not be shared.", () =>
      shareText(checkListText(household))
    );
    if (outcome === "copied") actions.notify({ message: "List copied" });
  }

  return (
    <SheetScreen title="Purchase check">
      <Choices
        label="Order by"
        options={ORDERS}
        value={household.settings.checkOrder ?? "added"}
        onChange={(order) => leaveOnceSaved(actions.orderChecks(order))}
      />
      <ShopPicker choice={shop} />
      {household.shops.size > 0 && (
        <Row wrap>
          <Button
            grow
            label={`Set on all ${all}`}
            disabled={!shop.decided}
            onPress={() => setShop("all")}
          />
          {blank > 0 && blank < all && (
            <Button
              grow
              label={`Set on ${blank} with no shop`}
              disabled={shop.shopId === undefined}
              onPress={() => setShop("blank")}
            />
          )}
        </Row>
      )}
      <MenuRow icon="share-outline" label="Share as text" onPress={share} />
    </SheetScreen>
  );
}
