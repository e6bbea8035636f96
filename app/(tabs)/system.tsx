export { SystemScreen as default } from "@/domains/settings/SystemScreen";
