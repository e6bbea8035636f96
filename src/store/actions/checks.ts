import { addCheck, editCheck, stepCheck } from "@/rules/checks/checks";
import { confirmAll } from "@/rules/checks/confirm";
import type { Draft } from "@/rules/model/draft";
import { createItem, STARTER_DETAILS } from "@/rules/items";
import type { CheckOrder, PurchaseCheck, PurchaseDetails } from "@/rules/model";
import { findByName } from "@/rules/text/names";
import { hasPlace, nearbyShop, nearestFirst } from "@/rules/shops";
import { counted } from "@/rules/text/wording";
import type { Locator } from "@/services/location";
import type { Engine } from "../engine";
import { nextTask } from "../slices";
import { nameOf } from "./nameOf";

export function checkActions(engine: Engine, locator: Locator) {
  const { getState } = engine.store;
  /** Checks whose shop is still for the location to decide. */
  const awaitingFix = new Set<string>();

  /** Never asks for the position when it could not be used. */
  async function locate() {
    const anyPlace = [...getState().household.shops.values()].some(hasPlace);
    return anyPlace ? locator.locate("quiet") : undefined;
  }

  async function fillNearestShop(checks: readonly PurchaseCheck[]) {
    for (const { id } of checks) awaitingFix.add(id);
    // Even asking waits until the row has been painted.
    await nextTask();
    const here = await locate();
    const undecided = checks.filter(({ id }) => awaitingFix.delete(id));
    if (!here) return;
    await engine.changeUnannounced((draft) => {
      const { shops, settings } = draft.household;
      const shop = nearbyShop(nearestFirst(shops.values(), here), settings.nearbyMeters);
      for (const { id, itemId } of undecided) {
        const open = draft.household.checks.get(itemId);
        if (open?.id === id && !open.shopId) editCheck(draft, itemId, { shopId: shop?.id });
      }
    });
  }

  function chooseDetails(draft: Draft, itemId: string, details: Partial<PurchaseDetails>) {
    if ("shopId" in details) awaitingFix.delete(draft.household.checks.get(itemId)?.id ?? "");
    editCheck(draft, itemId, details);
  }

  /** The undo on offer, if all that it would do is put back this item's removed row. */
  function undoOfRemoval(itemId: string | undefined) {
    const { undo } = getState();
    const [edit, ...others] = undo?.changes.flatMap((change) => change.edits) ?? [];
    const removed = edit?.collection === "checks" && !edit.after ? edit.before : undefined;
    return removed && removed.itemId === itemId && others.length === 0 ? undo : undefined;
  }

  function add(itemIdsOf: (draft: Draft) => readonly string[], keepUndo?: { message: string }) {
    let checks: PurchaseCheck[] = [];
    const saved = engine.changeWithUndo(
      (draft) => {
        checks = itemIdsOf(draft).flatMap((itemId) => addCheck(draft, itemId) ?? []);
        const [only, second] = checks;
        const what = only && !second ? nameOf(draft, only.itemId) : counted(checks.length, "item");
        return keepUndo ? `${what} added again. Undo restores its old row` : `${what} added`;
      },
      { extendUndo: keepUndo !== undefined }
    );
    if (checks.length > 0) void fillNearestShop(checks);
    return saved;
  }

  return {
    locate,

    addToCheck: (itemIds: readonly string[]) =>
      add(() => itemIds, itemIds.length === 1 ? undoOfRemoval(itemIds[0]) : undefined),

    addNewItemToCheck: (name: string) =>
      add((draft) => {
        const known = findByName(draft.household.items.values(), name);
        return [(known ?? createItem(draft, { ...STARTER_DETAILS, name }, 0)).id];
      }),

    stepCheck: (itemId: string, step: 1 | -1) =>
      engine.changeWithUndo((draft) => {
        stepCheck(draft, itemId, step);
        const check = draft.household.checks.get(itemId);
        return `${nameOf(draft, itemId)}${check ? `: ${check.quantity}` : " removed"}`;
      }),

    /** Leave `shopId` out unless the shopper has chosen. */
    editCheck: (itemId: string, details: Partial<PurchaseDetails>) =>
      engine.changeWithUndo((draft) => {
        chooseDetails(draft, itemId, details);
        return `${nameOf(draft, itemId)} updated`;
      }),

    removeCheck: (itemId: string) =>
      engine.changeWithUndo((draft) => {
        draft.remove("checks", itemId);
        return `${nameOf(draft, itemId)} removed`;
      }),

    setShopOnChecks: (shopId: string | undefined, rows: "all" | "blank") =>
      engine.changeWithUndo((draft) => {
        const checks = [...draft.household.checks.values()].filter(
          (check) => rows === "all" || check.shopId === undefined
        );
        for (const { itemId } of checks) chooseDetails(draft, itemId, { shopId });
        const name = draft.household.shops.get(shopId ?? "")?.name ?? "No shop";
        return `${name} set on ${counted(checks.length, "row")}`;
      }),

    orderChecks: (checkOrder: CheckOrder) =>
      engine.changeUnannounced((draft) => draft.configure({ checkOrder })),

    markFlickLearned: () =>
      engine.changeUnannounced((draft) => {
        if (!draft.household.settings.flickLearned) draft.configure({ flickLearned: true });
      }),

    confirmChecks: () =>
      engine.changeWithUndo((draft) => {
        const count = draft.household.checks.size;
        confirmAll(draft);
        return `${counted(count, "check")} confirmed`;
      }),
  };
}
