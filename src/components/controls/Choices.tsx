import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { Box } from "../bare/Box";
import { Chip } from "./Chip";
import { Label } from "../Label";
import { Row } from "../layout/Row";

interface Props<T> {
  label: string;
  hideLabel?: boolean;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => unknown;
  testID?: string;
  /** Shown after the last choice. */
  children?: ReactNode;
}

export function Choices<T>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  testID,
  children,
}: Props<T>) {
  return (
    <Box style={styles.choices}>
      {!hideLabel && <Label type="strong">{label}</Label>}
      <Row wrap role="radiogroup" aria-label={label} testID={testID}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.xs } });
