export { HistoryScreen as default } from "@/domains/history/HistoryScreen";
