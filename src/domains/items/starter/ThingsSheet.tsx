import { useDeferredValue, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { groupedBy } from "@/rules/groups";
import { detailsOf, USUAL_PEOPLE } from "@/rules/starter/guess";
import { searchThings, untrackedThings } from "@/rules/starter/offered";
import type { NewItem } from "@/rules/starter/newItems";
import { counted } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { listedItems } from "@/store/selectors";
import { SPACE, useStacked } from "@/theme";
import { goTo } from "../../shared/navigation";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useToggled } from "../useToggled";
import { PeopleStepper } from "./PeopleStepper";
import { Shelf } from "./Shelf";
import { type Narrowing, ThingFilter } from "./ThingFilter";

/** Enough to fill the screen. The rest follow after the first paint. */
const FIRST_TILES = 18;

interface Props {
  onAdd: (wanted: readonly NewItem[], people: number) => Promise<boolean>;
}

export function ThingsSheet({ onAdd }: Props) {
  const stacked = useStacked();
  const items = useShopper(listedItems);
  const savedPeople = useShopper((state) => state.household.settings.people);
  const [people, setPeople] = useState(savedPeople ?? USUAL_PEOPLE);
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [names, toggle] = useToggled();

  const offered = useMemo(() => untrackedThings(items), [items]);
  const matches = useMemo(
    () =>
      searchThings(offered, narrowing.query ?? "").filter(
        ({ category }) => category === (narrowing.category ?? category)
      ),
    [offered, narrowing]
  );
  const shown = useDeferredValue(matches, matches.slice(0, FIRST_TILES));
  const shownPeople = useDeferredValue(people);
  const chosen = offered.filter(({ name }) => names.has(name));

  const list = useRef<ScrollView>(null);
  function narrow(next: Narrowing) {
    setNarrowing(next);
    list.current?.scrollTo({ y: 0, animated: false });
  }

  const controls = (
    <>
      <PeopleStepper people={people} onChange={setPeople} />
      <ThingFilter things={offered} value={narrowing} onChange={narrow} />
    </>
  );
  return (
    <SheetScreen
      tall
      title="What do you keep at home?"
      unsaved={chosen.length > 0}
      footer={
        <>
          {!stacked && (
            <Button kind="quiet" label="Paste a list" onPress={() => goTo.pasteList("items")} />
          )}
          <Button
            grow
            testID="sheet-save"
            label={chosen.length > 0 ? `Add ${counted(chosen.length, "item")}` : "Tap to choose"}
            disabled={chosen.length === 0}
            onPress={() =>
              onAdd(
                chosen.map((thing) => ({ details: detailsOf(thing, people) })),
                people
              )
            }
          />
        </>
      }
    >
      {!stacked && controls}
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.shelves}
      >
        {stacked && controls}
        {[...groupedBy(shown, (thing) => thing.category)].map(([category, things]) => (
          <Shelf
            key={category}
            category={category}
            things={things}
            people={shownPeople}
            chosen={names}
            onToggle={toggle}
          />
        ))}
        {shown.length === 0 && (
          <EmptyState
            inSheet
            icon="search-outline"
            title="Nothing more on this list"
            hint="What you already track is left out."
            action={{ label: "Add your own item", onPress: () => goTo.itemForm() }}
          />
        )}
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ shelves: { flexGrow: 1, paddingBottom: SPACE.md } });
