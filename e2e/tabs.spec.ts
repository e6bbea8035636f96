import { backup, item, numbered, purchase } from "./support/backups";
import { livedIn } from "./support/household";
import { expect, test } from "./support/test";

const TABS = ["items", "shops", "stock", "history", "system", "home"];

/** Every text that an element has in the document from now on, for however short a time. */
async function textsOf(page, testID) {
  const seen = await page.evaluateHandle((id) => {
    const texts = new Set();
    const look = () => texts.add(document.querySelector(`[data-testid="${id}"]`)?.textContent);
    new MutationObserver(look).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return texts;
  }, testID);
  return () => seen.evaluate((texts) => [...texts].filter(Boolean));
}

test("a tab keeps its search, scroll and selection", async ({ app, page }) => {
  const items = [item("Rice"), ...numbered(60).map((name) => item(name))];
  await app.open(backup({ items, purchases: [purchase("Rice", 8), purchase("Rice", 20)] }));

  await app.tab("history");
  await app.button("Select").tap();
  await app.id("history-row").first().tap();

  await app.tab("stock");
  await app.id("search").fill("Item");
  await app.atRest();
  await app.id("stock-row").first().hover();
  await page.mouse.wheel(0, 2500);
  const row = app.row("stock", "Item 22");
  await expect(row).toBeInViewport();
  await app.atRest();
  const place = await row.boundingBox();

  await app.tab("history");
  await expect(app.id("history-row").getByRole("checkbox", { checked: true })).toHaveCount(1);
  // This renders the hidden tabs too.
  await page.emulateMedia({ colorScheme: "dark" });
  await page.setViewportSize({ width: 390, height: 843 });
  await app.settle();

  await app.tab("stock");
  await expect(app.id("search")).toHaveValue("Item");
  expect(await row.boundingBox()).toEqual(place);
  expect(await app.id("stock-row").count()).toBeLessThan(20);
});

test("a tab shows no old figure when it returns", async ({ app, page }) => {
  const purchases = Array.from({ length: 6000 }, (_, at) => purchase("Rice", 8 + (at % 900)));
  await app.open(backup({ purchases }));
  await app.tab("stock");
  await expect(app.id("stock-row")).toContainText("0.2Estimated");
  await app.tab("history");
  await expect(app.id("history-summary")).toContainText("6,000");

  await app.tab("home");
  await app.flickDown(app.row("low", "Rice"));
  await app.settle();
  await app.id("check-confirm").tap();
  await expect(app.id("receipt")).toBeVisible();

  const [rows, totals] = [await textsOf(page, "stock-row"), await textsOf(page, "history-summary")];
  await app.tab("stock");
  expect(await rows()).toEqual([expect.stringContaining("1.2Estimated")]);
  await app.tab("history");
  await expect(app.id("history-summary")).toContainText("6,001");
  expect((await totals()).join()).not.toContain("6,000");
  await expect(app.id("history-row").first()).toContainText("6 Jan");
});

test("a hidden tab leaves nothing in the document, not even its open sheet", async ({
  app,
  page,
}) => {
  await app.open(livedIn());
  await app.pass(5000);
  const text = () => page.locator("#root").textContent();
  const homeAlone = await text();
  for (const tab of TABS) await app.tab(tab);
  await expect.poll(text).toBe(homeAlone);
  await expect(app.text("Rice")).toHaveCount(1);
  await expect(page.locator("input, [data-testid=sheet-save]")).toHaveCount(0);

  await app.noSheet();
  await app.tab("stock");
  await app.id("stock-order").tap();
  await expect(page).toHaveURL(/stock/);
  await page.goBack();
  await expect(app.id("low-count")).toBeVisible();
  await expect(app.id("sheet-close")).toHaveCount(0);
});

test("a sheet holds the focus, and gives it back on Escape", async ({ app, page }) => {
  await app.open(backup());
  await app.id("action-menu").press("Enter");
  const sheet = page.getByRole("dialog");
  await expect(sheet).toBeFocused();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await page.keyboard.press("Tab");
  await expect(app.id("sheet-close")).toBeFocused();
  await page.keyboard.press("Shift+Tab");
  await expect(sheet.getByRole("button").last()).toBeFocused();
  await page.keyboard.press("Tab");
  await expect(app.id("sheet-close")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(app.id("action-menu")).toBeFocused();
  await expect(page.getByRole("tab")).toHaveCount(6);
});
