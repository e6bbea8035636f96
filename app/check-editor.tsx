export { CheckEditorScreen as default } from "@/domains/checklist/CheckEditorScreen";
