import { useMemo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "@/components/layout/EmptyState";
import { spendingOf } from "@/rules/history/spending/spending";
import { type Month, monthRange } from "@/rules/text/days";
import { useShopper, useToday } from "@/store";
import { SPACE } from "@/theme";
import { PAGE_PADDING, TabPage } from "../../shared/lists/TabPage";
import { narrowFilter, useHistoryFilter } from "../filter";
import { PriceChanges } from "../prices/PriceChanges";
import { Breakdown } from "./Breakdown";
import { PeriodCard } from "./PeriodCard";
import { UnpricedNote } from "./UnpricedNote";
import { useSteadyScroll } from "./useSteadyScroll";

export function SpendingPage() {
  const today = useToday();
  const history = useShopper((state) => state.history);
  const chosen = useHistoryFilter((filter) => filter.range);
  const spending = useMemo(
    () => (history.index.complete ? spendingOf(history.index, chosen, today) : undefined),
    [history, chosen, today]
  );
  const { onScroll, holdPlace, held } = useSteadyScroll();

  function chooseMonth(month: Month) {
    holdPlace();
    narrowFilter({ range: monthRange(month) });
  }

  return (
    <TabPage>
      {spending ? (
        <ScrollView
          testID="spending"
          onScroll={onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={[styles.cards, held]}
        >
          <PeriodCard spending={spending} onChoose={chooseMonth} />
          {spending.total.unpriced > 0 && <UnpricedNote spending={spending} />}
          {spending.total.count > 0 && <Breakdown spending={spending} onSwitch={holdPlace} />}
          <PriceChanges upTo={spending.elapsed.to} />
        </ScrollView>
      ) : (
        <EmptyState title="Adding up…" />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({ cards: { ...PAGE_PADDING, gap: SPACE.sm } });
