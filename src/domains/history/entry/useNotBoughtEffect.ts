import { useCallback } from "react";
import type { Purchase } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { withdrawPurchases } from "@/rules/purchases/stockEffect";
import { usePreview } from "@/store";

/** What "Not bought" would do to the stock. None until the journals have loaded. */
export const useNotBoughtEffect = (entry: Purchase | undefined) =>
  usePreview(useCallback((draft: Draft) => entry && withdrawPurchases(draft, [entry])[0], [entry]));
