import { router, useSegments } from "expo-router";
import { useEffect, useState } from "react";

/** Closes a sheet that the start address names, as it still can just after the sheet was closed. */
export function StartOnTab() {
  const [[firstSegment]] = useState(useSegments());
  useEffect(() => {
    if (firstSegment && firstSegment !== "(tabs)") router.dismissTo("/");
  }, [firstSegment]);
  return null;
}
