export { CheckEditorScreen as default } from "@/domains/checklist/editor/CheckEditorScreen";
