import { useDeferredValue, useMemo } from "react";
import { type Control, useWatch } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { Callout } from "@/components/layout/Callout";
import { nameTakenBy } from "@/rules/items";
import type { Item } from "@/rules/model";
import { FIELD, problemWith } from "@/rules/model/fields";
import { knownThing } from "@/rules/starter/known";
import { similarlyNamed } from "@/rules/text/similarNames";
import { useShopper } from "@/store";
import { listedItems } from "@/store/selectors";
import { TextEntry } from "../../shared/forms/TextEntry";
import { goTo } from "../../shared/navigation";
import type { ItemValues } from "./itemValues";
import { holdsOnlyAName } from "./useGuesses";

interface Props {
  control: Control<ItemValues>;
  /** The item as it is saved, when it is not new. */
  item: Item | undefined;
}

export function NameField({ control, item }: Props) {
  const items = useShopper((state) => state.household.items);
  const listed = useShopper(listedItems);
  const name = useDeferredValue(useWatch({ control, name: "name" }));
  const people = useShopper((state) => state.household.settings.people);
  const onlyAName = useWatch({ control, compute: (values) => holdsOnlyAName(values, people) });
  const similar = useMemo(() => {
    const others = listed.filter(({ id }) => id !== item?.id);
    return name === item?.name ? undefined : similarlyNamed(others, name);
  }, [listed, name, item]);

  function problem(text: string) {
    const taken = nameTakenBy(items, text, item?.id);
    const holder = taken && `${taken.oneOff ? "the one-off purchase " : ""}“${taken.name}”`;
    return problemWith(FIELD.name, text.trim()) ?? (holder && `is taken by ${holder}`);
  }

  return (
    <>
      <TextEntry
        control={control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        hint={!item && knownThing(name) ? "The rest is filled in with a guess." : undefined}
        problem={problem}
      />
      {similar && (
        <Callout
          tone="accent"
          icon="help-circle-outline"
          testID="did-you-mean"
          text={`Did you mean “${similar.name}”? It is in Items already.`}
        >
          {item || !onlyAName ? undefined : (
            <Button kind="link" label="Open it" onPress={() => goTo.itemForm(similar.id)} />
          )}
        </Callout>
      )}
    </>
  );
}
