import type { Visit, VisitChange } from "@/rules/history/visits";

export interface VisitEditing {
  visit: Visit;
  onSave: (change: VisitChange) => void;
  onClose: () => void;
}
