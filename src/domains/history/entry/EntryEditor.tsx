import { useCallback } from "react";
import { Button } from "@/components/controls/Button";
import { LiveLabel } from "@/components/LiveLabel";
import type { Purchase } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { correctPurchase, explainEffect } from "@/rules/purchases/stockEffect";
import { actions, usePreview, useToday } from "@/store";
import { RADIUS, SPACE, themed } from "@/theme";
import { BoughtEntry } from "../../shared/forms/BoughtEntry";
import { submit } from "../../shared/forms/formValues";
import { PriceEntry } from "../../shared/forms/PriceEntry";
import { ShopPicker } from "../../shared/pickers/ShopPicker";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { DayPicker } from "./DayPicker";
import { useEntryChanges } from "./useEntryChanges";

export function EntryEditor({ entry }: { entry: Purchase }) {
  const styles = useStyles();
  const today = useToday();
  const { leaveOnceSaved } = useLeave();
  const { form, shop, formerShop, date, setDate, changes } = useEntryChanges(entry);
  const effect = usePreview(
    useCallback((draft: Draft) => correctPurchase(draft, entry, changes ?? {}), [entry, changes])
  );
  const save = () => submit(form, () => leaveOnceSaved(actions.editPurchase(entry, changes ?? {})));

  return (
    <SheetScreen
      title={entry.itemName}
      unsaved={form.formState.isDirty || changes !== undefined}
      footer={<Button grow label="Save" testID="sheet-save" onPress={save} />}
    >
      <BoughtEntry form={form} />
      <DayPicker day={date} onChange={setDate} />
      <LiveLabel testID="stock-effect" style={styles.effect}>
        {effect ? explainEffect(effect, today) : " "}
      </LiveLabel>
      <PriceEntry form={form} />
      <ShopPicker choice={shop} former={formerShop} />
    </SheetScreen>
  );
}

const useStyles = themed((colors) => ({
  effect: {
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
}));
