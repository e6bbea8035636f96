export { CheckOptionsSheet as default } from "@/domains/checklist/CheckOptionsSheet";
