import type { Day, Documents, Ledger, Records } from "@/rules/model";
import type { Engine } from "./engine";
import { pacer } from "./slices";

type Wanted = (itemId: string, date: Day) => boolean;

async function collect<L extends Ledger>(
  engine: Engine,
  ledger: L,
  wanted: (record: Records[L]) => boolean
) {
  const pause = pacer();
  const pages: Records[L][][] = [];
  await engine.repository.loadLedger(ledger, (page) => {
    pages.push(page.filter(wanted));
    return pause();
  });
  return pages.reverse().flat();
}

/**
 * Reads the wanted records of both ledgers, oldest first, and hands them to `onRead` while they still
 * agree with the household. A change made during the read starts it again.
 */
export async function withLedgers<T>(
  engine: Engine,
  wanted: Wanted,
  onRead: (ledgers: Pick<Documents, Ledger>) => T | Promise<T>
): Promise<T> {
  const { getState } = engine.store;
  for (;;) {
    await engine.whenSaved();
    const { household } = getState();
    const [purchases, confirmedChecks] = await Promise.all([
      collect(engine, "purchases", ({ itemId, date }) => wanted(itemId, date)),
      collect(engine, "confirmedChecks", ({ itemId, createdDate }) => wanted(itemId, createdDate)),
    ]);
    engine.keepUpIfNewDay();
    if (getState().household === household) return onRead({ purchases, confirmedChecks });
  }
}
