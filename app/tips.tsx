export { TipsScreen as default } from "@/domains/stock/tips/TipsScreen";
