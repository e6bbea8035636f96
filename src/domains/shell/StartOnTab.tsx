import { router, useSegments } from "expo-router";
import { useEffect, useState } from "react";
import { reopenKeptForm } from "../shared/forms/useKeptForm";

/**
 * Closes a sheet that the start address names, as it still can just after the sheet was closed.
 * Only a form that the system cut short opens again.
 */
export function StartOnTab() {
  const [[firstSegment]] = useState(useSegments());
  useEffect(() => {
    if (firstSegment && firstSegment !== "(tabs)") router.dismissTo("/");
    void reopenKeptForm();
  }, [firstSegment]);
  return null;
}
