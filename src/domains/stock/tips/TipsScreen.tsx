import { useState } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { Choices } from "@/components/controls/Choices";
import { Label } from "@/components/Label";
import { EmptyState } from "@/components/layout/EmptyState";
import { actions } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { useTips } from "../../shared/useTips";
import { TipCard } from "./TipCard";

const WORDS = {
  rates: {
    intro: "Your counts and purchases point to other rates.",
    all: "Use all",
    none: "No rate tips for now",
    hint: "A tip appears when your counts or purchases clearly disagree with an item's rate.",
  },
  offers: {
    intro: "You buy these regularly, and they are not tracked.",
    all: "Track all",
    none: "Nothing more to track",
    hint: "An item that is not tracked appears here if you keep buying it.",
  },
};

export function TipsScreen() {
  const { leave } = useLeave();
  const stacked = useStacked();
  const { tips, complete } = useTips();
  const rates = tips.filter(({ item }) => item.active);
  const offers = tips.filter(({ item }) => !item.active);
  const [chosen, setChosen] = useState<keyof typeof WORDS>();
  const kind = chosen ?? (offers.length > rates.length ? "offers" : "rates");
  // The kind stays once shown, so that "Track all" never takes the place of "Use all" under a finger.
  if (!chosen && tips.length > 0) setChosen(kind);
  const shown = { rates, offers }[kind];
  const { intro, all, none, hint } = WORDS[kind];
  const kinds = [
    { value: "rates", label: `Rates · ${rates.length}` },
    { value: "offers", label: `Not tracked · ${offers.length}` },
  ] as const;
  const main =
    shown.length > 0
      ? { label: all, onPress: () => actions.applyTips(shown) }
      : { label: "Done", onPress: leave };

  return (
    <SheetScreen tall title="Tips" footer={<Button grow testID="sheet-save" {...main} />}>
      <PageList
        topKey={kind}
        data={shown}
        keyExtractor={(tip) => tip.item.id}
        renderItem={({ item: tip }) => <TipCard {...tip} />}
        ListHeaderComponent={
          <Box style={styles.head}>
            {shown.length < tips.length && (
              <Choices
                hideLabel
                label="Kind of tip"
                options={kinds}
                value={kind}
                onChange={setChosen}
              />
            )}
            {shown.length > 0 && !stacked && <Label color="secondary">{intro}</Label>}
          </Box>
        }
        ListEmptyComponent={
          <EmptyState
            inSheet
            icon="bulb-outline"
            title={complete ? none : "Looking for tips…"}
            hint={hint}
          />
        }
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.sm, paddingBottom: 12 } });
