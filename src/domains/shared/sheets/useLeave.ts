import { useNavigation } from "expo-router";
import { useCallback } from "react";

/** Closes this route's sheet. A second call does nothing, so it can never close what lies behind. */
export function useLeave() {
  const navigation = useNavigation();
  const leave = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  /** A sheet stays open, with what was typed, when its save fails. */
  async function leaveOnceSaved(saving: Promise<boolean | undefined>): Promise<boolean> {
    const saved = (await saving) === true;
    if (saved) leave();
    return saved;
  }
  return { leave, leaveOnceSaved };
}
