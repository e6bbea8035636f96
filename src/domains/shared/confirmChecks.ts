import { haptics } from "@/services/haptics";
import { actions, engine } from "@/store";

export async function confirmChecks(): Promise<boolean> {
  const anyOpen = engine.store.getState().household.checks.size > 0;
  const saved = await actions.confirmChecks();
  if (saved && anyOpen) haptics.success();
  return saved;
}
