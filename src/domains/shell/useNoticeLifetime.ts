import { useEffect } from "react";
import { counted } from "@/rules/text/wording";
import { announce, isAssistiveInUse } from "@/services/assistive";
import { engine } from "@/store";
import type { Notice } from "@/store/state";

const TOAST_MS = 5000;

/** Speaks each notice, and takes it away after five seconds unless someone needs longer. */
export function useNoticeLifetime(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const isShown = (notice: Notice) => engine.store.getState().notice === notice;

    async function present(notice: Notice) {
      announce(notice.message);
      if (notice.isError) return;
      timer = setTimeout(() => engine.notify(undefined), TOAST_MS);
      const hold = notice.undoable && (await isAssistiveInUse());
      if (hold && isShown(notice)) engine.notify({ ...notice, held: true });
    }

    const unsubscribe = engine.store.subscribe(({ notice, household }, earlier) => {
      // A rollover shows a receipt and no toast, so it is spoken here.
      const booked = household.receipt === earlier.household.receipt ? 0 : household.receipt.size;
      if (booked > 0 && !notice && earlier.status === "ready")
        announce(`${counted(booked, "item")} added to stock`);
      if (notice === earlier.notice) return;
      clearTimeout(timer);
      if (notice && !notice.held) void present(notice);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);
}
