export { AwayScreen as default } from "@/domains/stock/AwayScreen";
