export { CountAllScreen as default } from "@/domains/stock/count/CountAllScreen";
