import { Label } from "@/components/Label";
import { tightLines } from "@/theme";

/** Set tight, so that two lines of a long name fit in a row. */
export const RowName = ({ name, lines }: { name: string; lines: number }) => (
  <Label type="title" numberOfLines={lines} style={tightLines()}>
    {name}
  </Label>
);
