import { useDeferredValue, useMemo, useState } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import type { Purchase } from "@/rules/model";
import { PageList } from "../shared/lists/PageList";
import { DayHeading } from "./DayHeading";
import { EntryRow } from "./EntryRow";
import { replaceFilter, useHistoryFilter } from "./filter";
import { HistoryOverview } from "./HistoryOverview";
import { listRows } from "./rows";
import { useHistoryView } from "./useHistoryView";
import type { Selection } from "./useSelection";

const FIRST_ROWS = 150;

interface Props {
  selection: Selection;
  onToggle: (entries: readonly Purchase[]) => void;
  onDelete: (entries: readonly Purchase[]) => void;
}

export function HistoryList({ selection, onToggle, onDelete }: Props) {
  const filter = useDeferredValue(useHistoryFilter());
  const view = useHistoryView(filter);
  const [grown, grow] = useState({ filter, limit: FIRST_ROWS });
  const limit = grown.filter === filter ? grown.limit : FIRST_ROWS;
  const rows = useMemo(() => listRows(view.days, limit), [view, limit]);
  // Held here by id and not in the row, which the list recycles for other entries.
  const [swipedId, setSwipedId] = useState<string>();

  return (
    <PageList
      testID="history-list"
      topKey={filter}
      data={rows}
      keyExtractor={(row) => ("entry" in row ? row.entry.id : row.date)}
      getItemType={(row) => ("entry" in row ? "entry" : "day")}
      onEndReached={() => rows.length >= limit && grow({ filter, limit: limit * 2 })}
      onScroll={() => setSwipedId(undefined)}
      onEndReachedThreshold={3}
      ListHeaderComponent={
        <HistoryOverview
          filter={filter}
          view={view}
          onSelect={selection ? undefined : () => onToggle([])}
        />
      }
      ListEmptyComponent={
        view.complete ? (
          <EmptyState
            icon="funnel-outline"
            title="No purchases match"
            hint="Try fewer filters."
            action={{ label: "Show all", onPress: () => replaceFilter({}) }}
          />
        ) : null
      }
      renderItem={({ item: row }) =>
        "entry" in row ? (
          <EntryRow
            {...row}
            selected={selection?.has(row.entry.id)}
            swiped={swipedId === row.entry.id && !selection}
            onSwipe={setSwipedId}
            onToggle={onToggle}
            onDelete={onDelete}
          />
        ) : (
          <DayHeading
            day={row}
            selected={selection && row.entries.every(({ id }) => selection.has(id))}
            onToggle={onToggle}
          />
        )
      }
    />
  );
}
