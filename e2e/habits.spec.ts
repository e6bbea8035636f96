import { householdWithHabits } from "./support/habits";
import { expect, test } from "./support/test";

test("what is not bought lately is counted, left out of Add, and tidied up", async ({
  app,
  page,
}) => {
  await app.open(householdWithHabits());
  await expect(app.id("low-count")).toHaveText(/7$/);
  await expect(app.id("low-row")).toContainText([
    /Milk.*bought every 3 days/,
    /Eggs.*bought weekly/,
    /Rice/,
    /Bagels.*not bought lately/,
  ]);
  await app.button("Add 3 to the check").tap();
  await expect(app.id("check-row")).toHaveCount(3);
  await expect(app.id("add-all")).toHaveCount(0);

  async function answer(name, next) {
    await app.settle();
    await page.getByRole("button", { name }).first().tap();
    await expect(app.id("tidy-item")).toContainText(next);
  }
  await app.id("tidy-up").tap();
  await answer("Still have some", "Anchovies");
  await answer("Undo", "Bagels");
  await answer(/We buy it less often.*Change to 28 days a bag/, "Anchovies");
  await answer("Need it", "Capers");
  await app.button("Stop tracking the rest (2)").tap();
  await app.settle();
  await app.save();
  await expect(app.id("low-count")).toHaveText(/0$/);
  await expect(app.id("check-row")).toHaveCount(4);
});

test("Stock reviews every tip with its before and after, and uses them all", async ({ app }) => {
  await app.open(householdWithHabits());
  await app.tab("stock");
  await app.id("stock-tips").tap();
  await expect(app.id("tip-row")).toHaveCount(3);
  await expect(app.row("tip", "Rice")).toContainText("10 → 14Days a bag0.6 → 0.7Estimated");
  await app.button("Use all").tap();
  await expect(app.text("No rate tips for now")).toBeVisible();
  await app.id("toast-undo").tap();
  await app.button("Dismiss the tip for Rice").tap();
  await expect(app.id("tip-row")).toHaveCount(2);
});
