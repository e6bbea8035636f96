import {
  answerLocation,
  backup,
  launch,
  openTab,
  press,
  relaunch,
  runAction,
  setAppState,
  shop,
  shown,
  type,
  wait,
} from "./support/app";
import { screen } from "@testing-library/react-native";
import { getCurrentPositionAsync } from "expo-location";
import { renderRouter } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Linking, Platform, Share } from "react-native";
import { cachedFile } from "@/services/__tests__/diskFileSystem";
import { engine } from "@/store";

const household = () => engine.store.getState().household;
const shops = () => [...household().shops.values()];
const field = (name) => screen.getByTestId(`field-${name}`);

describe("a backup", () => {
  beforeEach(() => launch(backup()));

  test("is not counted when iOS's share sheet is dismissed", async () => {
    Share.share.mockResolvedValueOnce({ action: Share.dismissedAction });
    await runAction("backup");
    expect(shown("action-backup")).toEqual([["Backup", "No backup made yet"]]);
    await press("action-backup");
    await openTab("system");
    expect(screen.getByText("Last backup made today")).toBeOnTheScreen();
  });

  test("is counted on Android only when the shopper says that it was saved", async () => {
    await press("action-menu");
    for (const [answer, counted] of [
      ["No", false],
      ["Yes, saved", true],
    ]) {
      const platform = jest.replaceProperty(Platform, "OS", "android");
      // Only the share sheet is Android's. The screens here are built for iOS.
      shareAsync.mockImplementationOnce(platform.restore);
      await press("action-backup");
      await press(screen.getByText(answer));
      expect(household().settings.lastBackupDate !== undefined).toBe(counted);
    }
  });
});

describe("a shop's form", () => {
  beforeEach(async () => {
    await launch(backup({ shops: [shop("Corner")] }));
    await openTab("shops");
    await press("shop-row");
  });

  async function locateSlowly(accuracy = 10) {
    answerLocation("granted");
    const fix = { coords: { latitude: 51.5, longitude: -0.12, accuracy } };
    getCurrentPositionAsync.mockReturnValue(new Promise((found) => setTimeout(found, 900, fix)));
    await press(screen.getByText("Use current location"));
  }

  test("comes back as it was left when the system ends the app", async () => {
    await type("note", "Shut on Mondays");
    await setAppState("background");
    screen.unmount();
    renderRouter("./app");
    await wait();
    expect(field("note")).toHaveDisplayValue("Shut on Mondays");
    await press("sheet-close");
    await press(screen.getByText("Keep editing"));
    await press("sheet-save");
    expect(shops()).toMatchObject([{ name: "Corner", note: "Shut on Mondays" }]);
    await relaunch();
    expect(screen).toHavePathname("/");
  });

  test("does not come back once the app has, or from a draft that was cut short", async () => {
    await setAppState("background");
    await setAppState("active");
    await relaunch();
    expect(screen).toHavePathname("/");
    cachedFile("open-form.json", '{"form":{"pathn');
    await relaunch();
    expect(screen).toHavePathname("/");
  });

  test("waits for the place when it is saved during the search", async () => {
    await locateSlowly();
    await press("sheet-save");
    await wait(900);
    expect(shops()).toMatchObject([{ lat: 51.5, lng: -0.12 }]);
    expect(screen).toHavePathname("/shops");
  });

  test("keeps typed coordinates over a late fix", async () => {
    await locateSlowly();
    await type("lat", "48.1");
    await wait(900);
    expect([field("lat").props.value, field("lng").props.value]).toEqual(["48.1", ""]);
  });

  test("says when a fix is kilometres off", async () => {
    await locateSlowly(3000);
    await wait(900);
    expect(screen.getByText(/may be 3 km off/)).toBeOnTheScreen();
  });

  test("says that location is off, and links to the settings", async () => {
    await press(screen.getByText("Use current location"));
    await press(screen.getByText("Open settings"));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(shown("access-off")).toEqual([]);
  });

  test("drops one coordinate's error when the other, its cause, is cleared", async () => {
    await type("lat", "48.1");
    await press("sheet-save");
    expect(screen.getByText("Longitude is required")).toBeOnTheScreen();
    await type("lat", "");
    expect(screen.queryByText("Longitude is required")).toBeNull();
  });
});
