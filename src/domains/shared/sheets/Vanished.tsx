import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useLeave } from "./useLeave";

/** Stands in for a sheet whose subject no longer exists, and closes it. */
export function Vanished() {
  const { leave } = useLeave();
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) leave();
  }, [inFront, leave]);
  return null;
}
