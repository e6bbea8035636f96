import { useLayoutEffect } from "react";
import { RouteOverlay } from "@/components/RouteOverlay";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { actions } from "@/store";
import { NoticeToast } from "./NoticeToast";
import { useLeave } from "./useLeave";

/** A sheet that is a route of its own. */
export function SheetScreen(props: Omit<SheetProps, "onClose" | "toast">) {
  const { leave } = useLeave();
  // An Undo for something done behind the sheet would read as being about the sheet.
  useLayoutEffect(actions.dismissToast, []);
  return (
    <RouteOverlay label={props.title} onClose={leave}>
      <Sheet {...props} onClose={leave} toast={<NoticeToast />} />
    </RouteOverlay>
  );
}
