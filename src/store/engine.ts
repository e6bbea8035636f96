import { createStore } from "zustand/vanilla";
import { rollOver } from "@/rules/checks/confirm";
import type { Household, Ledger, Snapshot } from "@/rules/model";
import { todayBy } from "@/rules/model/calendar";
import { Draft, type Edit, type Rule } from "@/rules/model/draft";
import { toHousehold, toSnapshot } from "@/rules/model/household";
import { applyToLedgers, LEDGERS, StillLoading } from "@/rules/model/ledgers";
import { afterRollover, changeOf, reversed, takeBack } from "@/rules/model/undo";
import { dayOf } from "@/rules/text/days";
import { OutdatedError, UncertainError, UnreadableError } from "@/services/storage/errors";
import type { Repository } from "@/services/storage/repository";
import { createTurns } from "@/services/turns";
import { warmFigures } from "./figures";
import { loadLedgers, unloadedLedgers } from "./ledgerLoading";
import { inSlices, pacer } from "./slices";
import type { Notice, ShopperState } from "./state";

export interface EngineServices {
  repository: Repository;
  /** The data of a new install. */
  blank: () => Snapshot;
  now: () => Date;
  newId: () => string;
  reportFault: (error: unknown) => void;
}

const NOT_SAVED =
  "That could not be saved, so it was taken back. Storage may be full: make a backup, then free some space.";
const REPLACED = "All data was being replaced, so that was not saved.";
const CHANGED_ELSEWHERE = "This data changed in another tab, so that was not saved. Try it again.";

interface Unsaved {
  draft: Draft;
  /** False for a change that the app made by itself, and will make again. */
  asked: boolean;
  resolve: (saved: boolean) => void;
}

/** Runs rules, shows their result at once, and saves it behind the screen. */
export function createEngine({ repository, blank, now, newId, reportFault }: EngineServices) {
  const store = createStore<ShopperState>(() => ({
    status: "opening",
    household: toHousehold(blank()),
    clockDay: dayOf(now()),
    today: dayOf(now()),
    ...unloadedLedgers(),
  }));
  const { getState, setState } = store;

  let unsaved: Unsaved[] = [];
  /** Saving, loading and replacing take turns. */
  const { inTurn, whenIdle } = createTurns();
  let loading: Record<Ledger, Promise<void>> | undefined;
  let indexing: Promise<void> = Promise.resolve();
  let reopening: Promise<void> | undefined;

  const notify = (notice: Notice | undefined) => setState({ notice });

  /** What the app does by itself never clears an error that the shopper has yet to dismiss. */
  function standingError(): Notice | undefined {
    const { notice } = getState();
    return notice?.isError ? notice : undefined;
  }

  /** The state that shows this household, once its edits are in the ledgers. */
  function showing(household: Household, edits: readonly Edit[]) {
    const { ledgers, history, clockDay } = getState();
    const historyChanged = applyToLedgers(ledgers, edits).includes("purchases");
    return {
      household,
      today: todayBy(household.settings, clockDay),
      history: historyChanged ? { ...history } : history,
    };
  }

  /** Goes back to the last saved state, dropping every change made since. */
  function dropUnsaved(message: string): void {
    const [oldest] = unsaved;
    if (!oldest) return;
    const edits = reversed(unsaved.flatMap(({ draft }) => draft.edits));
    const worthSaying = message === NOT_SAVED || unsaved.some(({ asked }) => asked);
    const notice = worthSaying ? { message, isError: true } : standingError();
    setState({ ...showing(oldest.draft.original, edits), undo: undefined, notice });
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
    await inSlices(warmFigures(getState)).catch(onReadFault);
  }

  function adopt(household: Household, whyDropped = CHANGED_ELSEWHERE): void {
    dropUnsaved(whyDropped);
    setState({
      status: "ready",
      fault: undefined,
      household,
      today: todayBy(household.settings, getState().clockDay),
      ...unloadedLedgers(),
      undo: undefined,
      notice: standingError(),
    });
    indexing = fillLedgers();
    keepUp();
  }

  /** Loads the stored data, at start and whenever another tab has changed it. */
  function open(): Promise<void> {
    return (reopening ??= inTurn(async () => {
      reopening = undefined;
      await repository.load().then(adopt, onReadFault);
    }));
  }

  async function flush(): Promise<void> {
    const batch = [...unsaved];
    const latest = batch.at(-1);
    if (!latest) return;
    try {
      const edits = batch.flatMap(({ draft }) => draft.edits);
      await repository.transaction(latest.draft.household, edits);
      unsaved = unsaved.slice(batch.length);
      for (const { resolve } of batch) resolve(true);
    } catch (error) {
      dropUnsaved(error instanceof OutdatedError ? CHANGED_ELSEWHERE : NOT_SAVED);
      if (error instanceof OutdatedError || error instanceof UnreadableError) onReadFault(error);
      else reportFault(error);
    }
  }

  /** The rule's outcome, or the ledger that it has to wait for. */
  function attempt<T>(rule: Rule<T>): { draft: Draft; result: T } | StillLoading {
    const { household, ledgers, clockDay } = getState();
    const draft = new Draft(household, ledgers, { clockDay, now: now().toISOString(), newId });
    try {
      return { draft, result: rule(draft) };
    } catch (error) {
      if (error instanceof StillLoading) return error;
      throw error;
    }
  }

  /** Resolves to whether the change was saved. `extras` is published along with it. */
  async function run<T>(
    rule: Rule<T>,
    extras: (draft: Draft, result: T) => Partial<ShopperState>
  ): Promise<boolean> {
    const { status, ledgers } = getState();
    if (status !== "ready") return false;
    const outcome = attempt(rule);
    if (outcome instanceof StillLoading) {
      await loading?.[outcome.ledger];
      if (getState().ledgers === ledgers && ledgers[outcome.ledger].complete)
        return run(rule, extras);
      if (getState().status === "ready") notify({ message: CHANGED_ELSEWHERE, isError: true });
      return false;
    }
    const { draft, result } = outcome;
    if (!draft.changed) return true;

    const published = extras(draft, result);
    const asked = published.notice !== undefined && !published.notice.isError;
    const saved = new Promise<boolean>((resolve) => unsaved.push({ draft, asked, resolve }));
    setState({
      ...showing(draft.household, draft.edits),
      ...published,
    });
    void inTurn(flush);
    return saved;
  }

  /** Reads the clock, and rolls over if the date has moved on. */
  function keepUp(): void {
    const clockDay = dayOf(now());
    setState({ clockDay, today: todayBy(getState().household.settings, clockDay) });
    void run(rollOver, () => {
      const { undo } = getState();
      const changes = undo && afterRollover(undo.changes);
      return changes
        ? { undo: { ...undo, changes } }
        : { undo: undefined, notice: standingError() };
    });
  }

  function keepUpIfNewDay(): void {
    if (dayOf(now()) !== getState().clockDay) keepUp();
  }

  return {
    store,
    repository,
    open,
    keepUp,
    keepUpIfNewDay,
    notify,
    onReadFault,

    /** A change that the shopper can undo. The rule says what it did. */
    changeWithUndo(rule: Rule<string | Notice>, { extendUndo = false } = {}): Promise<boolean> {
      keepUpIfNewDay();
      return run(rule, (draft, said) => {
        const notice = typeof said === "string" ? { message: said } : said;
        const earlier = extendUndo ? (getState().undo?.changes ?? []) : [];
        return {
          undo: { message: notice.message, changes: [...earlier, changeOf(draft)] },
          notice: { ...notice, undoable: true },
        };
      });
    },

    /** A change with no undo, which the shopper has confirmed or can simply edit again. */
    changeForGood(rule: Rule<string>): Promise<boolean> {
      keepUpIfNewDay();
      return run(rule, (_, message) => ({ undo: undefined, notice: { message } }));
    },

    /** A change that the shopper did not ask for. It leaves the toast and the undo alone. */
    changeUnannounced: (rule: Rule): Promise<boolean> => run(rule, () => ({})),

    /** What a rule would do, with nothing changed. None while a ledger that it needs is loading. */
    preview<T>(rule: Rule<T>) {
      const outcome = attempt(rule);
      return outcome instanceof StillLoading ? undefined : outcome;
    },

    undo(): Promise<boolean> {
      keepUpIfNewDay();
      const { changes = [], message } = getState().undo ?? {};
      return run(
        (draft) => [...changes].reverse().forEach((change) => takeBack(draft, change)),
        () => ({ undo: undefined, notice: { message: `Undone: ${message}` } })
      );
    },

    /** Replaces all data. Rejects, with nothing changed, when it cannot be saved. */
    replaceAll: (snapshot: Snapshot, onProgress?: (fraction: number) => void): Promise<void> =>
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

    /** All that the screens show, with the ledgers oldest first. */
    async snapshot(): Promise<Snapshot> {
      for (;;) {
        await indexing;
        const snapshot = await whenIdle(() => {
          const { status, fault, household, ledgers } = getState();
          if (status !== "ready") throw new UnreadableError(fault);
          if (LEDGERS.some((ledger) => !ledgers[ledger].complete)) return undefined;
          return toSnapshot(household, {
            events: ledgers.events.entries.slice().reverse(),
            purchases: ledgers.purchases.entries.slice().reverse(),
            confirmedChecks: ledgers.confirmedChecks.entries.slice().reverse(),
          });
        });
        if (snapshot) return snapshot;
      }
    },

    whenIndexed: (): Promise<void> => indexing,
  };
}

export type Engine = ReturnType<typeof createEngine>;
