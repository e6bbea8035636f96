export { PasteScreen as default } from "@/domains/items/paste/PasteScreen";
