import { EmptyState } from "@/components/EmptyState";
import { nextToRunLow } from "@/rules/overview";
import { whenPhrase } from "@/rules/wording";
import { useShopper, useTermDays, useToday } from "@/store";
import { linesSoonestOut } from "@/store/selectors";
import { ADD_FIRST_ITEM } from "../shared/NoItems";

interface Props {
  /** Low items, all of which are on the check. */
  checkedCount: number;
  roomy: boolean;
}

export function NothingLow({ checkedCount, roomy }: Props) {
  const today = useToday();
  const lines = useShopper(linesSoonestOut);
  const next = nextToRunLow(lines, useTermDays(), today);

  let hint = next && `Next: ${next.item.name} runs low ${whenPhrase(next.day, today)}`;
  if (checkedCount === 1) hint = "The one low item is on the check";
  if (checkedCount > 1) hint = `All ${checkedCount} low items are on the check`;
  return (
    <EmptyState
      icon={roomy ? "checkmark-circle-outline" : undefined}
      title="Nothing is running low"
      hint={hint}
      action={lines.length === 0 ? ADD_FIRST_ITEM : undefined}
    />
  );
}
