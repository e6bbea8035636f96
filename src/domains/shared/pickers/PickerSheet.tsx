import { useMemo, useState } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { SearchField } from "@/components/controls/SearchField";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import { searchByName } from "@/rules/text/search";
import { OptionRow } from "../lists/OptionRow";
import { PageList } from "../lists/PageList";
import { Toolbar } from "../lists/Toolbar";

interface Option {
  id: string;
  name: string;
  /** Other words that find it. */
  keywords?: string;
}

interface Props<T extends Option> {
  title: string;
  options: readonly T[];
  metaOf?: (option: T) => string | undefined;
  onPick: (id: string) => void;
  onClose: () => void;
}

/** Picks one of many items or shops, with a search. */
export function PickerSheet<T extends Option>({
  title,
  options,
  metaOf,
  onPick,
  onClose,
}: Props<T>) {
  const [query, setQuery] = useState("");
  const matches = useMemo(() => searchByName(options, query), [options, query]);
  function pick(id: string) {
    onPick(id);
    onClose();
  }
  return (
    <OverlaySheet tall title={title} onClose={onClose}>
      <Toolbar>
        <SearchField label="Search" testID="picker-search" value={query} onChangeText={setQuery} />
      </Toolbar>
      <PageList
        topKey={query}
        data={matches}
        keyExtractor={(option) => option.id}
        ListEmptyComponent={
          query ? (
            <EmptyState inSheet icon="search-outline" title="No match" hint="Try fewer letters." />
          ) : null
        }
        renderItem={({ item }) => (
          <OptionRow name={item.name} meta={metaOf?.(item)} onPress={() => pick(item.id)} />
        )}
      />
    </OverlaySheet>
  );
}
