import { useCallback, useState } from "react";

/** The keys that have been tapped an odd number of times. `toggle` never changes. */
export function useToggled() {
  const [toggled, setToggled] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback(
    (key: string) =>
      setToggled((before) => {
        const after = new Set(before);
        if (!after.delete(key)) after.add(key);
        return after;
      }),
    []
  );
  return [toggled, toggle] as const;
}
