import { useCallback, useLayoutEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { RouteOverlay } from "@/components/overlays/RouteOverlay";
import { Sheet, type SheetProps } from "@/components/overlays/Sheet";
import { actions } from "@/store";
import { SIZE, SPACE } from "@/theme";
import { DiscardDialog } from "./DiscardDialog";
import { NoticeToast } from "../NoticeToast";
import { useBackButton } from "./useBackButton";
import { useLeave } from "./useLeave";

interface Props extends Omit<SheetProps, "onClose" | "onPressOutside" | "toast"> {
  /** A figure has been entered, which only the Close button may drop without asking. */
  unsaved?: boolean;
}

/** A sheet that is a route of its own. */
export function SheetScreen({ unsaved = false, ...props }: Props) {
  const { leave } = useLeave();
  const [asking, setAsking] = useState(false);
  const ask = useCallback(() => setAsking(true), []);
  const dismiss = unsaved ? ask : leave;
  useBackButton(unsaved, ask);
  // An Undo for something done behind the sheet would read as being about the sheet.
  useLayoutEffect(() => actions.dismissToast(), []);
  return (
    <RouteOverlay label={props.title} onClose={dismiss}>
      <Sheet
        {...props}
        onClose={leave}
        onPressOutside={dismiss}
        toast={<NoticeToast style={styles.toast} errorStyle={styles.error} />}
      />
      {asking && <DiscardDialog onDiscard={leave} onKeep={() => setAsking(false)} />}
    </RouteOverlay>
  );
}

const styles = StyleSheet.create({
  // Over the title, so that its coming and going moves and hides no control.
  toast: { position: "absolute", top: SPACE.xs, left: SPACE.sm, right: SIZE.touch + SPACE.xs },
  error: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
});
