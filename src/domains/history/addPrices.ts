import { unitPriceOf } from "@/rules/history/prices";
import type { Purchase } from "@/rules/model";
import { goTo } from "../shared/navigation";
import { purchasesToPrice } from "../shared/purchasesToPrice";

/** Opens the pricing sheet on those of these entries that have no price. */
export function addPrices(entries: readonly Purchase[]): void {
  purchasesToPrice.setState({ keys: entries.filter((entry) => unitPriceOf(entry) === undefined) });
  goTo.priceShop();
}
