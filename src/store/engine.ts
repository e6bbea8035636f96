import { createStore } from "zustand/vanilla";
import { rollOver } from "@/rules/checks/confirm";
import { dropUnusedOneOffs } from "@/rules/checks/oneOffs";
import type { Snapshot } from "@/rules/model";
import { todayBy } from "@/rules/model/calendar";
import { Draft, type Rule } from "@/rules/model/draft";
import { toHousehold } from "@/rules/model/household";
import { StillLoading } from "@/rules/model/ledgers";
import { afterRollover, changeOf, takeBack } from "@/rules/model/undo";
import { passDaysAway } from "@/rules/stock/trips";
import { dayOf } from "@/rules/text/days";
import type { Repository } from "@/services/storage/repository";
import { unloadedLedgers } from "./ledgerLoading";
import { type Author, createPersistence } from "./persistence";
import { pacer } from "./slices";
import { type Notice, type ShopperState, standingError } from "./state";

export interface EngineServices {
  repository: Repository;
  /** The data of a new install. */
  blank: () => Snapshot;
  now: () => Date;
  newId: () => string;
  reportFault: (error: unknown) => void;
}

/** Runs rules, shows their result at once, and saves it behind the screen. */
export function createEngine({ repository, blank, now, newId, reportFault }: EngineServices) {
  const store = createStore<ShopperState>(() => ({
    status: "opening",
    household: toHousehold(blank()),
    clockDay: dayOf(now()),
    today: dayOf(now()),
    ...unloadedLedgers(new Map()),
  }));
  const { getState, setState } = store;
  const { publish, whenLoaded, onReadFault, ...persistence } = createPersistence(store, {
    repository,
    reportFault,
    onAdopted: keepUp,
  });
  let keepsUndoSteps = false;

  /** The rule's outcome, or the ledger that it has to wait for. */
  function attempt<T>(rule: Rule<T>): { draft: Draft; result: T } | StillLoading {
    const { household, ledgers, clockDay } = getState();
    const draft = new Draft(household, ledgers, { clockDay, now: now().toISOString(), newId });
    try {
      const result = rule(draft);
      dropUnusedOneOffs(draft);
      return { draft, result };
    } catch (error) {
      if (error instanceof StillLoading) return error;
      throw error;
    }
  }

  /** Resolves to whether the change was saved. `extras` is published along with it. */
  async function run<T>(
    author: Author,
    rule: Rule<T>,
    extras: (draft: Draft, result: T) => Partial<ShopperState>
  ): Promise<boolean> {
    if (getState().status !== "ready") return false;
    const outcome = attempt(rule);
    if (outcome instanceof StillLoading)
      return (await whenLoaded(outcome.ledger, author)) && run(author, rule, extras);
    const { draft, result } = outcome;
    return !draft.changed || publish(draft, author, extras(draft, result));
  }

  /** Reads the clock, and rolls over if the date has moved on. */
  function keepUp(): void {
    const clockDay = dayOf(now());
    setState({ clockDay, today: todayBy(getState().household.settings, clockDay) });
    void run("app", rollOver, () => {
      const { undo } = getState();
      const changes = undo && afterRollover(undo.changes);
      return changes
        ? { undo: { ...undo, changes } }
        : { undo: undefined, notice: standingError(getState()) };
    }).catch(onReadFault);
  }

  function keepUpIfNewDay(): void {
    if (dayOf(now()) !== getState().clockDay) keepUp();
  }

  return {
    store,
    repository,
    ...persistence,
    keepUp,
    keepUpIfNewDay,
    notify: (notice: Notice | undefined) => setState({ notice }),

    /** A change that the shopper can undo. The rule says what it did. */
    changeWithUndo(rule: Rule<string>, { extendUndo = false } = {}): Promise<boolean> {
      keepUpIfNewDay();
      return run("shopper", rule, (draft, message) => {
        const { undo } = getState();
        const step =
          extendUndo && undo ? undo : { changes: [], earlier: keepsUndoSteps ? undo : undefined };
        return {
          undo: { ...step, message, changes: [...step.changes, changeOf(draft)] },
          notice: { message, undoable: true },
        };
      });
    },

    /** Changes made until the result is called can all be undone, one after another. */
    keepUndoSteps() {
      keepsUndoSteps = true;
      return () => void (keepsUndoSteps = false);
    },

    /** A change with no undo, which the shopper has confirmed or can simply edit again. */
    changeForGood(rule: Rule<string>): Promise<boolean> {
      keepUpIfNewDay();
      return run("shopper", rule, (_, message) => ({ undo: undefined, notice: { message } }));
    },

    /** A change that the shopper did not ask for. It leaves the toast and the undo alone. */
    changeUnannounced: (rule: Rule): Promise<boolean> => run("app", rule, () => ({})),

    /** What a rule would do, with nothing changed. None while a ledger that it needs is loading. */
    preview<T>(rule: Rule<T>) {
      const outcome = attempt(rule);
      return outcome instanceof StillLoading ? undefined : outcome;
    },

    /** Whether storage has room for what a rule would do. */
    async hasRoomFor(rule: Rule<unknown>): Promise<boolean> {
      if (!repository.tight) return true;
      await persistence.whenIndexed();
      const outcome = attempt(rule);
      if (outcome instanceof StillLoading) return false;
      return repository.hasRoomFor(outcome.draft.household, outcome.draft.edits, pacer());
    },

    undo(): Promise<boolean> {
      keepUpIfNewDay();
      const { undo } = getState();
      return run(
        "shopper",
        (draft) => {
          // It may have waited for a ledger, and been overtaken.
          if (!undo || undo !== getState().undo) return;
          for (const change of [...undo.changes].reverse()) takeBack(draft, change);
          passDaysAway(draft);
        },
        () => ({ undo: undo?.earlier, notice: { message: `Undone: ${undo?.message}` } })
      );
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
