import { backup } from "./support/backups";
import { expect, test } from "./support/test";

// Bytes, minified and not compressed. Each budget is 5% above what the app loads.
const BUDGET = { script: 1_845_000, font: 1_130_000 };
const LATER_SCRIPT = "**/screens-*.js";

test("Home is usable within its budget, and the rest can come late", async ({ app, page }) => {
  await app.open(backup());
  const responses = [];
  page.on("response", (response) => responses.push(response));
  await page.route(LATER_SCRIPT, (route) => route.abort());
  await page.reload();
  await app.row("low", "Rice").waitFor();
  await app.flickDown(app.row("low", "Rice"));
  await expect(app.id("check-quantity")).toHaveText("1");

  for (const [type, budget] of Object.entries(BUDGET)) {
    const bodies = responses
      .filter((response) => response.request().resourceType() === type)
      .map((response) => response.body());
    const bytes = (await Promise.all(bodies)).reduce((sum, body) => sum + body.length, 0);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(budget);
  }

  const entry = responses.find((response) => /entry-.*\.js$/.test(response.url()));
  expect((await entry.text()).split("\n", 1)).toEqual(["//# allFunctionsCalledOnLoad"]);

  await app.tab("stock");
  await expect(page.getByRole("dialog", { name: "No connection" })).toBeVisible();
  await app.id("dialog-cancel").tap();
  await app.row("check", "Rice").tap();
  await expect(page.getByRole("dialog", { name: "No connection" })).toBeVisible();
  await app.atRest();
  await page.unroute(LATER_SCRIPT);
  await app.button("Try again").tap();
  await expect(app.id("field-quantity")).toHaveValue("1");
});
