export { AddToCheckSheet as default } from "@/domains/checklist/AddToCheckSheet";
