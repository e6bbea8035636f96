export { InstallScreen as default } from "@/domains/transfer/InstallScreen";
