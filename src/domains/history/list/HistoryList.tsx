import { useDeferredValue, useMemo, useState } from "react";
import { EmptyState } from "@/components/layout/EmptyState";
import { keepsVisitsWhole } from "@/rules/history/filter";
import type { HistoryDay } from "@/rules/history/historyQuery";
import type { Purchase } from "@/rules/model";
import { PageList } from "../../shared/lists/PageList";
import { replaceFilter, useHistoryFilter } from "../filter";
import { useCatalogue } from "../useCatalogue";
import { VisitSheet } from "../visit/VisitSheet";
import { DayHeading } from "./DayHeading";
import { EntryRow } from "./EntryRow";
import { HistoryOverview } from "./HistoryOverview";
import { type HistoryListRow, listRows } from "./rows";
import { useHistoryView } from "./useHistoryView";
import type { Selection } from "./useSelection";
import { VisitHeading } from "./VisitHeading";

const FIRST_ROWS = 150;

interface Props {
  selection: Selection;
  onToggle: (entries: readonly Purchase[]) => void;
  onDelete: (entries: readonly Purchase[]) => void;
}

export function HistoryList({ selection, onToggle, onDelete }: Props) {
  const filter = useDeferredValue(useHistoryFilter());
  const view = useHistoryView(filter);
  const { shops } = useCatalogue();
  const [grown, grow] = useState({ filter, limit: FIRST_ROWS });
  const limit = grown.filter === filter ? grown.limit : FIRST_ROWS;
  // A subtotal of part of a shop would not match the till receipt.
  const groups = keepsVisitsWhole(filter) ? shops : undefined;
  const rows = useMemo(() => listRows(view.days, limit, groups), [view, limit, groups]);
  // Held here by id and not in the row, which the list recycles for other entries.
  const [swipedId, setSwipedId] = useState<string>();
  const [openKey, setOpenKey] = useState<string>();
  const opened = openKey === undefined ? undefined : rows.find((row) => row.key === openKey);

  const allSelected = ({ entries }: HistoryDay) =>
    selection && entries.every(({ id }) => selection.has(id));

  function renderRow({ item: row }: { item: HistoryListRow }) {
    switch (row.kind) {
      case "day":
        return (
          <DayHeading
            day={row.day}
            summed={row.summed}
            selected={allSelected(row.day)}
            onToggle={onToggle}
          />
        );
      case "visit":
        return (
          <VisitHeading
            visit={row.visit}
            selected={allSelected(row.visit)}
            onPress={() => (selection ? onToggle(row.visit.entries) : setOpenKey(row.key))}
          />
        );
      case "entry":
        return (
          <EntryRow
            entry={row.entry}
            first={row.first}
            last={row.last}
            selected={selection?.has(row.key)}
            swiped={swipedId === row.key && !selection}
            onSwipe={setSwipedId}
            onToggle={onToggle}
            onDelete={onDelete}
          />
        );
    }
  }

  return (
    <>
      <PageList
        testID="history-list"
        topKey={filter}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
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
        renderItem={renderRow}
      />
      {opened?.kind === "visit" && (
        <VisitSheet
          visit={opened.visit}
          onDelete={onDelete}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
