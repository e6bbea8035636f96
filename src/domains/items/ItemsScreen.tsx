import { useMemo } from "react";
import { SearchField } from "@/components/controls/SearchField";
import { searchByName } from "@/rules/text/search";
import { useShopper } from "@/store";
import { listedItems } from "@/store/selectors";
import { AddBar } from "../shared/lists/AddBar";
import { goTo } from "../shared/navigation";
import { NoItems } from "../shared/lists/NoItems";
import { NoMatch } from "../shared/lists/NoMatch";
import { PageList } from "../shared/lists/PageList";
import { TabPage } from "../shared/lists/TabPage";
import { Toolbar } from "../shared/lists/Toolbar";
import { useSearch } from "../shared/lists/useSearch";
import { AddSeveral } from "./AddSeveral";
import { ItemRow } from "./ItemRow";

export function ItemsScreen() {
  const items = useShopper(listedItems);
  const { typed, query, setTyped } = useSearch();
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
        ListHeaderComponent={query === "" ? AddSeveral : undefined}
        ListEmptyComponent={<NoMatch onClear={() => setTyped("")} />}
        renderItem={({ item }) => <ItemRow item={item} />}
      />
    </TabPage>
  );
}
