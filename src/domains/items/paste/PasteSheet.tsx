import { useDeferredValue, useMemo, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Field } from "@/components/controls/Field";
import type { Household } from "@/rules/model";
import type { Outcome } from "@/rules/starter/paste/outcomes";
import { listReader, type Pasted } from "@/rules/starter/paste/read";
import { localDecimalMark } from "@/services/locale";
import { useShopper } from "@/store";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useToggled } from "../useToggled";
import { PastedRow } from "./PastedRow";

interface Props<Entry> {
  hint: string;
  outcomeOf: (thing: Pasted, household: Household) => Outcome<Entry>;
  saveLabel: (count: number) => string;
  onAdd: (entries: readonly Entry[]) => Promise<boolean>;
}

/** A text, and under it what each of its lines would add. */
export function PasteSheet<Entry>({ hint, outcomeOf, saveLabel, onAdd }: Props<Entry>) {
  const household = useShopper((state) => state.household);
  const [typed, setTyped] = useState("");
  const text = useDeferredValue(typed);
  const [overruled, overrule] = useToggled();

  const read = useMemo(() => listReader(household.items, localDecimalMark()), [household.items]);
  const { things, problem } = useMemo(() => read(text), [read, text]);
  const rows = useMemo(
    () => things.map((thing) => ({ thing, ...outcomeOf(thing, household) })),
    [things, outcomeOf, household]
  );
  // A line starts out chosen unless it looks like a heading, and a tap says the opposite.
  const isWanted = ({ key, maybeHeading }: Pasted) => overruled.has(key) === maybeHeading;
  const entries = rows.flatMap(({ thing, entry }) => (entry && isWanted(thing) ? [entry] : []));

  return (
    <SheetScreen
      tall
      title="Paste a list"
      unsaved={typed.trim() !== ""}
      footer={
        <Button
          grow
          testID="sheet-save"
          label={entries.length > 0 ? saveLabel(entries.length) : "Add"}
          disabled={entries.length === 0}
          onPress={() => onAdd(entries)}
        />
      }
    >
      <PageList
        data={rows}
        extraData={overruled}
        keyExtractor={({ thing }) => thing.key}
        ListHeaderComponent={
          <Field
            multiline
            numberOfLines={5}
            testID="field-list"
            label="One thing a line"
            placeholder={"2x milk\neggs 12\nbread"}
            hint={hint}
            error={problem}
            value={typed}
            onChangeText={setTyped}
          />
        }
        renderItem={({ item: { thing, entry, caption } }) => (
          <PastedRow
            subject={thing.item ?? thing}
            caption={caption}
            chosen={entry === undefined ? undefined : isWanted(thing)}
            onPress={() => overrule(thing.key)}
          />
        )}
      />
    </SheetScreen>
  );
}
