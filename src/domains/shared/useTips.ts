import { useEffect, useState } from "react";
import { whileWanted } from "@/rules/work";
import { engine, useShopper } from "@/store";
import { findTips, knownTips } from "@/store/figures";
import { inBackground } from "@/store/slices";

const { getState } = engine.store;

/** Every tip and offer. Those already worked out are there at once, and the rest follow in slices. */
export function useTips() {
  const household = useShopper((state) => state.household);
  const loaded = useShopper(({ ledgers }) => ledgers.events.complete && ledgers.purchases.complete);
  const [found, setFound] = useState(() => ({ tips: knownTips(getState()), complete: false }));

  useEffect(() => {
    let wanted = true;
    void inBackground(whileWanted(findTips(getState), () => wanted)).then(
      (tips) => tips && wanted && setFound({ tips, complete: loaded })
    );
    return () => {
      wanted = false;
    };
  }, [household, loaded]);

  return found;
}
