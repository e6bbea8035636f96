export { ShopFormScreen as default } from "@/domains/shops/ShopFormScreen";
