import { haptics } from "@/services/haptics";
import { actions, useShopperSoon } from "@/store";
import { countTicked, hasShopped } from "@/store/checkFigures";
import { goTo } from "../../shared/navigation";
import { SectionNote } from "../board/SectionNote";
import type { CheckList } from "./useCheckList";

const KEEP = { label: "Keep as a list", testID: "keep-as-list", onPress: actions.keepAsList };
const REPEAT = { label: "Same as usual", testID: "same-as-usual", onPress: goTo.sameAsUsual };

/** Says what midnight will do, and offers the opposite. */
export function CheckNote({ list: { count, ids, shopId } }: { list: CheckList }) {
  const anyTicked = useShopperSoon((state) => countTicked(state) > 0);
  const canRepeat = useShopperSoon(hasShopped);

  function tickAll() {
    haptics.tick();
    return actions.tickChecks(ids, shopId);
  }

  if (count === 0) {
    return canRepeat && <SectionNote text="List what you bought before" action={REPEAT} />;
  }
  return anyTicked ? (
    <SectionNote text="Ticked lines count as bought tonight" testID="check-note" action={KEEP} />
  ) : (
    <SectionNote
      text="This list waits until you tick it"
      testID="check-note"
      action={{ label: "Tick all", testID: "tick-all", onPress: tickAll }}
    />
  );
}
