export { ItemFormScreen as default } from "@/domains/items/ItemFormScreen";
