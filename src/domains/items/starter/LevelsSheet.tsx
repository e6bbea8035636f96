import { useCallback, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { ASSUMED_LEVEL, type Level } from "@/rules/starter/levels";
import { actions } from "@/store";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { LevelRow } from "./LevelRow";

/** One pass over items that are already saved, so leaving it by any way loses none. */
export function LevelsSheet({ itemIds }: { itemIds: readonly string[] }) {
  const { close, leaveOnceSaved } = useLeave();
  const [levels, setLevels] = useState<ReadonlyMap<string, Level>>(new Map());
  const choose = useCallback(
    (itemId: string, level: Level) => setLevels((before) => new Map(before).set(itemId, level)),
    []
  );
  const changed = [...levels].filter(([, level]) => level !== ASSUMED_LEVEL);

  return (
    <SheetScreen
      tall
      title="How much do you have?"
      unsaved={changed.length > 0}
      footer={
        <>
          <Button kind="quiet" label="Skip" testID="levels-skip" onPress={close} />
          <Button
            grow
            label="Done"
            testID="sheet-save"
            onPress={() => leaveOnceSaved(actions.setLevels(changed))}
          />
        </>
      }
    >
      <PageList
        data={itemIds}
        extraData={levels}
        keyExtractor={(id) => id}
        ListHeaderComponent={
          <Label color="secondary">Added. Now mark only what stands out, or skip this.</Label>
        }
        renderItem={({ item: id }) => (
          <LevelRow itemId={id} level={levels.get(id) ?? ASSUMED_LEVEL} onChoose={choose} />
        )}
      />
    </SheetScreen>
  );
}
