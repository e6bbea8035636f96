import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { useShopper } from "@/store";
import { Vanished } from "../../shared/sheets/Vanished";
import { EntryDetails } from "./EntryDetails";
import { EntryEditor } from "./EntryEditor";

export function EntrySheet() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useShopper((state) => state.history);
  const entry = useMemo(() => history.index.entries.find((it) => it.id === id), [history, id]);
  const [editing, setEditing] = useState(false);
  if (!entry) return <Vanished />;
  return editing ? (
    <EntryEditor entry={entry} />
  ) : (
    <EntryDetails entry={entry} onEdit={() => setEditing(true)} />
  );
}
