export { EntrySheet as default } from "@/domains/history/entry/EntrySheet";
