import { useMemo, useState } from "react";
import type { LineKey } from "@/rules/purchases/lines";
import { lineCents } from "@/rules/text/money";
import { actions, useShopper } from "@/store";
import { lineToPrice, type LineToPrice } from "@/store/lines";
import { submit } from "../../shared/forms/formValues";
import { type PriceField, typedUnitPrice } from "../../shared/forms/priceInput";
import { turnTo, usePurchaseForm } from "../../shared/forms/purchaseForm";
import { useLeave } from "../../shared/sheets/useLeave";

/** History can hand over years of entries. This many are priced at a sitting. */
const LONGEST_WALK = 100;

const isUnpriced = ({ line }: LineToPrice) => lineCents(line) === undefined;

const priced = ({ key: { id, itemId } }: LineToPrice, unitPrice: number | undefined) =>
  unitPrice === undefined ? [] : [{ id, itemId, unitPrice }];

/** One form for one line after another. Each price is saved as the walk moves on from it. */
export function usePricingWalk(keys: readonly LineKey[]) {
  const { leaveOnceSaved } = useLeave();
  const household = useShopper((state) => state.household);
  const history = useShopper((state) => state.history);
  const steps = useMemo(
    () =>
      keys.slice(0, LONGEST_WALK).flatMap((key) => lineToPrice({ household, history }, key) ?? []),
    [keys, household, history]
  );
  const [at, setAt] = useState(0);
  const [filledIn, setFilledIn] = useState(false);
  const [field, setField] = useState<PriceField>("total");
  const step = steps[at];
  const blankAt = (place: number) => ({ quantity: steps[place]?.line.quantity ?? 1 });
  const form = usePurchaseForm(blankAt(at));

  /** Moves on before the save has ended, so that no keystroke is lost, and comes back if it fails. */
  async function saveAndGo(prices: ReturnType<typeof priced>, next: number) {
    const saving = actions.priceLines(prices);
    if (!steps[next]) return leaveOnceSaved(saving);
    const typed = form.getValues("price");
    if ("field" in typed) setField(typed.field);
    turnTo(form, blankAt(next));
    setAt(next);
    if (await saving) return true;
    turnTo(form, blankAt(at));
    form.setValue("price", typed, { shouldDirty: true });
    setAt(at);
    return false;
  }

  const withTypedPrice = (go: (unitPrice: number | undefined) => Promise<boolean>) =>
    submit(form, ({ price }) => go(typedUnitPrice(price, blankAt(at).quantity)));

  if (!step) return undefined;
  const later = steps.slice(at + 1).filter(isUnpriced);
  const rest = isUnpriced(step) ? [step, ...later] : later;
  // After "Use last prices", only the lines that had none are left to visit.
  const following = steps.findIndex(
    (other, place) => place > at && (!filledIn || isUnpriced(other))
  );
  const moveTo = (place: number) =>
    withTypedPrice((typed) => saveAndGo(priced(step, typed), place));
  return {
    form,
    field,
    step,
    at,
    count: steps.length,
    waiting: Math.max(0, keys.length - LONGEST_WALK),
    isLast: following < 0,
    /** The unpriced lines from this one on. */
    rest,
    back: () => moveTo(at - 1),
    next: () => moveTo(following),
    skip: () => saveAndGo([], following),
    takeLastPrice: () => saveAndGo(priced(step, step.last?.unitPrice), following),
    takeLastPrices: () =>
      withTypedPrice((typed) => {
        const filled = typed === undefined ? rest : later;
        const prices = filled.flatMap((other) => priced(other, other.last?.unitPrice));
        const next = steps.findIndex((other) => filled.includes(other) && !other.last);
        setFilledIn(true);
        return saveAndGo([...priced(step, typed), ...prices], next);
      }),
  };
}
