export { StockSheetScreen as default } from "@/domains/stock/sheet/StockSheetScreen";
