import { FIELD } from "@/rules/model/fields";
import { lineCents, toCents } from "@/rules/text/money";
import { numberProblem, priceAsTyped, typedNumber } from "./formValues";

export type PriceField = "unitPrice" | "total";

/**
 * A price in a form: the text of the field that was last typed in, or a unit price that was stored
 * or tapped. That one is kept exactly, though its field shows only two decimals.
 */
export type PriceInput = { field: PriceField; text: string } | { kept: number | undefined };

/** A total's unit price is not rounded, so that multiplying it back gives the same cents. */
export function typedUnitPrice(price: PriceInput, quantity: number): number | undefined {
  if (!("field" in price)) return price.kept;
  const typed = typedNumber(price.text, FIELD.typedPrice);
  return typed !== undefined && price.field === "total" ? typed / quantity : typed;
}

/** Completes "Price …". Blank is no problem: it means unknown. */
export const priceProblem = (price: PriceInput): string | undefined =>
  "field" in price && price.text.trim() !== ""
    ? numberProblem(price.text, FIELD.typedPrice)
    : undefined;

/** What a field shows: what was typed in it, or else what follows from the price. */
export function priceText(price: PriceInput, field: PriceField, quantity: number): string {
  if ("field" in price && price.field === field) return price.text;
  const unitPrice = typedUnitPrice(price, quantity);
  if (unitPrice === undefined) return "";
  const cents = field === "total" ? lineCents({ quantity, unitPrice }) : toCents(unitPrice);
  return priceAsTyped(cents && cents / 100);
}
