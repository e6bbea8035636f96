export { ItemsScreen as default } from "@/domains/items/ItemsScreen";
