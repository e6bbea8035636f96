export { RestoreScreen as default } from "@/domains/transfer/RestoreScreen";
