import { webApp } from "@/services/platform/webApp";
import { actions, useShopper } from "@/store";
import type { HomeOffer } from "../homeOffer";
import { goTo } from "../navigation";

/** Only Safari clears data as a matter of course. For other browsers the System tab says enough. */
export function useInstallSuggestion(): HomeOffer | undefined {
  const unasked = useShopper(
    ({ household: { items, settings } }) => items.size > 0 && !settings.installSuggested
  );
  if (!unasked || !webApp.isSafariTab()) return undefined;
  return {
    testID: "install-suggestion",
    icon: "phone-portrait-outline",
    title: "Install to keep your data",
    detail: "This browser clears it after a week without a visit.",
    answers: [{ label: "Show me how", onPress: goTo.install }],
    dismiss: actions.markInstallSuggested,
  };
}
