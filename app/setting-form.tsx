export { SettingFormScreen as default } from "@/domains/settings/SettingFormScreen";
