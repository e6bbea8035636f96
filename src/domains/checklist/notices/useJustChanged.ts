import { useEffect, useState } from "react";

/** Longer than a finger that is already on its way needs to land. */
const NOTICED_AFTER_MS = 450;

/** True for a moment after `value` changes. Its first value is no change. */
export function useJustChanged(value: unknown): boolean {
  const [noticed, setNoticed] = useState(value);
  useEffect(() => {
    if (value === noticed) return;
    const timer = setTimeout(() => setNoticed(value), NOTICED_AFTER_MS);
    return () => clearTimeout(timer);
  }, [value, noticed]);
  return value !== noticed;
}
