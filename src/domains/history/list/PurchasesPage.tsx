import { useState } from "react";
import type { Purchase } from "@/rules/model";
import { TabPage } from "../../shared/lists/TabPage";
import { DeleteDialog } from "../entry/DeleteDialog";
import { HistoryList } from "./HistoryList";
import { SelectionBar } from "./SelectionBar";
import { useSelection } from "./useSelection";

export function PurchasesPage() {
  const { selection, toggle, stop } = useSelection();
  const [doomed, setDoomed] = useState<readonly Purchase[]>();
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
      <HistoryList selection={selection} onToggle={toggle} onDelete={setDoomed} />
      {doomed && (
        <DeleteDialog entries={doomed} onClose={() => setDoomed(undefined)} onDeleted={stop} />
      )}
    </TabPage>
  );
}
