export { ShopsScreen as default } from "@/domains/shops/ShopsScreen";
