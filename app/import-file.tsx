export { ImportScreen as default } from "@/domains/transfer/import/ImportScreen";
