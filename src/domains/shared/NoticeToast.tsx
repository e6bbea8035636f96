import { useIsFocused } from "expo-router";
import { View, type ViewStyle } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Toast } from "@/components/Toast";
import { actions, useShopper, useShopperSoon } from "@/store";
import { goTo } from "./navigation";

interface Props {
  style: ViewStyle;
  errorStyle?: ViewStyle;
}

const undo = () => void actions.undo();
const dismiss = () => actions.notify(undefined);

function LatestNotice({ style, errorStyle = style }: Props) {
  const notice = useShopperSoon((state) => state.notice);
  if (!notice) return null;

  const { message, isError, undoable, correctItemId, held } = notice;
  function correctStock() {
    dismiss();
    if (correctItemId) goTo.stockSheet(correctItemId);
    else goTo.stock();
  }

  return (
    <View style={isError ? errorStyle : style}>
      <Toast message={message} isError={isError}>
        {correctItemId !== undefined && (
          <Button kind="link" label="Correct stock" onPress={correctStock} />
        )}
        {undoable && <Button kind="link" label="Undo" testID="toast-undo" onPress={undo} />}
        {(isError || held) && (
          <IconButton icon="close" label="Dismiss" color="secondary" onPress={dismiss} />
        )}
      </Toast>
    </View>
  );
}

/** The store's notice. Every screen has a place for it, and the one in front shows it. */
export function NoticeToast(props: Props) {
  // New words can wait a frame. New buttons cannot, as Undo may be tapped at once.
  const buttons = useShopper(
    ({ notice }) =>
      notice && JSON.stringify([notice.isError, notice.undoable, notice.correctItemId])
  );
  const inFront = useIsFocused();
  return buttons && inFront ? <LatestNotice key={buttons} {...props} /> : null;
}
