export { PastShopSheet as default } from "@/domains/history/pastShop/PastShopSheet";
