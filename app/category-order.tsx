export { CategoryOrderSheet as default } from "@/domains/checklist/check/options/CategoryOrderSheet";
