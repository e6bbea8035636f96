import { Button } from "@/components/controls/Button";
import { Row } from "@/components/layout/Row";
import { actions, useShopper } from "@/store";
import { ShopPicker } from "../../../shared/pickers/ShopPicker";
import { useShopChoice } from "../../../shared/pickers/useShopChoice";
import { useLeave } from "../../../shared/sheets/useLeave";

/** Gives one shop to many lines. */
export function ShopForAll() {
  const { leaveOnceSaved } = useLeave();
  const all = [...useShopper((state) => state.household.checks).values()];
  const ticked = all.filter((check) => !check.planned);
  const blank = all.filter((check) => check.shopId === undefined);
  const trolley = ticked.length > 0 ? ticked : all;
  const agreed = trolley.every((check) => check.shopId === trolley[0]?.shopId);
  const shop = useShopChoice(agreed ? trolley[0] : undefined);

  const isPart = (lines: readonly unknown[]) => lines.length > 0 && lines.length < all.length;
  const setShop = (rows: "all" | "ticked" | "blank") =>
    leaveOnceSaved(actions.setShopOnChecks(shop.shopId, rows));

  return (
    <>
      <ShopPicker label="One shop for many lines" choice={shop} />
      {shop.ranked.length > 0 && (
        <Row wrap>
          {isPart(ticked) && (
            <Button
              grow
              kind="quiet"
              label={`Set on ${ticked.length} ticked`}
              disabled={!shop.decided}
              onPress={() => setShop("ticked")}
            />
          )}
          <Button
            grow
            kind="quiet"
            label={`Set on all ${all.length}`}
            disabled={!shop.decided}
            onPress={() => setShop("all")}
          />
          {/* An unticked line shows its usual shop, so it would not look as if it had none. */}
          {ticked.length === all.length && isPart(blank) && (
            <Button
              grow
              kind="quiet"
              label={`Set on ${blank.length} with no shop`}
              disabled={shop.shopId === undefined}
              onPress={() => setShop("blank")}
            />
          )}
        </Row>
      )}
    </>
  );
}
