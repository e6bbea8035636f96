import type { Household, Ledger } from "@/rules/model";
import { LedgerIndex, type Ledgers } from "@/rules/model/ledgers";
import { nextPaint } from "@/services/platform/nextPaint";
import { OutdatedError } from "@/services/storage/errors";
import type { Repository } from "@/services/storage/repository";
import { HistoryIndex } from "./historyIndex";
import { backgroundPacer } from "./slices";
import type { ShopperState } from "./state";

export function unloadedLedgers(
  items: Household["items"]
): Pick<ShopperState, "ledgers" | "history"> {
  const index = new HistoryIndex(items);
  const events = new LedgerIndex("events");
  const confirmedChecks = new LedgerIndex("confirmedChecks");
  return { ledgers: { events, purchases: index, confirmedChecks }, history: { index } };
}

interface Watcher {
  stillWanted: () => boolean;
  /** After a ledger's first page, and after its last. */
  onGrown: (ledger: Ledger) => void;
  onFault: (error: unknown) => void;
}

/** Fills the ledgers in slices, behind the screen. Each promise resolves when its ledger has ended. */
export function loadLedgers(
  repository: Repository,
  ledgers: Ledgers,
  { stillWanted, onGrown, onFault }: Watcher
): Record<Ledger, Promise<void>> {
  const homePainted = nextPaint();

  async function load<L extends Ledger>(ledger: L): Promise<void> {
    const pause = backgroundPacer();
    let firstPage = true;
    try {
      await repository.loadLedger(
        ledger,
        async (page) => {
          if (!stillWanted()) throw new OutdatedError();
          ledgers[ledger].addStoredPage(page);
          // The first page is all that History needs to open.
          if (firstPage) onGrown(ledger);
          firstPage = false;
          await pause();
        },
        homePainted
      );
      if (!stillWanted()) return;
      ledgers[ledger].finishLoading();
      onGrown(ledger);
    } catch (error) {
      if (stillWanted()) onFault(error);
    }
  }
  return {
    purchases: load("purchases"),
    events: load("events"),
    confirmedChecks: load("confirmedChecks"),
  };
}
