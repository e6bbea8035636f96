import {
  backup,
  check,
  daysAgo,
  item,
  launch,
  numbered,
  openTab,
  press,
  relaunch,
  runAction,
  setAppState,
  shown,
  TODAY,
  type,
  wait,
} from "./support/app";
import { pressBack } from "./support/backButton";
import { drag, flickDown, flickUp, tap, tick } from "./support/gestures";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { actions, engine } from "@/store";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo } from "react-native";
import * as flickRow from "@/domains/checklist/board/FlickRow";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

/** The rows whose content renders during this gesture. */
async function renderedBy(gesture) {
  flickRow.FlickRow.mockClear();
  await gesture();
  // Each render of a row's content makes new props. The flick's preview reuses them.
  const renders = new Set(flickRow.FlickRow.mock.calls.map(([props]) => props));
  return [...renders].map(({ itemId }) => itemId).sort();
}

jest.spyOn(flickRow, "FlickRow");

const names = (testID) =>
  screen.queryAllByTestId(testID).map((row) => row.props["aria-label"].split(",")[0]);
const quantities = () => shown("check-quantity").flat();

describe("flicks", () => {
  test("a nudge, a sideways swipe and a flick up leave a low row alone", async () => {
    await launch(backup());
    await drag("low-Rice", { dy: 12 });
    await drag("low-Rice", { dx: -80, dy: 40 });
    await flickUp("low-Rice");
    expect(names("low-row")).toEqual(["Rice"]);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("one flick is one step, however long", async () => {
    await launch(backup({ checks: [check("Rice")] }));
    await drag("check-Rice", { dy: 400 });
    expect(quantities()).toEqual(["2"]);
  });

  test("a row that slides under the finger ignores flicks until it has settled", async () => {
    await launch(backup({ items: [item("Rice"), item("Tea")] }));
    await flickDown("low-Rice");
    await flickDown("low-Tea");
    expect(names("low-row")).toEqual(["Tea"]);

    await wait(450);
    await flickDown("low-Tea");
    expect(names("low-row")).toEqual([]);
  });

  test("a flick gives a light tap, and a confirm gives success", async () => {
    await launch(backup());
    await flickDown("low-Rice");
    await flickDown("check-Rice");
    expect(impactAsync.mock.calls).toEqual([["light"], ["light"]]);
    expect(notificationAsync).not.toHaveBeenCalled();

    await press("check-confirm");
    expect(notificationAsync.mock.calls).toEqual([["success"]]);
  });

  test("a flick that cannot be saved is taken back, with an error that stays", async () => {
    await launch(backup());
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("The disk is full"));
    await flickDown("low-Rice");
    expect([names("low-row"), names("check-row")]).toEqual([["Rice"], []]);
    await wait(6000);
    expect(screen.getByTestId("error-message")).toHaveTextContent(/could not be saved/);

    await flickDown("low-Rice");
    await relaunch();
    expect([names("low-row"), names("check-row")]).toEqual([[], ["Rice"]]);
  });

  test("among 60 rows, a flick renders only the rows that it changes", async () => {
    const checked = numbered(30, "Checked");
    await launch(
      backup({
        items: [...numbered(30, "Low"), ...checked].map((name) => item(name)),
        checks: checked.map((name) => check(name)),
      })
    );
    expect(names("low-row")).toEqual(["Low 01", "Low 02", "Low 03"]);

    // Once to say what letting go will do, and once with the result.
    const byStepping = await renderedBy(() => flickDown("check-Checked 02"));
    expect(byStepping).toEqual(["Checked 02", "Checked 02"]);

    // Low 01 leaves one list and joins the other, Low 04 comes into view and Low 07 starts to peek
    // in. The check turns to its last page.
    const byAdding = await renderedBy(() => flickDown("low-Low 01"));
    expect(byAdding.filter((name) => name.startsWith("Low"))).toEqual([
      "Low 01",
      "Low 01",
      "Low 04",
      "Low 07",
    ]);
    expect(byAdding.filter((name) => name.startsWith("Checked"))).toEqual(checked.slice(27));
  });
});

describe("ticks", () => {
  const aList = (listed) =>
    backup({
      items: listed.map((name, at) => item(name, { category: `Aisle ${at % 5}` })),
      checks: listed.map((name) => check(name, { planned: true })),
    });

  test("on 30 lines in category order, a tick renders its own row and moves none", async () => {
    await launch(aList(numbered(30)));
    await press(screen.getByLabelText("Expand Purchase check"));
    const before = names("check-row");
    expect(shown("group-heading").flat()).toEqual(["Aisle 0", "Aisle 1"]);
    for (const name of ["Item 06", "Item 02"]) {
      expect(await renderedBy(() => tick(name))).toEqual([name]);
    }
    expect(names("check-row")).toEqual(before);
    expect(screen.getByTestId("check-progress")).toHaveTextContent("2 of 30 ticked");
    expect(impactAsync.mock.calls).toEqual([["medium"], ["medium"]]);
  });

  test("the screen stays awake only while the check is expanded and partly ticked", async () => {
    const requests = () =>
      [activateKeepAwakeAsync, deactivateKeepAwake].map(({ mock }) => mock.calls.length);
    await launch(aList(["Rice", "Tea", "Oats"]));
    jest.clearAllMocks();
    await tick("Rice");
    expect(requests()).toEqual([0, 0]);
    await press(screen.getByLabelText("Expand Purchase check"));
    await tick("Tea");
    expect(requests()).toEqual([1, 0]);
    await tick("Oats");
    expect(requests()).toEqual([1, 1]);
  });

  test("with nothing ticked, Check confirm asks, from the footer and from the menu", async () => {
    await launch(backup({ checks: [check("Rice")] }));
    await press("keep-as-list");
    await press("check-confirm");
    await press("dialog-cancel");
    expect(names("check-row")).toEqual(["Rice"]);
    await runAction("confirm");
    await press("dialog-confirm");
    expect(screen).toHavePathname("/");
    expect([names("check-row"), shown("receipt").length]).toEqual([[], 1]);
  });
});

test("a receipt follows its purchases to another date", async () => {
  await launch(backup({ checks: [check("Rice")] }));
  await press("check-confirm");
  expect(screen.getByTestId("receipt")).toHaveTextContent(/Bought today/);
  const [purchase] = engine.store.getState().history.index.entries;
  act(() => void actions.editPurchase(purchase, { date: daysAgo(1) }));
  await wait();
  expect(screen.getByTestId("receipt")).toHaveTextContent(/Bought yesterday/);
});

test("Android's Back closes an untouched editor, and asks before it drops a typed price", async () => {
  await launch(backup({ checks: [check("Rice")] }));
  await tap("check-Rice");
  await pressBack();
  expect(screen).toHavePathname("/");

  await tap("check-Rice");
  await type("unitPrice", "2.50");
  await pressBack();
  await press("dialog-cancel");
  expect(screen.getByTestId("field-unitPrice")).toHaveDisplayValue("2.50");
  await pressBack();
  await press("dialog-confirm");
  expect(screen).toHavePathname("/");
  expect(screen.getByTestId("check-total")).toHaveTextContent("1 unpriced");
});

describe("without gestures", () => {
  const spoken = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

  /** Picks an action as a screen reader does, from those that the row offers. */
  async function perform(testID, wanted) {
    const row = screen.getByTestId(testID);
    const action = row.props.accessibilityActions.find(({ label }) => label === wanted);
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: action.name } });
    await wait();
  }

  test("a screen reader runs the whole loop and hears each result", async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await launch(backup());
    expect(
      screen.getByRole("button", { name: /^Rice, .*0\.2 bag.*2 days left$/ })
    ).toBeOnTheScreen();

    await perform("low-row", "Add to check");
    await perform("check-row", "Untick");
    await perform("check-row", "Tick");
    await perform("check-row", "Make it 2");
    await perform("check-row", "Make it 1");
    await perform("check-row", "Remove");
    await press(screen.getByRole("button", { name: "Undo" }));
    await perform("check-row", "Open");
    await type("unitPrice", "2.50");
    await press(screen.getByRole("button", { name: "Save" }));
    expect(
      screen.getByRole("button", { name: /^Rice, quantity 1, \$2\.50 each/ })
    ).toBeOnTheScreen();
    await press(screen.getByRole("button", { name: /Check confirm/ }));
    expect(spoken()).toEqual([
      "Rice added",
      "Rice unticked",
      "Rice ticked",
      "Rice: 2",
      "Rice: 1",
      "Rice removed",
      "Undone: Rice removed",
      "Rice updated",
      "1 line confirmed",
    ]);

    await openTab("history");
    const entry = screen.getByRole("button", { name: /Rice/ });
    fireEvent(entry, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
    await press("dialog-confirm");
    expect(shown("history-row")).toEqual([]);
    expect(spoken().at(-1)).toMatch(/deleted/);
  });

  test("undo waits for as long as a screen reader is on", async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    await launch(backup({ checks: [check("Rice")] }));
    await perform("check-row", "Remove");
    await wait(120_000);
    await press("toast-undo");
    expect(quantities()).toEqual(["1"]);
  });

  test("undo goes after five seconds otherwise", async () => {
    await launch(backup({ checks: [check("Rice")] }));
    await perform("check-row", "Remove");
    await wait(4900);
    expect(screen.getByTestId("toast-undo")).toBeOnTheScreen();
    await wait(100);
    expect(screen.queryByTestId("toast-undo")).toBeNull();
  });
});

describe("rollover", () => {
  async function expectOnePurchase() {
    expect(names("check-row")).toEqual([]);
    await openTab("history");
    expect(shown("history-row").flat()).toContainEqual(expect.stringMatching(/^6 Jan/));
    expect(shown("history-row")).toHaveLength(1);
    await openTab("stock");
    expect(shown("stock-row").flat()).toContain("1.1");
  }

  test("coming to the foreground twice on a new day makes one purchase", async () => {
    await launch(backup({ checks: [check("Rice")] }));
    await setAppState("background");
    jest.setSystemTime(new Date(`${daysAgo(-1)}T08:00`));
    await setAppState("active");
    expect(names("check-row")).toEqual([]);
    await setAppState("inactive");
    await setAppState("active");
    await expectOnePurchase();
  });

  test("an app left open confirms at midnight, and not before", async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:30`));
    await launch(backup({ checks: [check("Rice")] }));
    await wait(29_000);
    expect(names("check-row")).toEqual(["Rice"]);
    await wait(2000);
    await expectOnePurchase();
  });

  test("a clock set back confirms nothing", async () => {
    await launch(backup({ checks: [check("Rice")] }));
    jest.setSystemTime(new Date(`${daysAgo(1)}T08:00`));
    await setAppState("active");
    expect(names("check-row")).toEqual(["Rice"]);
  });
});
