import { useEffect, useState } from "react";
import { engine } from "@/store";

const currentNotice = () => engine.store.getState().notice;

/**
 * The store's notice. A flick's follows its row by one frame, and does not wait for the rest of the
 * flick's transition, as Undo may be tapped at once.
 */
export function useNotice() {
  const [notice, setNotice] = useState(currentNotice);
  useEffect(() => {
    const catchUp = () => setNotice(currentNotice());
    catchUp();
    return engine.store.subscribe((now, before) => {
      if (now.notice === before.notice) return;
      catchUp();
      requestAnimationFrame(catchUp);
    });
  }, []);
  return notice;
}
