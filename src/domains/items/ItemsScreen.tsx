import { useDeferredValue, useMemo, useState } from "react";
import { SearchField } from "@/components/SearchField";
import { searchByName } from "@/rules/search";
import { useShopper } from "@/store";
import { itemsByName } from "@/store/selectors";
import { AddBar } from "../shared/AddBar";
import { goTo } from "../shared/navigation";
import { NoItems } from "../shared/NoItems";
import { NoMatch } from "../shared/NoMatch";
import { PageList } from "../shared/PageList";
import { TabPage } from "../shared/TabPage";
import { Toolbar } from "../shared/Toolbar";
import { ItemRow } from "./ItemRow";

export function ItemsScreen() {
  const items = useShopper(itemsByName);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const matches = useMemo(() => searchByName(items, query), [items, query]);

  if (items.length === 0) return <NoItems />;
  return (
    <TabPage footer={<AddBar label="Add item" testID="add-item" onPress={() => goTo.itemForm()} />}>
      <Toolbar>
        <SearchField label="Search items" value={typed} onChangeText={setTyped} />
      </Toolbar>
      <PageList
        topKey={query}
        data={matches}
        keyExtractor={(item) => item.id}
        ListEmptyComponent={<NoMatch onClear={() => setTyped("")} />}
        renderItem={({ item }) => <ItemRow item={item} />}
      />
    </TabPage>
  );
}
