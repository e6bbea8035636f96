import { type Ref, useMemo, useState } from "react";
import type { TextInput } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { SearchField } from "@/components/controls/SearchField";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import type { Item } from "@/rules/model";
import { FIELD, problemWith } from "@/rules/model/fields";
import { meantBy } from "@/rules/text/meant";
import { useShopper } from "@/store";
import { linesMostOftenBought } from "@/store/selectors";
import { NEXT_KEY } from "../../shared/forms/nextKey";

const OFFERED = 24;

interface Props {
  ref: Ref<TextInput>;
  /** Items that have a line. Only a search offers them again. */
  entered: ReadonlySet<string | undefined>;
  /** Is given an item or a new name, and resolves to whether it was taken. */
  onPick: (thing: Item | string) => Promise<boolean>;
}

/** What to add next: the items most often bought, or those that match what is typed. */
export function ItemFinder({ ref, entered, onPick }: Props) {
  const [query, setQuery] = useState("");
  const name = query.trim();
  const lines = useShopper(linesMostOftenBought);
  const items = useMemo(() => lines.map((line) => line.item), [lines]);
  const { isNew, likely, doubtful } = useMemo(() => meantBy(items, name), [items, name]);
  const offered = [...likely, ...doubtful]
    .filter((item) => name || !entered.has(item.id))
    .slice(0, OFFERED);
  const problem = isNew ? problemWith(FIELD.name, name) : undefined;

  async function pick(thing: Item | string) {
    if (await onPick(thing)) setQuery("");
  }

  return (
    <>
      <SearchField
        {...NEXT_KEY}
        ref={ref}
        label={entered.size > 0 ? "What else?" : "What did you buy?"}
        testID="picker-search"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => name && !problem && pick(likely[0] ?? name)}
      />
      <Row wrap>
        {offered.map((item) => (
          <Chip
            key={item.id}
            label={item.name}
            accent={item === likely[0] && name !== ""}
            testID="past-item"
            onPress={() => pick(item)}
          />
        ))}
        {isNew && !problem && (
          <Chip
            label={`Add “${name}”`}
            accent={likely.length === 0}
            testID="create-item"
            onPress={() => pick(name)}
          />
        )}
      </Row>
      {problem !== undefined && (
        <Label type="meta" color="danger" role="alert">
          The name {problem}
        </Label>
      )}
    </>
  );
}
