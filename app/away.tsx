export { AwayScreen as default } from "@/domains/stock/away/AwayScreen";
