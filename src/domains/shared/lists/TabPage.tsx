import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme";
import { NoticeToast } from "../NoticeToast";

/** The body of a scrolling tab, with the toast floating over its foot. */
export function TabPage({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  return (
    <>
      <View style={styles.page}>
        {children}
        <NoticeToast style={styles.toast} />
      </View>
      {footer}
    </>
  );
}

/** Leaves room to scroll the last row clear of the toast. */
export const PAGE_PADDING = {
  paddingHorizontal: SPACE.md,
  paddingTop: SPACE.xs,
  paddingBottom: 72,
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  toast: { position: "absolute", left: SPACE.md, right: SPACE.md, bottom: SPACE.sm },
});
