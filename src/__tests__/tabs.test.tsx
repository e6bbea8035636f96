import { backup, item, launch, openTab, purchase, shown, wait } from "./support/app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { whenQuiet } from "@/domains/shared/backstage/quiet";
import { goTo } from "@/domains/shared/navigation";
import { actions } from "@/store";

const drawn = (testID) => screen.queryAllByTestId(testID, { includeHiddenElements: true });

test("a tab drawn ahead of need is out of reach and at rest, and up to date once shown", async () => {
  whenQuiet.mockImplementation(jest.requireActual("@/domains/shared/backstage/quiet").whenQuiet);
  await launch(backup({ purchases: [purchase("Rice", 8)] }));
  for (let turn = 0; turn < 40 && drawn("history-row").length === 0; turn++) await wait(100);
  for (const testID of ["item-row", "stock-row", "history-row"]) {
    expect(drawn(testID)).toHaveLength(1);
    expect(shown(testID)).toEqual([]);
  }
  expect(shown("sheet-save")).toEqual([]);

  await act(() => actions.countStock("Rice", 5));
  expect(drawn("stock-row")[0]).toHaveTextContent(/0\.2Estimated/);
  await openTab("stock");
  expect(screen.getByTestId("stock-row")).toHaveTextContent(/5\.0Estimated/);
});

test("a sheet opened before the router has heard of a tab stays open over that tab", async () => {
  await launch(backup());
  await act(async () => {
    fireEvent.press(screen.getByTestId("tab-stock"));
    goTo.stockSheet("Rice");
  });
  await wait(100);
  expect(shown("field-quantity")).toHaveLength(1);
  await act(async () => fireEvent.press(screen.getByTestId("sheet-close")));
  expect(screen).toHavePathname("/stock");
  expect(shown("stock-row")).toHaveLength(1);
});

test("every way to an item finds one whose id looks like an address", async () => {
  const odd = "50%25 & a/b?c";
  await launch(
    backup({ items: [item(odd), item("Rice")], purchases: [purchase(odd, 8), purchase("Rice", 8)] })
  );
  for (const way of [goTo.stockSheet, goTo.countInstead]) {
    await act(async () => way(odd));
    await wait(100);
    expect(shown("field-quantity")).toHaveLength(1);
  }
  await act(async () => goTo.historyOf(odd));
  await wait(100);
  expect(screen.getByTestId("history-row")).toHaveTextContent(odd, { exact: false });
});
