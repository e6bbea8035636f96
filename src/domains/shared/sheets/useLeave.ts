import { useNavigation } from "expo-router";
import { useMemo } from "react";

/** Marks an exit that the discard guard lets through. */
export const NOTHING_TO_LOSE = {};

/** The ways to close this route's sheet. A second call does nothing, so it spares what lies behind. */
export function useLeave() {
  const navigation = useNavigation();
  return useMemo(() => {
    function goBack(payload?: object) {
      if (navigation.isFocused()) navigation.dispatch({ type: "GO_BACK", payload });
    }
    return {
      /** The shopper wants out, and is asked first if something is unsaved. */
      close: () => goBack(),

      /** The sheet's work is done. */
      leave: () => goBack(NOTHING_TO_LOSE),

      /** A sheet stays open, with what was typed, when its save fails. */
      async leaveOnceSaved(saving: Promise<boolean | undefined>): Promise<boolean> {
        const saved = (await saving) === true;
        if (saved) goBack(NOTHING_TO_LOSE);
        return saved;
      },
    };
  }, [navigation]);
}
