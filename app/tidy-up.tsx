export { TidyUpScreen as default } from "@/domains/checklist/low/TidyUpScreen";
