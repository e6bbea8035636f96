import { memo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCheckConfirm } from "../../../shared/useCheckConfirm";

export const ConfirmButton = memo(function ConfirmButton({ disabled }: { disabled: boolean }) {
  const { confirm, question } = useCheckConfirm();
  return (
    <>
      <Button
        label="Check confirm"
        testID="check-confirm"

        disabled={disabled}
        onPress={confirm}
        style={styles.button}
      />
      {question}
    </>
  );
});

const styles = StyleSheet.create({ button: { paddingHorizontal: 10 } });
