import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { FootBar } from "@/components/layout/FootBar";
import { hasPlace } from "@/rules/shops";
import { useShopper } from "@/store";
import { shopsByName } from "@/store/selectors";
import { goTo } from "../shared/navigation";
import { PageList } from "../shared/lists/PageList";
import { TabPage } from "../shared/lists/TabPage";
import { ShopMap } from "./map/ShopMap";
import { ShopRow } from "./ShopRow";

const addShop = () => goTo.shopForm();
const IMPORT = { label: "Import", testID: "import-shops", onPress: () => goTo.importFile("shops") };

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
          hint="Give a shop its place, and it is filled in when you buy there."
          action={{ label: "Add your first shop", onPress: addShop }}
        >
          <Button kind="link" {...IMPORT} />
        </EmptyState>
      </TabPage>
    );
  }
  return (
    <TabPage
      footer={
        <FootBar>
          <Button kind="quiet" {...IMPORT} />
          <Button grow icon="add" label="Add shop" testID="add-shop" onPress={addShop} />
        </FootBar>
      }
    >
      <PageList
        data={shops}
        keyExtractor={(shop) => shop.id}
        ListHeaderComponent={
          <Box style={styles.map}>
            {pins.length > 0 && <ShopMap pins={pins} zoom={zoom} onPressPin={goTo.shopForm} />}
          </Box>
        }
        renderItem={({ item: shop }) => <ShopRow shop={shop} />}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ map: { marginVertical: 6 } });
