import { useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import { RouteOverlay } from "@/components/overlays/RouteOverlay";
import { Sheet, type SheetProps } from "@/components/overlays/Sheet";
import { actions } from "@/store";
import { SIZE, SPACE } from "@/theme";
import { DiscardGuard } from "./DiscardGuard";
import { NoticeToast } from "../NoticeToast";
import { useLeave } from "./useLeave";

interface Props extends Omit<SheetProps, "onClose" | "toast"> {
  /** Something has been entered, so every way out asks first. */
  unsaved?: boolean;
}

/** A sheet that is a route of its own. */
export function SheetScreen({ unsaved = false, ...props }: Props) {
  const { close } = useLeave();
  // An Undo for something done behind the sheet would read as being about the sheet.
  useLayoutEffect(() => actions.dismissToast(), []);
  return (
    <RouteOverlay label={props.title} onClose={close}>
      <Sheet
        {...props}
        onClose={close}
        toast={<NoticeToast style={styles.toast} errorStyle={styles.error} />}
      />
      {unsaved && <DiscardGuard />}
    </RouteOverlay>
  );
}

const styles = StyleSheet.create({
  // Over the title, so that its coming and going moves and hides no control.
  toast: { position: "absolute", top: SPACE.xs, left: SPACE.sm, right: SIZE.touch + SPACE.xs },
  error: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
});
