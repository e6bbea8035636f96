import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { Field, type FieldProps } from "@/components/controls/Field";
import { capitalised } from "@/rules/text/wording";

export interface EntryProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** What a message calls the field, when its label will not do. */
  subject?: string;
}

interface Props<Values extends FieldValues> extends EntryProps<Values> {
  /** What is wrong with the text, completing "<Subject> …". */
  problem: (text: string, values: Values) => string | undefined;
}

/** A form's field, with its message beside it. */
export function TextEntry<Values extends FieldValues>({
  control,
  name,
  subject,
  problem,
  ...rest
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (text, values) => problem(text, values) ?? true },
  });
  return (
    <Field
      ref={ref}
      testID={`field-${name}`}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && capitalised(`${subject ?? rest.label} ${error.message}`)}
      {...rest}
    />
  );
}
