export { CountAllScreen as default } from "@/domains/stock/CountAllScreen";
