export { ReceiptSheet as default } from "@/domains/checklist/receipt/ReceiptSheet";
