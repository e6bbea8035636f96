export { StockSheetScreen as default } from "@/domains/stock/StockSheetScreen";
