import { Label } from "@/components/Label";
import type { Shop } from "@/rules/model";
import { hasPlace } from "@/rules/shops";
import { ListCard } from "../shared/lists/ListCard";
import { goTo } from "../shared/navigation";

export const ShopRow = ({ shop }: { shop: Shop }) => (
  <ListCard
    testID="shop-row"
    subject={shop}
    meta={hasPlace(shop) ? `${shop.lat.toFixed(4)}, ${shop.lng.toFixed(4)}` : "No place"}
    onPress={() => goTo.shopForm(shop.id)}
  >
    {shop.note ? (
      <Label type="meta" color="secondary" numberOfLines={2}>
        {shop.note}
      </Label>
    ) : null}
  </ListCard>
);
