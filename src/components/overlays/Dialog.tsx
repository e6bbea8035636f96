import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADIUS, SPACE, themed } from "@/theme";
import { Backdrop } from "./Backdrop";
import { Button } from "../controls/Button";
import { Label } from "../Label";
import { Overlay } from "./Overlay";
import { Row } from "../layout/Row";

interface Answer {
  label: string;
  onPress: () => unknown;
}

export interface DialogProps {
  title: string;
  message: string;
  confirm: Answer & { disabled?: boolean };
  /** A second way forward. */
  other?: Answer;
  cancelLabel?: string;
  /** The confirming answer destroys something. */
  danger?: boolean;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirm,
  other,
  cancelLabel = "Cancel",
  danger,
  onCancel,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onCancel}>
      <Backdrop place="center" onPress={onCancel}>
        <View style={styles.box}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
            tabIndex={0}
          >
            <Label type="header" role="heading" maxScale={1.5}>
              {title}
            </Label>
            <Label color="secondary">{message}</Label>
            {children}
          </ScrollView>
          <Row wrap style={styles.answers}>
            {other && <Button kind="quiet" testID="dialog-other" style={styles.other} {...other} />}
            <Button
              grow
              kind="quiet"
              label={cancelLabel}
              testID="dialog-cancel"
              onPress={onCancel}
            />

            <Button
              grow
              kind={danger ? "danger" : "primary"}
              testID="dialog-confirm"
              {...confirm}
            />
          </Row>
        </View>
      </Backdrop>
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  box: {
    width: "90%",
    maxWidth: 420,
    flexShrink: 1,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  body: { padding: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.sm },
  other: { width: "100%" },
  answers: { padding: SPACE.md },
}));
