import { haptics } from "@/services/haptics";
import { actions } from "@/store";

export async function confirmChecks(): Promise<boolean> {
  const saved = await actions.confirmChecks();
  if (saved) haptics.success();
  return saved;
}
