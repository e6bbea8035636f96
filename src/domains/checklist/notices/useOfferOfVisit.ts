import { useState } from "react";
import { useShown } from "@/components/layout/stage";
import { useShopper, useToday } from "@/store";
import type { HomeOffer } from "../../shared/homeOffer";

/**
 * The first of the offers that were due when Home was shown, for as long as it stays due. One that
 * falls due later waits for the next visit, day or restore, so that it never pushes rows about.
 */
export function useOfferOfVisit(offers: readonly (HomeOffer | undefined)[]): HomeOffer | undefined {
  const today = useToday();
  const ledgers = useShopper((state) => state.ledgers);
  const shown = useShown();
  const fresh = { today, ledgers, shown, testID: offers.find(Boolean)?.testID };
  const [visit, setVisit] = useState(fresh);
  if (visit.today !== today || visit.ledgers !== ledgers || visit.shown !== shown) setVisit(fresh);
  return offers.find((offer) => offer && offer.testID === visit.testID);
}
