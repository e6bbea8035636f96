import {
  addCheck,
  editCheck,
  guessShop,
  isListing,
  ONE_UNIT,
  stepCheck,
} from "@/rules/checks/checks";
import { confirmAll } from "@/rules/checks/confirm";
import { type ListedLine, listLines } from "@/rules/checks/listing";
import { withItemIds } from "@/rules/checks/oneOffs";
import { tickedLines, tickLines, untickLines } from "@/rules/checks/ticks";
import { createItem } from "@/rules/items";
import type { CheckOrder, PurchaseCheck } from "@/rules/model";
import type { Draft } from "@/rules/model/draft";
import { detailsFromName } from "@/rules/starter/guess";
import { findByName } from "@/rules/text/names";
import { counted } from "@/rules/text/wording";
import type { Locator } from "@/services/location";
import type { Engine } from "../engine";
import { nameOf, nameOrCount } from "./nameOf";
import { shopFinder } from "./shopFinder";
import { undoableLines } from "./undoableLines";

const SHOP_TARGETS = {
  all: () => true,
  ticked: (check: PurchaseCheck) => !check.planned,
  blank: (check: PurchaseCheck) => check.shopId === undefined,
};

export function checkActions(engine: Engine, locator: Locator) {
  const { getState } = engine.store;
  const { locate, recentShopId, fillNearestShop } = shopFinder(engine, locator);

  /** A change whose lines then get the nearest shop. */
  function changeAndLocate(
    rule: (draft: Draft) => { lines: readonly PurchaseCheck[]; message: string },
    { extendUndo, shopId }: { extendUndo?: boolean; shopId?: string } = {}
  ) {
    let lines: readonly PurchaseCheck[] | undefined;
    const saved = engine.changeWithUndo(
      (draft) => {
        const outcome = rule(draft);
        lines = outcome.lines;
        return outcome.message;
      },
      { extendUndo }
    );
    const look = () => fillNearestShop(lines ?? [], shopId);
    // A rule that needs history has not run yet while that is loading.
    void (lines ? look() : saved.then(look));
    return saved;
  }

  function addEach(draft: Draft, itemIds: readonly string[], earlier: PurchaseCheck[] = []) {
    const details = { ...ONE_UNIT, planned: isListing(draft.household) };
    const lines = itemIds.flatMap((itemId) => addCheck(draft, itemId, details) ?? []);
    return { lines, message: `${nameOrCount(draft, [...earlier, ...lines])} added` };
  }

  function tickHere(draft: Draft, itemIds: Iterable<string>, shownShopId?: string) {
    const lines = tickLines(draft, itemIds);
    const shopId = recentShopId(draft) ?? draft.household.shops.get(shownShopId ?? "")?.id;
    if (shopId) for (const { itemId } of lines) guessShop(draft, itemId, shopId);
    return lines;
  }

  function confirmTicked(draft: Draft) {
    const count = tickedLines(draft.household.checks).length;
    confirmAll(draft);
    const left = draft.household.checks.size;
    return `${counted(count, "line")} confirmed${left > 0 ? `, ${left} still on the list` : ""}`;
  }

  return {
    locate,

    /** As a flick does. One that is `inRun` is undone together with the flicks before it. */
    addToCheck(itemIds: readonly string[], inRun = false) {
      const { undo } = getState();
      const again =
        itemIds.length === 1 &&
        undoableLines(undo, "removed").some((line) => line.itemId === itemIds[0]);
      const earlier = inRun ? undoableLines(undo, "added") : [];
      return changeAndLocate(
        (draft) => {
          const { lines, message } = addEach(draft, itemIds, earlier);
          return {
            lines,
            message: again ? `${message} again. Undo restores its old line` : message,
          };
        },
        { extendUndo: again || earlier.length > 0 }
      );
    },

    /** A name that is new becomes a one-off, unless it is to be tracked. */
    addNewItemToCheck: (name: string, { track = false } = {}) =>
      changeAndLocate((draft) => {
        if (track && !findByName(draft.household.items.values(), name)) {
          createItem(draft, detailsFromName(name, draft.household.settings.people), 0);
        }
        const itemIds = withItemIds(draft, [{ name }]).map((line) => line.itemId);
        return addEach(draft, itemIds);
      }),

    listOnCheck: (listed: readonly ListedLine[]) =>
      changeAndLocate((draft) => {
        const lines = listLines(draft, listed);
        const message = lines.length > 0 ? `${nameOrCount(draft, lines)} added` : "List updated";
        return { lines, message };
      }),

    /** A removal never joins the steps before it, so that Undo brings back a quantity of 1. */
    stepCheck(itemId: string, step: 1 | -1, inRun = false) {
      const { undo, household } = getState();
      const removes = (household.checks.get(itemId)?.quantity ?? 0) + step <= 0;
      const earlier = inRun ? undoableLines(undo, removes ? "removed" : "stepped") : [];
      const extendUndo = earlier.some((line) => removes || line.itemId === itemId);
      return engine.changeWithUndo(
        (draft) => {
          stepCheck(draft, itemId, step);
          const check = draft.household.checks.get(itemId);
          return check
            ? `${nameOf(draft, itemId)}: ${check.quantity}`
            : `${nameOrCount(draft, [...earlier, { itemId }])} removed`;
        },
        { extendUndo }
      );
    },

    /** `shopId` is the shop whose lines are on show, which serves when the location finds none. */
    tickChecks: (itemIds: readonly string[], shopId?: string) =>
      changeAndLocate(
        (draft) => {
          const lines = tickHere(draft, itemIds, shopId);
          return { lines, message: `${nameOrCount(draft, lines)} ticked` };
        },
        { shopId }
      ),

    untickCheck: (itemId: string) =>
      engine.changeWithUndo((draft) => {
        untickLines(draft, [itemId]);
        return `${nameOf(draft, itemId)} unticked`;
      }),

    keepAsList: () =>
      engine.changeWithUndo((draft) => {
        untickLines(draft, draft.household.checks.keys());
        return "Kept as a list";
      }),

    setShopOnChecks: (shopId: string | undefined, rows: keyof typeof SHOP_TARGETS) =>
      engine.changeWithUndo((draft) => {
        const checks = [...draft.household.checks.values()].filter(SHOP_TARGETS[rows]);
        for (const { itemId } of checks) editCheck(draft, itemId, { shopId });
        const name = draft.household.shops.get(shopId ?? "")?.name ?? "No shop";
        return `${name} set on ${counted(checks.length, "line")}`;
      }),

    orderChecks: (checkOrder: CheckOrder | undefined) =>
      engine.changeUnannounced((draft) => draft.configure({ checkOrder })),

    orderCategories: (categoryOrder: string[]) =>
      engine.changeUnannounced((draft) =>
        draft.configure({ categoryOrder, checkOrder: "category" })
      ),

    setAlwaysList: (alwaysList: boolean) =>
      engine.changeUnannounced((draft) => draft.configure({ alwaysList })),

    markFlickLearned: () =>
      engine.changeUnannounced((draft) => {
        if (!draft.household.settings.flickLearned) draft.configure({ flickLearned: true });
      }),

    confirmChecks: () => engine.changeWithUndo(confirmTicked),

    tickAllAndConfirm: () =>
      engine.changeWithUndo((draft) => {
        tickHere(draft, draft.household.checks.keys());
        return confirmTicked(draft);
      }),
  };
}
