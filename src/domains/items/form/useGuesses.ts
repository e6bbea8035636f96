import { useEffect, useRef } from "react";
import type { UseFormReturn } from "react-hook-form";
import { differences } from "@/rules/model/draft";
import { guessedDetails } from "@/rules/starter/guess";
import { useShopper } from "@/store";
import { type ItemValues, toValues } from "./itemValues";
import { restated } from "./rateValues";

const GUESSABLE = ["unitLabel", "category", "perishable", "consumptionValue", "period"] as const;

/** A period means nothing without its number, so whoever gave one gave both. */
const partOf = <Name extends string>(field: Name) =>
  field === "period" ? "consumptionValue" : field;

function guessedValues({ name, way }: ItemValues, people: number | undefined): ItemValues {
  const guess = guessedDetails(name, people);
  const blank = toValues(undefined);
  if (!guess) return blank;
  const { unitLabel, category = "", perishable = false } = guess;
  // The starter list knows nothing of uses.
  const rate = way !== "usesPerDay" && restated(guess, way);
  return { ...blank, unitLabel, category, perishable, ...rate };
}

/** True when the form could be left with nothing of the shopper's lost but the name. */
export const holdsOnlyAName = (values: ItemValues, people: number | undefined): boolean =>
  !differences({ ...guessedValues(values, people), name: values.name, way: values.way }, values);

/**
 * While a new item's name is one that the starter list knows, fills in the fields that the shopper
 * has left alone. Gives a way to empty the form for the next item, but for a category they typed.
 */
export function useGuesses(form: UseFormReturn<ItemValues>, isNew: boolean): () => void {
  const { subscribe, setValue, getValues, getFieldState, reset } = form;
  const people = useShopper((state) => state.household.settings.people);
  const givenBy = useRef(new Map<string, "shopper" | "guess">());

  useEffect(() => {
    function fillIn(values: ItemValues) {
      const [guess, blank] = [guessedValues(values, people), toValues(undefined)];
      const isFree = (part: keyof ItemValues) =>
        givenBy.current.has(part)
          ? givenBy.current.get(part) === "guess"
          : values[part] === blank[part];
      const stale = GUESSABLE.filter(
        (field) => isFree(partOf(field)) && values[field] !== guess[field]
      );
      for (const field of stale) {
        givenBy.current.set(partOf(field), "guess");
        setValue(field, guess[field], { shouldValidate: getFieldState(field).invalid });
      }
    }

    if (!isNew) return undefined;
    return subscribe({
      formState: { values: true },
      callback({ values, name, type }) {
        if (type !== "change" || name === undefined) return;
        givenBy.current.set(partOf(name), "shopper");
        if (name === "name" || name === "way") fillIn(values);
      },
    });
  }, [subscribe, setValue, getFieldState, isNew, people]);

  return () => {
    const category = givenBy.current.get("category") === "guess" ? "" : getValues("category");
    givenBy.current.clear();
    reset({ ...toValues(undefined), category });
  };
}
