import { Button } from "@/components/controls/Button";
import { LiveLabel } from "@/components/LiveLabel";
import { ProgressLine } from "@/components/ProgressLine";
import { Row } from "@/components/layout/Row";
import type { StockLine } from "@/rules/stock/overview";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { Thumb } from "../shared/Thumb";
import { CountFields } from "./CountFields";
import { useCountForm } from "./useCountForm";
import { Working } from "./Working";

interface Props {
  line: StockLine;
  position: number;
  total: number;
  onSkip: () => Promise<boolean>;
}

/** The main button stays in one place from item to item, under the thumb. */
export function CountStep({ line, position, total, onSkip }: Props) {
  const { item } = line;
  const count = useCountForm(line, (saving) => saving);
  return (
    <SheetScreen
      title="Count all"
      unsaved={count.edited}
      footer={
        <>
          <Button kind="quiet" label="Skip" onPress={onSkip} />
          <Button
            grow
            label={count.edited ? "Save count" : "That's right"}
            testID="sheet-save"
            onPress={count.edited ? count.save : count.agree}
          />
        </>
      }
    >
      <ProgressLine label={`${position} of ${total}`} fraction={(position - 1) / total} />
      <Row>
        <Thumb name={item.name} imageUri={item.imageUri} />
        <LiveLabel type="header" testID="count-name">
          {item.name}
        </LiveLabel>
      </Row>
      <Working line={line} />
      <CountFields form={count.form} />
      {count.question}
    </SheetScreen>
  );
}
