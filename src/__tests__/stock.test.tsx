import {
  backup,
  check,
  daysAgo,
  item,
  launch,
  openTab,
  press,
  relaunch,
  shop,
  shown,
  type,
  wait,
} from "./support/app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { engine } from "@/store";

const state = () => engine.store.getState();
const stock = (id = "Rice") => state().household.stocks.get(id).baseQuantity;
const bought = () => state().history.index.entries;
const field = () => screen.getByTestId("field-quantity");
const counting = () => shown("count-name").flat()[0];

/** Far enough apart to be no double tap. */
async function tap(...labels) {
  for (const label of labels) {
    await press(screen.getByText(label));
    await wait(400);
  }
}

async function openSheet(data) {
  await launch(backup(data));
  await openTab("stock");
  await press("stock-row");
}

async function countAll(data) {
  await launch(backup(data));
  await openTab("stock");
  await tap("Count all");
}

const SIX_CHECKED = { checks: [check("Rice", { quantity: 6 })] };
const SALT = { items: [item("Salt", { have: 0.04, since: 0, consumptionValue: 365 })] };

/** Set to 10 days a bag, and counted weekly at 2. A count of 9.5 today bears that out. */
function oneCountFromATip() {
  const rice = item("Rice", { have: 13, since: 7 });
  const counts = [20, 16.5, 13].map((quantity, at) => ({
    date: daysAgo(21 - 7 * at),
    quantity,
    sequence: at + 1,
  }));
  return { items: [{ ...rice, stock: { ...rice.stock, counts: counts.slice(1) } }] };
}

describe("the stock sheet", () => {
  test("That's right saves a typed count, not the old estimate", async () => {
    await openSheet();
    await type("quantity", "3");
    await tap("That's right");
    expect(stock()).toBe(3);
  });

  test("an untouched Save asks nothing and leaves the check to come", async () => {
    await openSheet(SIX_CHECKED);
    await tap("Save");
    expect(screen).toHavePathname("/stock");
    expect([stock(), bought(), state().household.checks.size]).toEqual([
      expect.closeTo(0.2),
      [],
      1,
    ]);
  });

  test("a count that equals the estimate may still include the check", async () => {
    await openSheet({ items: [item("Rice", { have: 2, since: 0 })], checks: [check("Rice")] });
    await tap("2", "Save", "Yes, included");
    expect([stock(), bought().length, state().household.checks.size]).toEqual([2, 1, 0]);
  });

  test("an untouched Save keeps the last of the salt, and Out ends it", async () => {
    await openSheet(SALT);
    expect(field()).toHaveDisplayValue("0.04");
    await tap("Save");
    expect(stock("Salt")).toBe(0.04);
    await tap("Salt", "Out", "Save");
    expect(stock("Salt")).toBe(0);
  });

  test("the last crumb shows as 0.01, and an untouched Save keeps what it really is", async () => {
    await openSheet({ items: [item("Salt", { have: 0.0009, since: 0 })] });
    expect(field()).toHaveDisplayValue("0.01");
    await tap("Save");
    expect(stock("Salt")).toBe(0.0009);
  });

  test("a typed count outlasts Add to check, View history and a cancelled question", async () => {
    await openSheet();
    await type("quantity", "3");
    await tap("Add to check", "View history", "Keep editing", "Save", "Cancel");
    expect(field()).toHaveDisplayValue("3");
    await tap("Save", "No, still to buy");
    expect([stock(), state().household.checks.size]).toEqual([3, 1]);
  });

  test.each([
    [["Add to stock", "Save both"], 5, 1],
    [["Add to stock", "Only the purchase"], 2.2, 1],
    [["Count", "Save", "Save both"], 3, 1],
    [["Count", "Save", "Only the count"], 3, 0],
  ])("3 counted and 2 replenished, then %j, is %d", async (taps, expected, purchases) => {
    await openSheet();
    await type("quantity", "3");
    await tap("Replenish");
    await type("quantity", "2");
    await tap(...taps);
    expect([stock(), bought().length]).toEqual([expect.closeTo(expected), purchases]);
  });

  test("a mistake in the form out of view is shown, and nothing is saved", async () => {
    await openSheet();
    await type("quantity", "lots");
    await tap("Replenish", "Add to stock");
    expect(field()).toHaveDisplayValue("lots");
    expect(screen.getByText(/^Quantity \w+/)).toBeOnTheScreen();
    expect(bought()).toEqual([]);
  });

  test.each([
    ["Yes, correct it", 6.2, [{ quantity: 6, unitPrice: 2, shopId: "Corner" }]],
    ["No, another one", 12.2, [{ quantity: 6 }, { quantity: 6 }]],
  ])("6 entered after 6 rolled over, then %s, is %d", async (answer, expected, purchases) => {
    await openSheet({
      shops: [shop("Corner")],
      checks: [
        check("Rice", { quantity: 6, unitPrice: 2, shopId: "Corner", createdDate: daysAgo(1) }),
      ],
      settings: { lastRolloverDate: daysAgo(1) },
    });
    await tap("Replenish");
    await type("quantity", "6");
    await tap("Add to stock", answer);
    expect([stock(), bought()]).toMatchObject([expect.closeTo(expected), purchases]);
  });

  test("a count that causes a tip shows it before the sheet goes", async () => {
    await openSheet(oneCountFromATip());
    expect(shown("rate-suggestion")).toEqual([]);
    await type("quantity", "9.5");
    await tap("Save", /^Use 2/);
    expect(screen).toHavePathname("/stock");
    expect([stock(), state().household.items.get("Rice").consumptionValue]).toEqual([9.5, 2]);
  });
});

describe("Count all", () => {
  const CUPBOARD = {
    items: [
      item("Tea", { have: 90, since: 9, category: "Drinks" }),
      item("Rice", { category: "Pantry" }),
      item("Oats", { have: 80, since: 2, category: "pantry" }),
      item("Candles", { active: false, oneOff: true }),
    ],
    checks: [check("Candles")],
  };

  test("Out takes one tap, also for the last of the salt, and the last item has Undo", async () => {
    await countAll({ ...SALT, checks: [check("Salt")] });
    await tap("Out");
    expect(stock("Salt")).toBe(0);
    await press("toast-undo");
    expect([stock("Salt"), counting()]).toEqual([0.04, "Salt"]);
  });

  test("a typed count outlasts a failed save, Skip and an Undo", async () => {
    await countAll(CUPBOARD);
    await tap("That's right");
    await type("quantity", "3");
    await press("toast-undo");
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
    await tap("Save count");
    expect(screen.getByTestId("error-message")).toBeOnTheScreen();
    await tap("Skip", "Keep editing");
    expect(counting()).toBe("Rice");
    await tap("Save count");
    expect([stock(), counting()]).toEqual([3, "Tea"]);
    expect(field()).toHaveDisplayValue("89.1");
  });

  test("takes one category, or what is most in doubt, and Stock hides one-offs", async () => {
    await countAll(CUPBOARD);
    await tap("Everything", "Most in doubt · 1");
    expect(counting()).toBe("Rice");
    await tap("Most in doubt", /^pantry · 2/i, "That's right", "Skip");
    expect(screen.getByText("1 item counted, 1 skipped")).toBeOnTheScreen();
    await tap("Done");
    expect(shown("stock-row").map((row) => row.find((words) => /^\w{3}/.test(words)))).toEqual([
      "Rice",
      "Oats",
      "Tea",
    ]);
  });

  test("stops at a tip that a count causes, and changes no rate by itself", async () => {
    await countAll(oneCountFromATip());
    await type("quantity", "9.5");
    await tap("Save count");
    expect(screen.getByTestId("rate-suggestion")).toBeOnTheScreen();
    await tap("Next", "Done");
    expect(screen.getByTestId("stock-tips")).toHaveTextContent(/1 tip$/);
    expect(state().household.items.get("Rice").consumptionValue).toBe(10);
  });
});

describe("Home's notice", () => {
  const notices = () =>
    ["clock-notice", "receipt", "lapse-notice"].filter((id) => screen.queryByTestId(id));

  test("asks once what happened in a long silence, after the receipt", async () => {
    await launch(
      backup({
        items: [item("Rice", { since: 40 })],
        checks: [check("Rice", { createdDate: daysAgo(40) })],
        settings: { lastRolloverDate: daysAgo(40) },
      })
    );
    expect(notices()).toEqual(["receipt"]);
    await tap("All bought");
    expect(notices()).toEqual(["lapse-notice"]);
    await tap("We were away");
    expect(screen).toHavePathname("/away");
    await relaunch();
    expect(notices()).toEqual([]);
  });

  test("a receipt that arrives at midnight ignores a finger already on its way", async () => {
    jest.setSystemTime(new Date(`${daysAgo(0)}T23:59:58`));
    await launch(backup(SIX_CHECKED));
    while (notices().length === 0) await wait(100);
    await press("receipt-undo");
    expect(bought()).toHaveLength(1);
    await wait(500);
    await press("receipt-undo");
    expect(bought()).toEqual([]);
  });
});
