export { UnknownRoute as default } from "@/domains/shell/UnknownRoute";
