import { type Control, useController } from "react-hook-form";
import { Toggle } from "@/components/controls/Toggle";
import type { ItemValues } from "./itemValues";

interface Props {
  control: Control<ItemValues>;
  name: "perishable" | "active";
  label: string;
  hint: string;
}

export function ToggleEntry({ control, name, ...words }: Props) {
  const { value, onChange } = useController({ control, name }).field;
  return <Toggle testID={`field-${name}`} value={value} onChange={onChange} {...words} />;
}
