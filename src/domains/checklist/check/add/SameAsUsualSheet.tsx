import { useMemo } from "react";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { type RecentShop, recentShops } from "@/rules/checks/usualShops";
import { isolated } from "@/rules/text/direction";
import { counted, dotted, longDay } from "@/rules/text/wording";
import { actions, useShopper, useToday } from "@/store";
import { OptionRow } from "../../../shared/lists/OptionRow";
import { goTo } from "../../../shared/navigation";
import { SheetScreen } from "../../../shared/sheets/SheetScreen";

const NAMES_SHOWN = 4;

function describeShop({ shopName, lines }: RecentShop): string {
  const names = lines.slice(0, NAMES_SHOWN).map((line) => isolated(line.name));
  const more = lines.length > NAMES_SHOWN ? "…" : "";
  return `${dotted(isolated(shopName), counted(lines.length, "item"))}\n${names.join(", ")}${more}`;
}

async function listAgain({ lines }: RecentShop) {
  const saved = await actions.listOnCheck(lines);
  if (saved) goTo.backHome();
  return saved;
}

export function SameAsUsualSheet() {
  const today = useToday();
  const history = useShopper((state) => state.history);
  const household = useShopper((state) => state.household);
  const shops = useMemo(() => recentShops(history.index.entries, household), [history, household]);
  return (
    <SheetScreen title="Same as usual">
      <Label color="secondary">
        {shops.length > 0
          ? "Choose a day to list again, in the same quantities. The lines wait until you tick them."
          : "Once you have bought something, you can list it again from here."}
      </Label>
      <Box>
        {shops.map((shop) => (
          <OptionRow
            key={shop.key}
            testID="recent-shop"
            name={longDay(shop.date, today)}
            meta={describeShop(shop)}
            icon="add-circle-outline"
            onPress={() => listAgain(shop)}
          />
        ))}
      </Box>
    </SheetScreen>
  );
}
