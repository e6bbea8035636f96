export { TabFrame as default } from "@/domains/shell/TabFrame";
