import { engine, useShopper } from "@/store";
import { useTask } from "./useTask";
import { WaysOut } from "./WaysOut";

/** Shown in place of the tabs when the stored data cannot be read. */
export function RecoveryScreen() {
  const fault = useShopper((state) => state.fault);
  return (
    <WaysOut
      testID="unreadable"
      title="Your data cannot be read"
      text={`${fault} Nothing has been changed or deleted.`}
      task={useTask()}
      onRetry={engine.open}
    />
  );
}
