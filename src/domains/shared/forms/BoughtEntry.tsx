import type { TextInputProps } from "react-native";
import { FIELD } from "@/rules/model/fields";
import { MAX_BOUGHT } from "@/rules/model/limits";
import type { PurchaseForm } from "./purchaseForm";
import { StepperEntry } from "./StepperEntry";

/** How many were bought. */
export const BoughtEntry = (props: TextInputProps & { form: PurchaseForm }) => (
  <StepperEntry label="Quantity" rule={FIELD.boughtQuantity} min={1} max={MAX_BOUGHT} {...props} />
);
