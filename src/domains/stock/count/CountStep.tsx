import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { LiveLabel } from "@/components/LiveLabel";
import { explainEstimate, explainRunOut } from "@/rules/stock/explain";
import type { StockLine } from "@/rules/stock/overview";
import { useToday } from "@/store";
import { Thumb } from "../../shared/Thumb";
import { CountFields } from "../entry/CountFields";
import { TipAfterCount } from "../entry/TipAfterCount";
import type { CountForm } from "../entry/useCountForm";

interface Props {
  line: StockLine;
  count: CountForm;
  /** The item has just been counted, and that has brought a tip about. */
  tipShown: boolean;
}

export function CountStep({ line, count, tipShown }: Props) {
  const { item, stock } = line;
  const today = useToday();
  return (
    <>
      <Row>
        <Thumb {...item} />
        <LiveLabel type="header" testID="count-name">
          {item.name}
        </LiveLabel>
      </Row>
      {tipShown ? (
        <TipAfterCount line={line} />
      ) : (
        <>
          <CountFields count={count} />
          <Label type="meta" color="secondary" testID="stock-working">
            {explainEstimate(item, stock, today)} {explainRunOut(item, stock, today)}
          </Label>
        </>
      )}
    </>
  );
}
