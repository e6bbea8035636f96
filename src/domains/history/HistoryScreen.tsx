import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { SearchField } from "@/components/controls/SearchField";
import type { Purchase } from "@/rules/model";
import { useShopper } from "@/store";
import { goTo } from "../shared/navigation";
import { TabPage } from "../shared/lists/TabPage";
import { Toolbar } from "../shared/lists/Toolbar";
import { DeleteDialog } from "./entry/DeleteDialog";
import { narrowFilter, replaceFilter, useHistoryFilter } from "./filter";
import { HistoryList } from "./HistoryList";
import { SelectionBar } from "./SelectionBar";
import { useSelection } from "./useSelection";

export function HistoryScreen() {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const text = useHistoryFilter((filter) => filter.text ?? "");
  const empty = useShopper(
    ({ history: { index } }) => index.complete && index.entries.length === 0
  );
  const { selection, toggle, stop } = useSelection();
  const [doomed, setDoomed] = useState<readonly Purchase[]>();

  // A link from an item sets the filter once. After that the filter is the shopper's to change.
  useEffect(() => {
    if (!itemId) return;
    replaceFilter({ itemId });
    router.setParams({ itemId: undefined });
  }, [itemId]);
  // Only what is shown can be selected.
  useEffect(() => useHistoryFilter.subscribe(stop), [stop]);

  if (empty) {
    return (
      <TabPage>
        <EmptyState
          icon="receipt-outline"
          title="No purchases yet"
          hint="Confirmed checks and replenishments are listed here."
          action={{ label: "See what is low", onPress: goTo.home }}
        />
      </TabPage>
    );
  }

  return (
    <TabPage
      footer={
        selection && (
          <SelectionBar
            count={selection.size}
            onCancel={stop}
            onDelete={() => setDoomed([...selection.values()])}
          />
        )
      }
    >
      <Toolbar>
        <SearchField
          label="Search history"
          value={text}
          onChangeText={(typed) => narrowFilter({ text: typed })}
        />
      </Toolbar>
      <HistoryList selection={selection} onToggle={toggle} onDelete={setDoomed} />
      {doomed && (
        <DeleteDialog entries={doomed} onClose={() => setDoomed(undefined)} onDeleted={stop} />
      )}
    </TabPage>
  );
}
