import { laterScreen } from "@/domains/shell/later/laterScreen";

export default laterScreen("PricingScreen");
