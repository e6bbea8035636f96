import { backup, launch, openTab, press, shown, type } from "./support/app";
import { pressBack } from "./support/backButton";
import { screen } from "@testing-library/react-native";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { AccessibilityInfo, Keyboard, Linking } from "react-native";

beforeEach(async () => {
  await launch(backup());
  await openTab("items");
  await press("item-row");
});

test("back closes an unchanged form at once", async () => {
  expect(screen).toHavePathname("/item-form");
  await pressBack();
  expect(screen).toHavePathname("/items");
});

test("back from a changed form asks first, and keeps the typing until told to discard", async () => {
  await type("name", "Brown rice");
  await pressBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  await press("dialog-cancel");
  expect(screen.getByTestId("field-name")).toHaveDisplayValue("Brown rice");

  await pressBack();
  await press("dialog-confirm");
  expect(screen).toHavePathname("/items");
  expect(shown("item-row")).toEqual([expect.arrayContaining(["Rice"])]);
});

test("a saved form closes without asking, and the list shows the change", async () => {
  await type("name", "Brown rice");
  await press("sheet-save");
  expect(screen).toHavePathname("/items");
  expect(shown("item-row")).toEqual([expect.arrayContaining(["Brown rice"])]);
});

test("a denied camera says so and links to the settings", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press(screen.getByText("Camera"));
  expect(screen.getByText("Access to the camera is turned off for this app.")).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await press(screen.getByText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a field's error is spoken", async () => {
  await type("name", "");
  await press("sheet-save");
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Name is required"]]);
});

test("a question that opens over a raised keyboard lowers it", async () => {
  await type("name", "Brown rice");
  const raised = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await press("sheet-close");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
  raised.mockRestore();
});
