import type { FieldValues } from "react-hook-form";
import type { FieldRule } from "@/rules/model/fields";
import { numberProblem } from "./formValues";
import { type EntryProps, TextEntry } from "./TextEntry";

interface NumberEntryProps<Values extends FieldValues> extends EntryProps<Values> {
  rule: FieldRule;
  optional?: boolean;
}

export function NumberEntry<Values extends FieldValues>({
  rule,
  optional,
  ...rest
}: NumberEntryProps<Values>) {
  return (
    <TextEntry
      inputMode="decimal"
      selectTextOnFocus
      problem={(text) => (optional && text.trim() === "" ? undefined : numberProblem(text, rule))}
      {...rest}
    />
  );
}
