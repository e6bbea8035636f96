import { backup, item, launch, openTab, press, purchase, relaunch, shown } from "./support/app";
import { screen } from "@testing-library/react-native";

const names = () =>
  shown("history-row").map((lines) => lines.find((line) => /^(Rice|Tea)$/.test(line)));
const openRoutes = () => screen.getRouterState().routes[0].state.routes.map((route) => route.name);

beforeEach(() =>
  launch(
    backup({
      items: [item("Rice"), item("Tea")],
      purchases: [purchase("Rice", 8), purchase("Tea", 3), purchase("Rice", 20)],
    })
  )
);

test("deleting an entry from its sheet closes the sheet and leaves stock alone", async () => {
  await openTab("stock");
  const stock = shown("stock-row");
  await openTab("history");
  expect(names()).toEqual(["Tea", "Rice", "Rice"]);

  await press(screen.getByRole("button", { name: /Tea/ }));
  await press("entry-delete");
  await press("dialog-confirm");
  expect(openRoutes()).toEqual(["(tabs)"]);

  await relaunch();
  await openTab("history");
  expect(names()).toEqual(["Rice", "Rice"]);
  await openTab("stock");
  expect(shown("stock-row")).toEqual(stock);
});

test("an item's form leads to its history, with no second set of tabs", async () => {
  await openTab("items");
  await press(screen.getByText("Rice"));
  await press(screen.getByText("View history"));
  expect(openRoutes()).toEqual(["(tabs)"]);
  expect(names()).toEqual(["Rice", "Rice"]);
});

test("an entry stays when its deletion is cancelled", async () => {
  await openTab("history");
  await press(screen.getByRole("button", { name: /Tea/ }));
  await press("entry-delete");
  await press("dialog-cancel");
  await press("sheet-close");
  expect(names()).toEqual(["Tea", "Rice", "Rice"]);
});
