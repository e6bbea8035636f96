import { useCallback, useRef, useState } from "react";
import { ScrollView, StyleSheet, type TextInput, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import type { Draft } from "@/rules/model/draft";
import { addPastShop } from "@/rules/purchases/pastShop";
import { shiftDay } from "@/rules/text/days";
import { formatCents, tallyOf } from "@/rules/text/money";
import { counted, dotted, shortDay } from "@/rules/text/wording";
import { actions, useCurrency, usePreview, useToday } from "@/store";
import { SPACE } from "@/theme";
import { submit } from "../../shared/forms/formValues";
import { ShopPicker } from "../../shared/pickers/ShopPicker";
import { useShopChoice } from "../../shared/pickers/useShopChoice";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { DayPicker } from "../entry/DayPicker";
import { EnteredLine } from "./EnteredLine";
import { ItemFinder } from "./ItemFinder";
import { LineRemarks } from "./LineRemarks";
import { OpenLine } from "./OpenLine";
import { itemIdOf, usePastLines } from "./usePastLines";

/** A paper receipt: its date and shop once, and then its lines. */
export function PastShopSheet() {
  const today = useToday();
  const currency = useCurrency();
  const { leaveOnceSaved } = useLeave();
  const scroller = useRef<ScrollView>(null);
  const search = useRef<TextInput>(null);
  const [date, setDate] = useState(() => shiftDay(today, -1));
  // Where the phone is now says nothing about an earlier day.
  const shop = useShopChoice(undefined, false);
  const { form, lines, openKey, priceField, ...edit } = usePastLines();
  const effects = usePreview(
    useCallback((draft: Draft) => addPastShop(draft, date, lines), [date, lines])
  );
  const tally = tallyOf(lines);

  async function nextLine() {
    // Focus moves before the open line goes, or the keyboard would go with it.
    search.current?.focus();
    await edit.close();
  }
  const save = () =>
    submit(form, () => leaveOnceSaved(actions.addPastShop(date, lines, shop.shopId)));

  return (
    <SheetScreen
      tall
      title="Add a past shop"
      unsaved={lines.length > 0}
      footer={
        <>
          <View testID="past-total" style={styles.total}>
            <Label type="strong" maxScale={1.3} numberOfLines={1} adjustsFontSizeToFit>
              {formatCents(tally.cents, currency)}
            </Label>
            <Label type="meta" color="secondary" maxScale={1.3} numberOfLines={1}>
              {dotted(shortDay(date, today), tally.unpriced > 0 && `${tally.unpriced} unpriced`)}
            </Label>
          </View>
          <Button
            label={lines.length > 0 ? `Add ${counted(lines.length, "line")}` : "Add"}
            testID="sheet-save"
            disabled={lines.length === 0}
            onPress={save}
          />
        </>
      }
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <DayPicker day={date} onChange={setDate} />
        <ShopPicker choice={shop} />
        {lines.map((line, at) => {
          const remarks = (
            <LineRemarks itemId={itemIdOf(line)} date={date} effect={effects?.[at]} />
          );
          return line.key === openKey ? (
            <OpenLine
              key={line.key}
              name={line.name}
              form={form}
              priceField={priceField}
              onDone={nextLine}
              onRemove={edit.removeOpen}
              onLayout={({ nativeEvent: { layout } }) =>
                scroller.current?.scrollTo({ y: layout.y, animated: false })
              }
            >
              {remarks}
            </OpenLine>
          ) : (
            <EnteredLine key={line.key} line={line} onPress={() => edit.open(line)}>
              {remarks}
            </EnteredLine>
          );
        })}
        <ItemFinder ref={search} entered={new Set(lines.map(itemIdOf))} onPick={edit.add} />
      </ScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md, gap: 12 },
  total: { flex: 1, minWidth: 90 },
});
