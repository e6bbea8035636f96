import { useLocalSearchParams } from "expo-router";
import type { ListedLine } from "@/rules/checks/listing";
import { asListedLine, asNewItem } from "@/rules/starter/paste/outcomes";
import { counted } from "@/rules/text/wording";
import { actions } from "@/store";
import { goTo } from "../../shared/navigation";
import { useLeave } from "../../shared/sheets/useLeave";
import { LevelsSheet } from "../starter/LevelsSheet";
import { useAddItems } from "../starter/useAddItems";
import { PasteSheet } from "./PasteSheet";

export function PasteScreen() {
  const { into } = useLocalSearchParams<{ into?: string }>();
  const { leaveOnceSaved } = useLeave();
  const { add, guessedIds } = useAddItems();

  async function list(lines: readonly ListedLine[]) {
    const saved = await leaveOnceSaved(actions.listOnCheck(lines));
    if (saved) goTo.backHome();
    return saved;
  }

  if (guessedIds) return <LevelsSheet itemIds={guessedIds} />;
  return into === "check" ? (
    <PasteSheet
      hint="A number is how many to buy. The lines wait unticked."
      outcomeOf={asListedLine}
      saveLabel={(count) => `Add ${count} to the check`}
      onAdd={list}
    />
  ) : (
    <PasteSheet
      hint="A number is how many you have now. The rates are guesses."
      outcomeOf={asNewItem}
      saveLabel={(count) => `Add ${counted(count, "item")}`}
      onAdd={add}
    />
  );
}
