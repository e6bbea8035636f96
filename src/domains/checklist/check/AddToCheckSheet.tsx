import { useMemo, useState } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { SearchField } from "@/components/controls/SearchField";
import { FIELD, problemWith } from "@/rules/model/fields";
import { STARTER_DETAILS } from "@/rules/items";
import { findByName } from "@/rules/text/names";
import { searchLines } from "@/rules/stock/overview";
import { describeDaysLeft, describeLifetime, dotted } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";
import { linesByName } from "@/store/selectors";
import { goTo } from "../../shared/navigation";
import { OptionRow } from "../../shared/lists/OptionRow";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { Toolbar } from "../../shared/lists/Toolbar";

/** Stays open, so that several items can be added in a row. */
export function AddToCheckSheet() {
  const [query, setQuery] = useState("");
  const lines = useShopper(linesByName);
  const checks = useShopper((state) => state.household.checks);
  const matches = useMemo(() => searchLines(lines, query), [lines, query]);

  const name = query.trim();
  const isNew =
    name !== "" &&
    !findByName(
      matches.map((line) => line.item),
      name
    );
  const problem = problemWith(FIELD.name, name);

  async function add(adding: Promise<boolean>) {
    const saved = await adding;
    if (saved) setQuery("");
    return saved;
  }

  return (
    <SheetScreen tall title="Add to the check">
      <Toolbar>
        <SearchField
          autoFocus
          label="Find or create"
          testID="picker-search"
          value={query}
          onChangeText={setQuery}
        />
      </Toolbar>
      <PageList
        topKey={query}
        data={matches}
        extraData={checks}
        keyExtractor={(line) => line.item.id}
        renderItem={({ item: line }) => {
          const { id, name: itemName, category, active } = line.item;
          const check = checks.get(id);
          return (
            <OptionRow
              name={itemName}
              meta={
                check
                  ? `On the check: ${check.quantity}`
                  : dotted(active ? describeDaysLeft(line) : "Inactive", category)
              }
              icon={check ? "checkmark-circle" : "add-circle-outline"}
              onPress={() => (check ? goTo.checkEditor(id) : add(actions.addToCheck([id])))}
            />
          );
        }}
        ListEmptyComponent={
          isNew ? null : (
            <EmptyState
              icon="cube-outline"
              title="No items yet"
              hint="Type a name to create one."
            />
          )
        }
        ListFooterComponent={
          isNew ? (
            <OptionRow
              testID="create-item"
              name={`Create “${name}”`}
              meta={
                problem
                  ? `The name ${problem}`
                  : `${describeLifetime(STARTER_DETAILS)}, until you change it in Items`
              }
              icon="add"
              disabled={problem !== undefined}
              onPress={() => add(actions.addNewItemToCheck(name))}
            />
          ) : null
        }
      />
    </SheetScreen>
  );
}
