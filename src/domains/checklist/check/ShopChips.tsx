import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { SPACE } from "@/theme";
import type { CheckList } from "./useCheckList";

export function ShopChips({ list: { count, shops, shopName, showShop } }: { list: CheckList }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Lines to show"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {[{ name: undefined, count }, ...shops].map((shop) => (
        <Chip
          key={shop.name ?? ""}
          testID="shop-chip"
          label={`${shop.name ?? "All"} ${shop.count}`}
          chosen={shop.name === shopName}
          onPress={() => showShop(shop.name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: "flex-start", gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
