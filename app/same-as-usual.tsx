export { SameAsUsualSheet as default } from "@/domains/checklist/check/add/SameAsUsualSheet";
