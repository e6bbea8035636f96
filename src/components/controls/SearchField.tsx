import { type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { RADIUS, SPACE, themed, typeStyle, useColors } from "@/theme";
import { Box } from "../bare/Box";
import { Icon } from "../Icon";
import { LONGEST_LINE } from "./Field";
import { IconButton } from "./IconButton";

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...rest }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Box style={[styles.box, focused && styles.focused]}>
      <Icon name="search-outline" size={18} />
      <TextInput
        testID="search"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().secondary}
        maxLength={LONGEST_LINE}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...rest}
      />
      {rest.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondary"
          onPress={() => rest.onChangeText("")}
        />
      )}
    </Box>
  );
}

const useStyles = themed((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    ...typeStyle("input"),
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: SPACE.sm,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
