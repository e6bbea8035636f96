import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { ImagePicker, type ImagePickerProps } from "../pickers/ImagePicker";

interface Props<Values extends FieldValues> extends Pick<ImagePickerProps, "subject" | "children"> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  subjectName?: string;
}

/** A form's image. The field is blank when there is none. */
export function ImageEntry<Values extends FieldValues>({
  control,
  name,
  subjectName = "",
  ...rest
}: Props<Values>) {
  const { field } = useController({ control, name });
  return (
    <ImagePicker
      {...rest}
      name={subjectName}
      uri={field.value || undefined}
      onChange={(uri) => field.onChange(uri ?? "")}
    />
  );
}
