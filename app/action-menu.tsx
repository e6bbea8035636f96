export { ActionMenu as default } from "@/domains/transfer/ActionMenu";
