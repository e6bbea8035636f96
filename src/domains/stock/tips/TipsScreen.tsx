import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Choices } from "@/components/controls/Choices";
import { Label } from "@/components/Label";
import { EmptyState } from "@/components/layout/EmptyState";
import { actions } from "@/store";
import { SPACE } from "@/theme";
import { PageList } from "../../shared/lists/PageList";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { useTips } from "../../shared/useTips";
import { TipCard } from "./TipCard";

const WORDS = {
  rates: { intro: "Your counts and purchases point to other rates.", all: "Use all" },
  offers: { intro: "You buy these regularly, and they are not tracked.", all: "Track all" },
};

type Kind = keyof typeof WORDS;

export function TipsScreen() {
  const { leave } = useLeave();
  const { tips, complete } = useTips();
  const [chosen, setChosen] = useState<Kind>("rates");
  const rates = tips.filter(({ item }) => item.active);
  const offers = tips.filter(({ item }) => !item.active);
  const both = rates.length > 0 && offers.length > 0;
  const only = rates.length > 0 ? "rates" : "offers";
  const kind = both ? chosen : only;
  const shown = { rates, offers }[kind];

  if (shown.length === 0) {
    return (
      <SheetScreen tall title="Tips" footer={<Button grow label="Done" onPress={leave} />}>
        <EmptyState
          icon="bulb-outline"
          title={complete ? "No tips for now" : "Looking for tips…"}
          hint="A tip appears when your counts or purchases clearly disagree with an item's rate."
        />
      </SheetScreen>
    );
  }

  const kinds = [
    { value: "rates", label: `Rates · ${rates.length}` },
    { value: "offers", label: `Not tracked · ${offers.length}` },
  ] as const;
  return (
    <SheetScreen
      tall
      title="Tips"
      footer={
        <Button
          grow
          label={WORDS[kind].all}
          testID="sheet-save"
          onPress={() => actions.applyTips(shown)}
        />
      }
    >
      <PageList
        topKey={kind}
        data={shown}
        keyExtractor={(tip) => tip.item.id}
        renderItem={({ item: tip }) => <TipCard {...tip} />}
        ListHeaderComponent={
          <View style={styles.head}>
            {both && (
              <Choices
                hideLabel
                label="Kind of tip"
                options={kinds}
                value={kind}
                onChange={setChosen}
              />
            )}
            <Label color="secondary">{WORDS[kind].intro}</Label>
          </View>
        }
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.sm, paddingBottom: 12 } });
