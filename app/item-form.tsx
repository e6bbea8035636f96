export { ItemFormScreen as default } from "@/domains/items/form/ItemFormScreen";
