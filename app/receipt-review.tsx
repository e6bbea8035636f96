export { ReceiptSheet as default } from "@/domains/checklist/ReceiptSheet";
