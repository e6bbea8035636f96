export { HomeScreen as default } from "@/domains/checklist/HomeScreen";
