import { expect, test } from "./support/test";

// Bytes, minified and not compressed. Each budget is 5% above what the app loads.
const BUDGET = { script: 3_000_000, font: 1_130_000 };

test("what loads before Home is usable stays within its budget", async ({ app, page }) => {
  const responses = [];
  page.on("response", (response) => responses.push(response));
  await app.open();
  for (const [type, budget] of Object.entries(BUDGET)) {
    const bodies = responses
      .filter((response) => response.request().resourceType() === type)
      .map((response) => response.body());
    const bytes = (await Promise.all(bodies)).reduce((sum, body) => sum + body.length, 0);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(budget);
  }
});
