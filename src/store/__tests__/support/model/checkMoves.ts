import { latestReceipt } from "../../../selectors";
import * as checks from "../oracle/checks";
import { editEntry } from "../oracle/history";

const ticked = (world) => checks.linesOf(world).filter((line) => line.ticked);
const tickAll = (world) => checks.linesOf(world).forEach((line) => checks.tick(world, line));
const receiptLines = (screen) => latestReceipt(screen.state)?.lines ?? [];
const oneOrAll = (lines, all) => (all ? lines : lines.slice(0, 1));
const PRICE_CENTS = 245;

export const CHECK_MOVES = {
  flick: {
    weight: 8,
    when: ({ item }) => item,
    app: (actions, { id }) => actions.addToCheck([id]),
    oracle: (world, { name }) => checks.flick(world, name),
  },
  addByName: {
    weight: 3,
    app: (actions, { name }) => actions.addNewItemToCheck(name),
    oracle: (world, { name }) => checks.flick(world, name),
  },
  list: {
    weight: 2,
    app: (actions, { name, quantity }) => actions.listOnCheck([{ name, quantity }]),
    oracle: (world, { name, quantity }) => checks.list(world, { name, quantity }),
  },
  step: {
    weight: 4,
    when: ({ line }) => line,
    removesLine: true,
    app: (actions, { id, yes }) => actions.stepCheck(id, yes ? 1 : -1),
    oracle: (world, { line, yes }) => checks.step(world, line, yes ? 1 : -1),
  },
  tick: {
    weight: 4,
    when: ({ line }) => line,
    app: (actions, { id }) => actions.tickChecks([id]),
    oracle: (world, { line }) => checks.tick(world, line),
  },
  untick: {
    weight: 2,
    when: ({ line }) => line,
    app: (actions, { id }) => actions.untickCheck(id),
    oracle: (_, { line }) => checks.untick(line),
  },
  keepAsList: {
    app: (actions) => actions.keepAsList(),
    oracle: (world) => checks.linesOf(world).forEach(checks.untick),
  },
  alwaysList: {
    undo: "untouched",
    app: (actions, { pick }) => actions.setAlwaysList(pick === 0),
    oracle: (world, { pick }) => (world.alwaysList = pick === 0),
  },
  editLine: {
    weight: 4,
    when: ({ opened }) => opened,
    app: (actions, { opened, details }) => actions.editLine(opened.check, details),
    oracle: (world, { opened, quantity, cents, shop }) =>
      checks.editLine(world, opened.lineKey, { quantity, cents, shop }),
  },
  removeLine: {
    weight: 2,
    when: ({ opened }) => opened,
    removesLine: true,
    app: (actions, { opened }) => actions.removeLine(opened.check),
    oracle: (world, { opened }) => checks.removeLine(world, opened.lineKey),
  },
  setShopOnTicked: {
    app: (actions, { details }) => actions.setShopOnChecks(details.shopId, "ticked"),
    oracle: (world, { shop }) =>
      ticked(world).forEach(({ lineKey }) => checks.editLine(world, lineKey, { shop })),
  },
  priceCheckAndReceipt: {
    app(actions, { screen }) {
      const booked = receiptLines(screen).map((line) => ({ ...line, id: line.purchaseId }));
      const lines = [...screen.household.checks.values(), ...booked];
      const unitPrice = PRICE_CENTS / 100;
      return actions.priceLines(lines.map(({ id, itemId }) => ({ id, itemId, unitPrice })));
    },
    oracle(world) {
      const price = { cents: PRICE_CENTS };
      for (const { lineKey } of checks.linesOf(world)) checks.editLine(world, lineKey, price);
      for (const { entry } of checks.receiptOf(world)) editEntry(world, entry, price);
    },
  },
  confirm: {
    weight: 3,
    app: (actions) => actions.confirmChecks(),
    oracle: (world) => checks.book(world, ticked(world), "hand"),
  },
  tickAllAndConfirm: {
    app: (actions) => actions.tickAllAndConfirm(),
    oracle(world) {
      tickAll(world);
      checks.book(world, ticked(world), "hand");
    },
  },
  notBoughtYet: {
    weight: 3,
    app: (actions, { screen, yes }) =>
      actions.markNotBought(oneOrAll(receiptLines(screen), yes).map((line) => line.purchaseId)),
    oracle: (world, { yes }) => checks.notBoughtYet(world, oneOrAll(checks.receiptOf(world), yes)),
  },
  allBought: {
    when: ({ world }) => checks.receiptOf(world).length > 0,
    app: (actions) => actions.dismissReceipt(),
    oracle: (world) => (world.receipt = []),
  },
};
