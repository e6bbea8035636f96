import { readBackup } from "@/rules/backup/read";
import { writeHistoryCsv } from "@/rules/csv/export";
import { planHistoryImport } from "@/rules/csv/history/plan";
import type { Customs } from "@/rules/csv/history/row";
import { planItemImport } from "@/rules/csv/items";
import type { ImportKind } from "@/rules/csv/layouts";
import type { ImportPlan } from "@/rules/csv/plan";
import { planShopImport } from "@/rules/csv/shops";
import type { Purchase } from "@/rules/model";
import { Refusal } from "@/rules/work";
import type { Engine } from "../engine";
import { findTips } from "../figures";
import { inSlices, type OnProgress } from "../slices";

const PLANNERS = { items: planItemImport, shops: planShopImport, history: planHistoryImport };

const NO_ROOM =
  "There is not enough room in storage for this file. Import a part of it, or delete old history first.";

export function importActions(engine: Engine) {
  return {
    /** Refuses a file that cannot be read, or whose contents could not be saved. */
    async planImport(
      kind: ImportKind,
      bytes: Uint8Array,
      onProgress?: OnProgress,
      customs?: Customs
    ): Promise<ImportPlan> {
      await engine.whenIndexed();
      const { household, today, ledgers } = engine.store.getState();
      // A copy, since the ledger may change between two slices.
      const holdings = { household, today, purchases: () => ledgers.purchases.entries.slice() };
      const plan = await inSlices(PLANNERS[kind](bytes, holdings, customs), onProgress);
      const changes = plan.added + plan.updated > 0;
      if (changes && !(await engine.hasRoomFor((draft) => plan.apply(draft, false)))) {
        throw new Refusal(NO_ROOM);
      }
      return plan;
    },

    applyImport: (plan: ImportPlan, keepCounts: boolean) =>
      engine.changeWithUndo((draft) => {
        const { added, updated, skipped } = plan.apply(draft, keepCounts);
        return `Imported: ${added} new, ${updated} updated, ${skipped} skipped`;
      }),

    /** Untracked items that history shows to be bought regularly. */
    async countOffersToTrack(): Promise<number> {
      const tips = await inSlices(findTips(engine.store.getState));
      return tips.filter(({ item }) => !item.active).length;
    },

    readBackup: (bytes: Uint8Array, onProgress?: OnProgress) =>
      inSlices(readBackup(bytes), onProgress),

    exportHistory: (purchases: readonly Purchase[]) => inSlices(writeHistoryCsv(purchases)),
  };
}
