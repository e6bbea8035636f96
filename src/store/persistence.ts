import type { StoreApi } from "zustand/vanilla";
import type { Household, Ledger, Snapshot } from "@/rules/model";
import { todayBy } from "@/rules/model/calendar";
import type { Draft } from "@/rules/model/draft";
import { toHousehold } from "@/rules/model/household";
import { reversed } from "@/rules/model/undo";
import {
  ErasedError,
  OutdatedError,
  UncertainError,
  UnreadableError,
} from "@/services/storage/errors";
import type { Repository } from "@/services/storage/repository";
import { createTurns } from "@/services/turns";
import { warmFigures } from "./figures";
import { loadLedgers, unloadedLedgers } from "./ledgerLoading";
import { inBackground, type OnProgress, pacer } from "./slices";
import { type ShopperState, showing, snapshotOf, standingError } from "./state";

const NOT_SAVED =
  "That could not be saved, so it was taken back. Storage may be full: make a backup, then free some space.";
const REPLACED = "All data was being replaced, so that was not saved.";
const CHANGED_ELSEWHERE = "This data changed in another tab, so that was not saved. Try it again.";

/** A change that the app makes by itself it will make again, so one that is overtaken is no news. */
export type Author = "shopper" | "app";

interface Unsaved {
  draft: Draft;
  author: Author;
  resolve: (saved: boolean) => void;
}

interface Surroundings {
  repository: Repository;
  reportFault: (error: unknown) => void;
  /** Called whenever other data has been put on the screen. */
  onAdopted: () => void;
}

/** Keeps what is shown and what is stored the same: it loads, and it saves behind the screen. */
export function createPersistence(
  { getState, setState }: StoreApi<ShopperState>,
  { repository, reportFault, onAdopted }: Surroundings
) {
  let unsaved: Unsaved[] = [];
  /** Saving, loading and replacing take turns. */
  const { inTurn, whenIdle } = createTurns();
  let loading: Record<Ledger, Promise<void>> | undefined;
  let indexing: Promise<void> = Promise.resolve();
  let reopening: Promise<void> | undefined;

  /** Goes back to the last saved state, dropping every change made since. */
  function dropUnsaved(message: string): void {
    const [oldest] = unsaved;
    if (!oldest) return;
    const edits = reversed(unsaved.flatMap(({ draft }) => draft.edits));
    const worthSaying = message === NOT_SAVED || unsaved.some(({ author }) => author === "shopper");
    const notice = worthSaying ? { message, isError: true } : standingError(getState());
    setState({ ...showing(getState(), oldest.draft.original, edits), undo: undefined, notice });
    for (const { resolve } of unsaved.splice(0)) resolve(false);
  }

  function onReadFault(error: unknown): void {
    if (error instanceof OutdatedError) return void open();
    reportFault(error);
    const fault = error instanceof UnreadableError ? error.message : "Storage did not answer.";
    setState({ status: "unreadable", fault, undo: undefined, notice: undefined });
  }

  async function fillLedgers(): Promise<void> {
    const { ledgers } = getState();
    loading = loadLedgers(repository, ledgers, {
      stillWanted: () => getState().ledgers === ledgers,
      onGrown: (ledger) =>
        setState(ledger === "purchases" ? { history: { ...getState().history } } : {}),
      onFault: onReadFault,
    });
    await Promise.all(Object.values(loading));
    await inBackground(warmFigures(getState)).catch(reportFault);
  }

  function adopt(household: Household, whyDropped = CHANGED_ELSEWHERE): void {
    dropUnsaved(whyDropped);
    setState({
      status: "ready",
      fault: undefined,
      household,
      today: todayBy(household.settings, getState().clockDay),
      ...unloadedLedgers(household.items),
      undo: undefined,
      notice: standingError(getState()),
    });
    indexing = fillLedgers();
    onAdopted();
  }

  /** Loads the stored data, at start and whenever another tab has changed it. */
  function open(): Promise<void> {
    return (reopening ??= inTurn(async () => {
      reopening = undefined;
      await repository.load().then(adopt).catch(onReadFault);
    }));
  }

  async function flush(): Promise<void> {
    let batch = [...unsaved];
    const latest = batch.at(-1);
    if (!latest) return;
    try {
      const edits = batch.flatMap(({ draft }) => draft.edits);
      await repository.transaction(latest.draft.household, edits).catch((error: unknown) => {
        // The screen now holds the only copy.
        const shown = error instanceof ErasedError && snapshotOf(getState());
        if (!shown) throw error;
        batch = [...unsaved];
        return repository.save(shown);
      });
      unsaved = unsaved.slice(batch.length);
      for (const { resolve } of batch) resolve(true);
    } catch (error) {
      dropUnsaved(error instanceof OutdatedError ? CHANGED_ELSEWHERE : NOT_SAVED);
      if (error instanceof OutdatedError || error instanceof UnreadableError) onReadFault(error);
      else reportFault(error);
    }
  }

  return {
    open,
    onReadFault,

    /** Shows a draft's result along with `extras`. Resolves to whether it was saved. */
    publish(draft: Draft, author: Author, extras: Partial<ShopperState>): Promise<boolean> {
      const saved = new Promise<boolean>((resolve) => unsaved.push({ draft, author, resolve }));
      setState({ ...showing(getState(), draft.household, draft.edits), ...extras });
      void inTurn(flush);
      return saved;
    },

    /** Resolves to false, and says why, when other data has come in the meantime. */
    async whenLoaded(ledger: Ledger, author: Author): Promise<boolean> {
      const { ledgers } = getState();
      await loading?.[ledger];
      const loaded = getState().ledgers === ledgers && ledgers[ledger].complete;
      if (!loaded && author === "shopper" && getState().status === "ready")
        setState({ notice: { message: CHANGED_ELSEWHERE, isError: true } });
      return loaded;
    },

    /** Replaces all data. Rejects, with nothing changed, when it cannot be saved. */
    replaceAll: (snapshot: Snapshot, onProgress?: OnProgress): Promise<void> =>
      inTurn(async () => {
        const pause = pacer();
        try {
          await repository.save(snapshot, (fraction) => {
            onProgress?.(fraction);
            return pause();
          });
        } catch (error) {
          if (error instanceof UncertainError) onReadFault(error);
          throw error;
        }
        adopt(toHousehold(snapshot), REPLACED);
      }),

    /** Resolves to the screen's state at a moment when all of it is stored. */
    whenSaved: (): Promise<ShopperState> => whenIdle(getState),

    /** All that the screens show, after catching up with any other tab. */
    async snapshot(): Promise<Snapshot> {
      if (await repository.changedElsewhere()) await open();
      for (;;) {
        await indexing;
        const snapshot = await whenIdle(() => snapshotOf(getState()));
        if (getState().status !== "ready") throw new UnreadableError(getState().fault);
        if (snapshot) return snapshot;
      }
    },

    whenIndexed: (): Promise<void> => indexing,
  };
}
