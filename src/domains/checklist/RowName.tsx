import { Label } from "@/components/Label";
import { typeStyle } from "@/theme";

/** Set tight, so that two lines of a long name fit in a row. */
export const RowName = ({ name, lines }: { name: string; lines: number }) => (
  <Label type="title" numberOfLines={lines} style={{ lineHeight: typeStyle("body").lineHeight }}>
    {name}
  </Label>
);
