export { StockScreen as default } from "@/domains/stock/StockScreen";
