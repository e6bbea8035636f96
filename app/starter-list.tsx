export { StarterScreen as default } from "@/domains/items/starter/StarterScreen";
