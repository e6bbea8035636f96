import { EmptyState } from "@/components/layout/EmptyState";
import { nextToRunLow } from "@/rules/stock/overview";
import { whenPhrase } from "@/rules/text/wording";
import { useShopper, useTermDays, useToday } from "@/store";
import { allLowLines, linesSoonestOut } from "@/store/selectors";
import { ADD_FIRST_ITEM, HOW_ITEMS_WORK } from "../../shared/lists/NoItems";

export function NothingLow({ roomy }: { roomy: boolean }) {
  const today = useToday();
  const lines = useShopper(linesSoonestOut);
  const onCheck = useShopper(allLowLines).length;
  const next = nextToRunLow(lines, useTermDays(), today);

  let hint = next && `Next: ${next.item.name} runs low ${whenPhrase(next.day, today)}`;
  if (onCheck === 1) hint = "The one low item is on the check";
  if (onCheck > 1) hint = `All ${onCheck} low items are on the check`;
  if (lines.length === 0 && roomy) hint = HOW_ITEMS_WORK;
  return (
    <EmptyState
      icon={roomy ? "checkmark-circle-outline" : undefined}
      title="Nothing is running low"
      hint={hint}
      action={lines.length === 0 ? ADD_FIRST_ITEM : undefined}
    />
  );
}
