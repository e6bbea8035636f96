import type { Item } from "@/rules/model";
import { meantBy } from "@/rules/text/meant";
import { listedItems, usualLines } from "@/store/selectors";
import type { ShopperState } from "@/store/state";

export type NewOffer = { kind: "new"; key: string; name: string; track: boolean };

/** One row of the add sheet. An item's key is its id, and a heading's is its text. */
export type Offer = { kind: "heading" | "item"; key: string } | NewOffer;

const USUAL_OFFERS = 8;
const DID_YOU_MEAN = "Did you mean";

const offerOf = ({ id }: Item): Offer => ({ kind: "item", key: id });

const headed = (key: string, items: readonly Item[]): Offer[] =>
  items.length === 0 ? [] : [{ kind: "heading", key }, ...items.map(offerOf)];

export function offersBeforeTyping(state: ShopperState): Offer[] {
  const usual = usualLines(state)
    .slice(0, USUAL_OFFERS)
    .map((line) => line.item);
  const rest = listedItems(state).filter((item) => !usual.includes(item));
  if (usual.length === 0) return rest.map(offerOf);
  return [...headed("You usually buy", usual), ...headed("Everything else", rest)];
}

/** Earlier one-offs are found too, so that they are used again. */
export function offersFor(name: string, items: readonly Item[]): Offer[] {
  const { isNew, likely, respelt, doubtful } = meantBy(items, name);
  const fresh: Offer[] = [
    { kind: "new", key: "once", name, track: false },
    { kind: "new", key: "tracked", name, track: true },
  ];
  if (respelt) return [...headed(DID_YOU_MEAN, [...likely, ...doubtful]), ...fresh];
  return [...likely.map(offerOf), ...(isNew ? fresh : []), ...headed(DID_YOU_MEAN, doubtful)];
}
