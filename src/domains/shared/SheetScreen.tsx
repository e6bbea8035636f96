import { StyleSheet } from "react-native";
import { RouteOverlay } from "@/components/RouteOverlay";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { SPACE } from "@/theme";
import { NoticeToast } from "./NoticeToast";
import { useLeave } from "./useLeave";

/** A sheet that is a route of its own. */
export function SheetScreen(props: Omit<SheetProps, "onClose" | "toast">) {
  const { leave } = useLeave();
  return (
    <RouteOverlay label={props.title} onClose={leave}>
      <Sheet {...props} onClose={leave} toast={<NoticeToast style={styles.toast} />} />
    </RouteOverlay>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
});
