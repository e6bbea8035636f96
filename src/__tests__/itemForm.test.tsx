import {
  backup,
  launch,
  offerFile,
  openTab,
  press,
  runAction,
  shown,
  type,
  wait,
} from "./support/app";
import { pressBack } from "./support/backButton";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { AccessibilityInfo, Keyboard, Linking } from "react-native";
import { actions, engine } from "@/store";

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

const saved = (name) =>
  [...engine.store.getState().household.items.values()].find((item) => item.name === name);
const tap = (label) => press(screen.getByText(label));

test("saving keeps what was changed elsewhere while the form was open", async () => {
  await act(() => actions.editItem("Rice", { consumptionValue: 20, category: "Grains" }));
  await type("name", "Brown rice");
  await press("sheet-save");
  expect(saved("Brown rice")).toMatchObject({ consumptionValue: 20, category: "Grains" });
});

test("Deactivate instead keeps the form's other edits", async () => {
  await type("unitLabel", "sack");
  await press("item-delete");
  await tap("Deactivate instead");
  expect(screen).toHavePathname("/items");
  expect(saved("Rice")).toMatchObject({ unitLabel: "sack", active: false });
});

test("a spoken rate is stored exactly as days per unit, and survives another save", async () => {
  await tap("We use…");
  expect(screen.getByTestId("field-consumptionValue")).toHaveDisplayValue("3");
  await type("consumptionValue", "12");
  await tap("week");
  expect(screen.getByText(/12 bags a week.*the estimate goes from 0.2 to 0.0/)).toBeOnTheScreen();
  await press("sheet-save");

  await press("item-row");
  expect(screen.getByTestId("field-consumptionValue")).toHaveDisplayValue("0.5833");
  await press("field-perishable");
  await press("sheet-save");
  expect(saved("Rice")).toMatchObject({
    consumptionMode: "daysPerUnit",
    consumptionValue: 7 / 12,
    perishable: true,
  });
});

describe("a new item", () => {
  const fields = () =>
    ["unitLabel", "consumptionValue", "category"].map(
      (name) => screen.getByTestId(`field-${name}`).props.value
    );

  beforeEach(async () => {
    await press("sheet-close");
    await press("add-item");
  });

  test("with a known name is filled in, until the name is another", async () => {
    await type("name", "Milk");
    expect(fields()).toEqual(["bottle", "3.5", "Fridge"]);
    expect(screen.getByTestId("field-perishable")).toBeChecked();
    await type("name", "Milk frother");
    expect(fields()).toEqual(["", "", ""]);
    expect(screen.getByTestId("field-perishable")).not.toBeChecked();

    await type("name", "Shampoo");
    await tap("Uses per day");
    expect(fields()).toEqual(["bottle", "", "Bathroom"]);
    await tap("One lasts…");
    await tap("Save and add another");
    expect(saved("Shampoo")).toMatchObject({ consumptionValue: 42, category: "Bathroom" });
    expect(fields()).toEqual(["", "", ""]);
  });

  test("never loses to a guess what the shopper has entered", async () => {
    await type("unitLabel", "bottle");
    await type("consumptionValue", "2");
    await type("name", "Milk");
    await type("category", "");
    await press("field-perishable");
    await type("name", "Bread");
    expect(fields()).toEqual(["bottle", "2", ""]);
    expect(screen.getByTestId("field-perishable")).not.toBeChecked();
  });
});

test("a search does not hide what a restore brings", async () => {
  await pressBack();
  fireEvent.changeText(screen.getByTestId("search"), "tea");
  await wait();
  expect(shown("item-row")).toEqual([]);

  offerFile("backup.json", JSON.stringify(backup()));
  await runAction("restore");
  await press("dialog-confirm");
  expect(shown("item-row")).toEqual([expect.arrayContaining(["Rice"])]);
});
