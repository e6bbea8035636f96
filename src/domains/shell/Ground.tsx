import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { TOUCH_WATCH } from "@/services/platform/touches";
import { SystemScheme, themed } from "@/theme";
import { BackupQuestion } from "../shared/backup/BackupQuestion";

function Page({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={useStyles().page} {...TOUCH_WATCH}>
      {children}
    </GestureHandlerRootView>
  );
}

/** What every screen stands on: the colour scheme, its page colour and the root of gestures. */
export function Ground({ children }: { children: ReactNode }) {
  return (
    <SystemScheme>
      <Page>
        {children}
        <BackupQuestion />
      </Page>
    </SystemScheme>
  );
}

const useStyles = themed((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
