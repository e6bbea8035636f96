import { writeHistoryCsv } from "@/rules/csv/export";
import { planItemImport } from "@/rules/csv/items";
import type { ImportPlan } from "@/rules/csv/plan";
import { planShopImport } from "@/rules/csv/shops";
import type { Purchase } from "@/rules/model";
import type { Engine } from "../engine";
import { inSlices, type OnProgress } from "../slices";

export function importActions(engine: Engine) {
  const household = () => engine.store.getState().household;

  return {
    planImport(kind: "items" | "shops", bytes: Uint8Array, onProgress?: OnProgress) {
      const plan = kind === "items" ? planItemImport : planShopImport;
      return inSlices(plan(bytes, household(), engine.store.getState().today), onProgress);
    },

    applyImport: (plan: ImportPlan, keepCounts: boolean) =>
      engine.changeForGood((draft) => {
        plan.apply(draft, keepCounts);
        return `Imported: ${plan.added} new, ${plan.updated} updated, ${plan.skipped.length} skipped`;
      }),

    exportHistory: (purchases: readonly Purchase[]) => inSlices(writeHistoryCsv(purchases)),
  };
}
