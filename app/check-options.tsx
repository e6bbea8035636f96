export { CheckOptionsSheet as default } from "@/domains/checklist/check/options/CheckOptionsSheet";
