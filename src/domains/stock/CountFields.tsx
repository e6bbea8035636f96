import type { ReactNode } from "react";
import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { FIELD } from "@/rules/model/fields";
import { MAX_COUNTED } from "@/rules/model/limits";
import { asTyped } from "../shared/forms/formValues";
import { fill, type QuantityForm, StepperEntry } from "../shared/forms/StepperEntry";

const QUICK_COUNTS = [
  { label: "Out", quantity: 0 },
  { label: "Half", quantity: 0.5 },
  { label: "1", quantity: 1 },
  { label: "2", quantity: 2 },
];

/** `children` are further chips. */
export function CountFields({ form, children }: { form: QuantityForm; children?: ReactNode }) {
  return (
    <>
      <StepperEntry
        form={form}
        label="How many do you have now?"
        rule={FIELD.countedQuantity}
        min={0}
        max={MAX_COUNTED}
      />
      <Row wrap justify="center">
        {QUICK_COUNTS.map(({ label, quantity }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => fill(form, "quantity", asTyped(quantity))}
          />
        ))}
        {children}
      </Row>
    </>
  );
}
