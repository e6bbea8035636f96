import type { Day, Documents, Ledger, Records } from "@/rules/model";
import { OutdatedError } from "@/services/storage/errors";
import type { Engine } from "./engine";
import { pacer } from "./slices";

type Wanted = (itemId: string, date: Day, today: Day) => boolean;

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

async function readLedgers(engine: Engine, wanted: Wanted, today: Day) {
  const [purchases, confirmedChecks] = await Promise.all([
    collect(engine, "purchases", ({ itemId, date }) => wanted(itemId, date, today)),
    collect(engine, "confirmedChecks", (check) => wanted(check.itemId, check.createdDate, today)),
  ]);
  return { purchases, confirmedChecks };
}

/**
 * Reads the wanted records of both ledgers, oldest first, and hands them to `onRead` while they
 * still agree with the household and the date. A change made during the read starts it again.
 */
export async function withLedgers<T>(
  engine: Engine,
  wanted: Wanted,
  onRead: (ledgers: Pick<Documents, Ledger>) => T | Promise<T>
): Promise<T> {
  const { getState } = engine.store;
  for (;;) {
    const { household, today } = await engine.whenSaved();
    const ledgers = await readLedgers(engine, wanted, today).catch((error: unknown) => {
      if (getState().household !== household) return undefined;
      if (getState().status !== "ready") throw error;
      engine.onReadFault(error);
      if (error instanceof OutdatedError) return undefined;
      throw error;
    });
    engine.keepUpIfNewDay();
    const unchanged = getState().household === household && getState().today === today;
    if (ledgers && unchanged) return onRead(ledgers);
  }
}
