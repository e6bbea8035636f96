import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { View, type ViewStyle } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Toast } from "@/components/overlays/Toast";
import { actions, engine } from "@/store";
import { useNotice } from "./useNotice";

const undo = () => void actions.undo();
const dismiss = () => actions.notify(undefined);

/** The store's notice. Every screen has a place for it, and the one in front shows it. */
export function NoticeToast({
  style,
  errorStyle = style,
}: {
  style: ViewStyle;
  errorStyle?: ViewStyle;
}) {
  const notice = useNotice();
  const inFront = useIsFocused();

  // An error that has been seen goes with the screen that showed it.
  useEffect(() => {
    if (!notice?.isError || !inFront) return undefined;
    let seen = false;
    requestAnimationFrame(() => (seen = true));
    return () => {
      if (seen && engine.store.getState().notice === notice) dismiss();
    };
  }, [notice, inFront]);

  if (!notice || !inFront) return null;

  const { message, isError, undoable, held } = notice;

  return (
    <View style={isError ? errorStyle : style}>
      <Toast message={message} isError={isError}>
        {undoable && (
          <Button kind="link" label="Undo" maxScale={1.5} testID="toast-undo" onPress={undo} />
        )}
        {(isError || held) && (
          <IconButton icon="close" label="Dismiss" color="secondary" onPress={dismiss} />
        )}
      </Toast>
    </View>
  );
}
