import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { RADIUS, SPACE, themed, typeStyle, useColors } from "@/theme";
import { Box } from "../bare/Box";
import { Label } from "../Label";
import { LiveLabel } from "../LiveLabel";
import { Row } from "../layout/Row";

/** Far past every field's own limit. It spares the screen from laying out a pasted book. */
export const LONGEST_LINE = 250;

export interface FieldProps extends TextInputProps {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** For a field whose message is shown elsewhere. */
  "aria-invalid"?: boolean;
  /** Large and centred, for the one number that a sheet is about. */
  figure?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  figure,
  before,
  after,
  onFocus,
  onBlur,
  "aria-invalid": invalid = error !== undefined,
  ...rest
}: FieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Box style={styles.field}>
      {!hideLabel && <Label type="strong">{label}</Label>}
      <Row>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          maxLength={rest.multiline ? undefined : LONGEST_LINE}
          placeholderTextColor={colors.secondary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            figure && styles.figure,
            focused && styles.focused,
            invalid && styles.invalid,
          ]}
          {...rest}
        />
        {after}
      </Row>
      {error !== undefined && (
        <LiveLabel type="meta" color="danger" role="alert">
          {error}
        </LiveLabel>
      )}
      {error === undefined && hint !== undefined && (
        <Label type="meta" color="secondary">
          {hint}
        </Label>
      )}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  field: { gap: SPACE.xs },
  input: {
    ...typeStyle("input"),
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  figure: { ...typeStyle("figure"), minHeight: 60, textAlign: "center" },
  focused: { borderColor: colors.accent, outlineColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
