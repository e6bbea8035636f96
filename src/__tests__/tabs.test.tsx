import { backup, launch, openTab, purchase, shown, wait } from "./support/app";
import { act, screen } from "@testing-library/react-native";
import { whenQuiet } from "@/domains/shared/backstage/quiet";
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
