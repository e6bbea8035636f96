import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { orderedChecks } from "@/rules/checks/checkList";
import { purchaseKeyOf } from "@/rules/checks/receipt";
import type { LineKey } from "@/rules/purchases/lines";
import { engine } from "@/store";
import { lineOf } from "@/store/lines";
import { latestReceipt } from "@/store/selectors";
import { purchasesToPrice } from "../../shared/purchasesToPrice";
import { PricingSheet } from "./PricingSheet";

/** A shop's lines that have no price. When all have one, all of them, to put prices right. */
function linesFrom(source: string | undefined): readonly LineKey[] {
  if (source === undefined) return purchasesToPrice.getState().keys;
  const state = engine.store.getState();
  const all =
    source === "receipt"
      ? (latestReceipt(state)?.lines.map(purchaseKeyOf) ?? [])
      : orderedChecks(state.household).filter((check) => !check.planned);
  const unpriced = all.filter((key) => lineOf(state, key)?.unitPrice === undefined);
  return unpriced.length > 0 ? unpriced : all;
}

export function PricingScreen() {
  const { source } = useLocalSearchParams<{ source?: string }>();
  // The walk is fixed when the sheet opens, so that pricing a line does not renumber the rest.
  const [keys] = useState(() => linesFrom(source));
  return <PricingSheet keys={keys} />;
}
