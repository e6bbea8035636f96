import { shortDay } from "@/rules/text/wording";
import { actions, useShopper, useToday } from "@/store";
import { householdRhythm } from "@/store/selectors";
import type { ShopperState } from "@/store/state";
import type { HomeOffer } from "../../shared/homeOffer";
import { goTo } from "../../shared/navigation";

/** The last day with a record, while the silence since has not been asked about. */
function silentSince(state: ShopperState) {
  const { lapsed, lastRecorded } = householdRhythm(state);
  const { lapseAnsweredDate = "" } = state.household.settings;
  return lapsed && lapseAnsweredDate <= lastRecorded ? lastRecorded : undefined;
}

const answer = (label: string, open: () => void) => ({
  label,
  onPress() {
    open();
    void actions.answerLapse();
  },
});

export function useLapseQuestion(): HomeOffer | undefined {
  const today = useToday();
  const since = useShopper(silentSince);
  if (!since) return undefined;
  return {
    testID: "lapse-notice",
    icon: "help-circle-outline",
    title: `Nothing recorded since ${shortDay(since, today)}`,
    detail: "The estimates may be off. What happened?",
    answers: [
      answer("We were away", goTo.away),
      answer("Add a past shop", goTo.pastShop),
      answer("Count all", goTo.countAll),
    ],
    dismiss: actions.answerLapse,
  };
}
