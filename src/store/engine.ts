import { createStore } from "zustand/vanilla";
import { rollOver } from "@/rules/checks/confirm";
import { dayOf } from "@/rules/text/days";
import { Draft, type Rule } from "@/rules/model/draft";
import { toHousehold } from "@/rules/model/household";
import type { Household, Snapshot } from "@/rules/model";
import { reversed, changeOf, takeBack } from "@/rules/model/undo";
import { OutdatedError, UncertainError, UnreadableError } from "@/services/storage/errors";
import type { Repository } from "@/services/storage/repository";
import { createTurns } from "@/services/turns";
import { HistoryIndex } from "./historyIndex";
import { warmFigures } from "./selectors";
import { inSlices, nextTask, pacer } from "./slices";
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
    today: dayOf(now()),
    history: { index: new HistoryIndex() },
  }));
  const { getState, setState } = store;

  let unsaved: Unsaved[] = [];
  /** Saving, loading and replacing take turns. */
  const { inTurn, whenIdle } = createTurns();
  let indexing: Promise<void> = Promise.resolve();
  let reopening: Promise<void> | undefined;

  const notify = (notice: Notice | undefined) => setState({ notice });

  /** What the app does by itself never clears an error that the shopper has yet to dismiss. */
  function standingError(): Notice | undefined {
    const { notice } = getState();
    return notice?.isError ? notice : undefined;
  }

  /** Goes back to the last saved state, dropping every change made since. */
  function dropUnsaved(message: string): void {
    const [oldest] = unsaved;
    if (!oldest) return;
    const { index } = getState().history;
    index.apply(reversed(unsaved.flatMap(({ draft }) => draft.edits)));
    const worthSaying = message === NOT_SAVED || unsaved.some(({ asked }) => asked);
    const notice = worthSaying ? { message, isError: true } : standingError();
    setState({ household: oldest.draft.original, history: { index }, undo: undefined, notice });
    for (const { resolve } of unsaved.splice(0)) resolve(false);
  }

  function onReadFault(error: unknown): void {
    if (error instanceof OutdatedError) return void open();
    reportFault(error);
    const fault = error instanceof UnreadableError ? error.message : "Storage did not answer.";
    setState({ status: "unreadable", fault, undo: undefined, notice: undefined });
  }

  async function buildIndex(index: HistoryIndex): Promise<void> {
    const pause = pacer();
    const isCurrent = () => getState().history.index === index;
    const publish = () => isCurrent() && setState({ history: { index } });
    let firstPage = true;
    try {
      await repository.loadLedger("purchases", async (page) => {
        if (!isCurrent()) return;
        // The first page waits for Home to paint, and is all that History needs to open.
        if (firstPage) await nextTask();
        index.addStoredPage(page);
        if (firstPage) publish();
        firstPage = false;
        await pause();
      });
      index.finishLoading();
      publish();
      await inSlices(warmFigures(getState));
    } catch (error) {
      if (isCurrent()) onReadFault(error);
    }
  }

  function adopt(household: Household, whyDropped = CHANGED_ELSEWHERE): void {
    dropUnsaved(whyDropped);
    const index = new HistoryIndex();
    setState({
      status: "ready",
      fault: undefined,
      household,
      history: { index },
      undo: undefined,
      notice: standingError(),
    });
    indexing = buildIndex(index);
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

  /** Resolves to whether the change was saved. `extras` is published along with it. */
  function run<T>(rule: Rule<T>, extras: (draft: Draft, result: T) => Partial<ShopperState>) {
    const { status, household, today, history } = getState();
    if (status !== "ready") return Promise.resolve(false);
    const draft = new Draft(household, { today, now: now().toISOString(), newId });
    const result = rule(draft);
    if (!draft.changed) return Promise.resolve(true);

    const published = extras(draft, result);
    const asked = published.notice !== undefined && !published.notice.isError;
    const saved = new Promise<boolean>((resolve) => unsaved.push({ draft, asked, resolve }));
    setState({
      household: draft.household,
      history: history.index.apply(draft.edits) ? { index: history.index } : history,
      ...published,
    });
    void inTurn(flush);
    return saved;
  }

  /** Reads the clock, and rolls over if the date has moved on. */
  function keepUp(): void {
    setState({ today: dayOf(now()) });
    void run(rollOver, () => ({ undo: undefined, notice: standingError() }));
  }

  function keepUpIfNewDay(): void {
    if (dayOf(now()) !== getState().today) keepUp();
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

    whenIndexed: (): Promise<void> => indexing,
  };
}

export type Engine = ReturnType<typeof createEngine>;
