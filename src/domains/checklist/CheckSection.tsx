import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { dotted } from "@/rules/wording";
import { goTo } from "../shared/navigation";
import { CheckRow } from "./CheckRow";
import { type Placement, Section } from "./Section";
import { useSteadyOrder } from "./useSteadyOrder";

export function CheckSection(placement: Placement) {
  const ids = useSteadyOrder();
  return (
    <Section
      {...placement}
      followNew
      name="Purchase check"
      title={dotted("Purchase check", ids.length > 0 && String(ids.length))}
      titleID="check-count"
      action={
        <IconButton
          icon="add-circle-outline"
          label="Add an item to the check"
          testID="add-to-check"
          onPress={goTo.addToCheck}
        />
      }
      ids={ids}
      renderRow={(index, row) => <CheckRow itemId={ids[index] ?? ""} {...row} />}
      empty={
        <EmptyState
          icon={placement.rows > 1 && !placement.metrics.stacked ? "basket-outline" : undefined}
          title="Nothing checked"
          hint="Flick a low item down to add it here"
        />
      }
    />
  );
}
