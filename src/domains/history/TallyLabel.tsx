import { Label, type LabelProps } from "@/components/Label";
import { type Tally, tallyParts } from "@/rules/text/money";
import { dotted } from "@/rules/text/wording";
import { useCurrency } from "@/store";

interface Props extends LabelProps {
  tally: Tally;
  /** Words before the amount. With them, the unpriced get a line of their own. */
  lead?: string;
}

/** An amount, and more quietly how many purchases it leaves out. */
export function TallyLabel({ tally, lead, ...rest }: Props) {
  const [amount, unpriced] = tallyParts(tally, useCurrency());
  return (
    <Label type="strong" {...rest}>
      {dotted(lead, amount)}
      {unpriced !== undefined && (
        <Label type="meta" color="secondary">
          {(lead ? "\n" : " ") + unpriced}
        </Label>
      )}
    </Label>
  );
}
