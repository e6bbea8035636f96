import {
  answerLocation,
  backup,
  check,
  daysAgo,
  item,
  launch,
  offerFile,
  openTab,
  press,
  relaunch,
  runAction,
  shop,
  shown,
  type,
} from "./support/app";
import { flickDown, flickUp, tap } from "./support/gestures";
import { screen } from "@testing-library/react-native";
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Share } from "react-native";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const HERE = { lat: 51.5, lng: -0.12 };
const METERS_PER_DEGREE = 111_195;
const shopAt = (name, meters) =>
  shop(name, { ...HERE, lat: HERE.lat + meters / METERS_PER_DEGREE });
const SHOPS = [shopAt("Shop B", 800), shopAt("Shop A", 300)];

const holding = (...lines) => expect.arrayContaining(lines);
const quantity = () => screen.getByTestId("check-quantity");

test("1. a fresh install has nothing running low and an empty check list", async () => {
  await launch();
  expect(screen.getByText("Nothing is running low")).toBeOnTheScreen();
  expect(screen.getByText("Add your first item")).toBeOnTheScreen();
  expect(screen.getByText("Nothing checked")).toBeOnTheScreen();
  expect(shown("check-row")).toEqual([]);
});

test("2. a low item is listed with its estimate and days left", async () => {
  await launch(backup({ items: [item("Rice"), item("Tea", { have: 5 })] }));
  expect(shown("low-row")).toEqual([
    holding("Rice", expect.stringMatching(/\b0\.2 bag/), "2 days left"),
  ]);
});

test("3. a flick down moves a low item to the check list", async () => {
  await launch(backup());
  await flickDown("low-Rice");
  expect(shown("low-row")).toEqual([]);
  expect(shown("check-row")).toEqual([holding("Rice")]);
  expect(quantity()).toHaveTextContent("1");

  await relaunch();
  expect(quantity()).toHaveTextContent("1");
});

test("4. two flicks up remove a check of 2, and undo restores 1", async () => {
  await launch(backup({ checks: [check("Rice", { quantity: 2 })] }));
  await flickUp("check-Rice");
  expect(quantity()).toHaveTextContent("1");
  await flickUp("check-Rice");
  expect(shown("check-row")).toEqual([]);

  await press("toast-undo");
  expect(quantity()).toHaveTextContent("1");
});

test("5. a typed quantity and price show on the row with their total", async () => {
  await launch(backup({ checks: [check("Rice")] }));
  await tap("check-Rice");
  await type("quantity", "3");
  await type("unitPrice", "2.50");
  await press("sheet-save");
  expect(screen).toHavePathname("/");
  expect(quantity()).toHaveTextContent("3");
  expect(shown("check-row")).toEqual([holding("$7.50")]);
});

test("6. check confirm adds to the estimate and writes history", async () => {
  await launch(backup({ checks: [check("Rice", { quantity: 3, unitPrice: 2.5 })] }));
  await runAction("confirm");
  expect(shown("check-row")).toEqual([]);

  await openTab("stock");
  expect(shown("stock-row")).toEqual([holding("3.2", expect.stringMatching(/^3\.2 bag.* 6 Jan$/))]);
  await openTab("history");
  expect(shown("history-row")).toEqual([holding("Rice", "6 Jan · 3 × $2.50", "$7.50")]);
});

test("7. a check from yesterday is confirmed on opening, with yesterday's date", async () => {
  await launch(
    backup({
      checks: [check("Rice", { createdDate: daysAgo(1) })],
      settings: { lastRolloverDate: daysAgo(1) },
    })
  );
  expect(shown("check-row")).toEqual([]);
  await openTab("history");
  expect(shown("history-row")).toEqual([holding("Rice", expect.stringMatching(/^5 Jan/))]);
});

test.each([
  [1000, "Shop A"],
  [200, "No shop"],
])("8. with nearby at %i m, a new check has %s", async (nearbyMeters, expected) => {
  answerLocation("granted", HERE);
  await launch(backup({ shops: SHOPS, settings: { nearbyMeters } }));
  await flickDown("low-Rice");
  expect(getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  expect(shown("check-row")).toEqual([holding(`No price · ${expected}`)]);
});

test("9. with location denied, the check has no shop and no error shows", async () => {
  answerLocation("denied", HERE);
  getForegroundPermissionsAsync.mockResolvedValueOnce({ status: "undetermined" });
  await launch(backup({ shops: SHOPS }));
  await flickDown("low-Rice");
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(shown("check-row")).toEqual([holding("Rice", "No price · No shop")]);
  expect(shown("error-message")).toEqual([]);
});

test("10. a corrected stock is the new estimate, dated today", async () => {
  await launch(backup({ items: [item("Rice", { since: 5 })] }));
  await openTab("stock");
  expect(shown("stock-row")).toEqual([holding("0.5", expect.stringMatching(/ 1 Jan$/))]);

  await press("stock-row");
  await type("quantity", "4");
  await press("sheet-save");
  expect(shown("stock-row")).toEqual([holding("4.0", expect.stringMatching(/ 6 Jan$/))]);
});

test("11. a backup brings the items and the shop back after initialise", async () => {
  async function lists() {
    await openTab("items");
    const items = shown("item-row");
    await openTab("shops");
    return { items, shops: shown("shop-row") };
  }
  await launch(backup({ items: [item("Rice"), item("Tea")], shops: [shopAt("Market", 0)] }));
  const before = await lists();
  expect(before).toEqual({ items: [holding("Rice"), holding("Tea")], shops: [holding("Market")] });

  await runAction("backup");
  const shared = readFileSync(fileURLToPath(Share.share.mock.lastCall[0].url));

  await runAction("initialise");
  expect(screen.getByTestId("dialog-confirm")).toBeDisabled();
  await type("confirmation", "DELETE");
  await press("dialog-confirm");
  expect(await lists()).toEqual({ items: [], shops: [] });

  offerFile("backup.json", shared);
  await runAction("restore");
  await press("dialog-confirm");
  expect(await lists()).toEqual(before);
});

test("12. an import skips and reports a row whose value is -1, and takes the rest", async () => {
  await launch();
  offerFile(
    "items.csv",
    [
      "name,category,mode,value,unit,quantity",
      "Rice,Pantry,daysPerUnit,10,bag,1",
      "Salt,Pantry,daysPerUnit,-1,box,1",
      "Tea,Pantry,usesPerDay,2,bag,40",
    ].join("\n")
  );
  await runAction("import-items");
  expect(shown("import-report")).toEqual([
    holding("2 new · 0 updated · 1 skipped", expect.stringMatching(/^Line 3, value: /)),
  ]);

  await press("sheet-save");
  await openTab("items");
  expect(shown("item-row")).toEqual([holding("Rice"), holding("Tea")]);
});
