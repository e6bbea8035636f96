export { EntrySheet as default } from "@/domains/history/EntrySheet";
