export { AddToCheckSheet as default } from "@/domains/checklist/check/add/AddToCheckSheet";
