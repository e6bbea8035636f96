import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/layout/EmptyState";
import { hasPlace } from "@/rules/shops";
import { dotted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { shopsByName } from "@/store/selectors";
import { AddBar } from "../shared/lists/AddBar";
import { ListCard } from "../shared/lists/ListCard";
import { goTo } from "../shared/navigation";
import { PageList } from "../shared/lists/PageList";
import { TabPage } from "../shared/lists/TabPage";
import { ShopMap } from "./map/ShopMap";

const addShop = () => goTo.shopForm();

export function ShopsScreen() {
  const shops = useShopper(shopsByName);
  const zoom = useShopper((state) => state.household.settings.zoom);
  const pins = useMemo(() => shops.filter(hasPlace), [shops]);

  if (shops.length === 0) {
    return (
      <TabPage>
        <EmptyState
          icon="storefront-outline"
          title="No shops yet"
          hint="Give a shop its place, and checks made near it get that shop."
          action={{ label: "Add your first shop", onPress: addShop }}
        />
      </TabPage>
    );
  }
  return (
    <TabPage footer={<AddBar label="Add shop" testID="add-shop" onPress={addShop} />}>
      <PageList
        data={shops}
        keyExtractor={(shop) => shop.id}
        ListHeaderComponent={
          <View style={styles.map}>
            {pins.length > 0 && <ShopMap pins={pins} zoom={zoom} onPressPin={goTo.shopForm} />}
          </View>
        }
        renderItem={({ item: shop }) => (
          <ListCard
            testID="shop-row"
            subject={shop}
            meta={dotted(
              hasPlace(shop) ? `${shop.lat.toFixed(4)}, ${shop.lng.toFixed(4)}` : "No place",
              shop.note
            )}
            onPress={() => goTo.shopForm(shop.id)}
          />
        )}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ map: { marginVertical: 6 } });
