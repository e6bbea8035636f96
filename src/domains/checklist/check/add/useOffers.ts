import { useMemo, useRef, useState } from "react";
import { FIELD, problemWith } from "@/rules/model/fields";
import { findByName } from "@/rules/text/names";
import { actions, engine, useShopper } from "@/store";
import { itemsByName } from "@/store/selectors";
import { goTo } from "../../../shared/navigation";
import { type Offer, offersBeforeTyping, offersFor } from "./offers";

const SLOW_DOUBLE_TAP_MS = 700;

/**
 * The add sheet's rows. Adding clears the field for the next thing, but the rows stay as they are
 * until something is typed, so none ever slides under a finger.
 */
export function useOffers() {
  const items = useShopper(itemsByName);
  const [opening, setOpening] = useState(() => offersBeforeTyping(engine.store.getState()));
  const [{ query, kept }, setSearch] = useState<{ query: string; kept?: Offer[] }>({ query: "" });
  const justTaken = useRef(new Set<Offer>());

  const name = query.trim();
  const found = useMemo(() => (name === "" ? undefined : offersFor(name, items)), [name, items]);
  const offers = found ?? kept ?? opening;
  const keptName = kept?.find((offer) => offer.kind === "new")?.name;
  const created = useMemo(
    () => (keptName === undefined ? undefined : findByName(items, keptName)),
    [items, keptName]
  );

  async function take(offer: Offer) {
    if (justTaken.current.has(offer)) return;
    const itemId = offer.kind === "new" ? created?.id : offer.key;
    if (itemId && engine.store.getState().household.checks.has(itemId)) {
      return goTo.checkEditor(itemId);
    }
    justTaken.current.add(offer);
    setTimeout(() => justTaken.current.delete(offer), SLOW_DOUBLE_TAP_MS);
    const cleared = { query: "", kept: found ?? kept };
    setSearch(cleared);
    const saved = await (offer.kind === "new"
      ? actions.addNewItemToCheck(offer.name, offer)
      : actions.addToCheck([offer.key]));
    if (!saved) setSearch((now) => (now === cleared ? { query } : now));
  }

  function search(text: string) {
    if (text.trim() === "") setOpening(offersBeforeTyping(engine.store.getState()));
    setSearch({ query: text });
  }

  return {
    query,
    search,
    offers,
    /** The item that one of the rows for a new name has made. */
    created,
    showsOldSearch: kept !== undefined,
    take: (offer: Offer) => void take(offer),
    takeFirst() {
      const first = found?.find(({ kind }) => kind !== "heading");
      if (first && (first.kind === "item" || !problemWith(FIELD.name, name))) void take(first);
    },
  };
}
