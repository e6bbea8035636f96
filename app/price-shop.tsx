export { PricingScreen as default } from "@/domains/checklist/pricing/PricingScreen";
