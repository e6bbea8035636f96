import { Box } from "@/components/bare/Box";
import { MenuRow } from "@/components/controls/MenuRow";
import { checkListText } from "@/rules/checks/listText";
import { counted } from "@/rules/text/wording";
import { shareText } from "@/services/files";
import { actions, engine, useShopper } from "@/store";
import { countTicked, shopOfIn } from "@/store/checkFigures";
import { attempt } from "../../../shared/attempt";
import { goTo } from "../../../shared/navigation";
import { useLeave } from "../../../shared/sheets/useLeave";

async function share() {
  const state = engine.store.getState();
  const outcome = await attempt("The list could not be shared.", () =>
    shareText(checkListText(state.household, shopOfIn(state)))
  );
  if (outcome === "copied") actions.notify({ message: "List copied" });
}

export function ListActions() {
  const { leave, leaveOnceSaved } = useLeave();
  const checks = useShopper((state) => state.household.checks);
  const ticked = useShopper((state) => countTicked(state));

  function enterPrices() {
    leave();
    goTo.priceShop("check");
  }

  return (
    <Box>
      {ticked > 0 && (
        <MenuRow
          icon="pricetags-outline"
          label="Add prices"
          hint={counted(ticked, "ticked line")}
          testID="enter-prices"
          onPress={enterPrices}
        />
      )}
      {ticked < checks.size && (
        <MenuRow
          icon="checkmark-done"
          label="Tick all"
          testID="options-tick-all"
          onPress={() => leaveOnceSaved(actions.tickChecks([...checks.keys()]))}
        />
      )}
      <MenuRow icon="share-outline" label="Share as text" onPress={share} />
    </Box>
  );
}
