import type { ReactNode } from "react";
import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { FIELD } from "@/rules/model/fields";
import { MAX_COUNTED } from "@/rules/model/limits";
import { StepperEntry } from "../../shared/forms/StepperEntry";
import type { CountForm } from "./useCountForm";

const QUICK_COUNTS = [
  { label: "Half", quantity: 0.5 },
  { label: "1", quantity: 1 },
  { label: "2", quantity: 2 },
];

interface Props {
  count: CountForm;
  /** Further chips, on either side of the quick counts. */
  before?: ReactNode;
  after?: ReactNode;
}

export function CountFields({ count, before, after }: Props) {
  return (
    <>
      <StepperEntry
        form={count.form}
        label="How many do you have now?"
        rule={FIELD.countedQuantity}
        min={0}
        max={MAX_COUNTED}
      />
      <Row wrap justify="center">
        {before}
        {QUICK_COUNTS.map(({ label, quantity }) => (
          <Chip key={label} label={label} onPress={() => count.enter(quantity)} />
        ))}
        {after}
      </Row>
    </>
  );
}
