import { useLocalSearchParams } from "expo-router";
import { useShop } from "@/store";
import { Vanished } from "../shared/sheets/Vanished";
import { ShopForm } from "./ShopForm";

export function ShopFormScreen() {
  const { shopId } = useLocalSearchParams<{ shopId?: string }>();
  const shop = useShop(shopId);
  return shopId && !shop ? <Vanished /> : <ShopForm key={shopId} shop={shop} />;
}
