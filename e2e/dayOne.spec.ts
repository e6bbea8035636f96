import { backup, item } from "./support/backups";
import { expect, test } from "./support/test";

const KEPT = `Milk, Eggs, Butter, Cheese, Yoghurt, Juice, Bread, Rice, Pasta, Coffee, Tea, Cereal,
  Olive oil, Sugar, Flour, Salt, Tinned tomatoes, Beans, Jam, Bananas, Apples, Potatoes, Onions,
  Tomatoes, Carrots, Chicken, Frozen veg, Biscuits, Chocolate, Toilet roll, Kitchen roll, Dish soap,
  Laundry detergent, Bin bags, Sponges, Toothpaste, Shampoo, Soap, Deodorant, Cat food`.split(
  /,\s+/
);

test("40 items and a useful Home take at most 50 taps and no typing", async ({ app, page }) => {
  const named = (id, name) => app.id(id).filter({ has: app.text(name) });
  await app.open();
  await page.evaluate(() => {
    window.effort = { pointerdown: 0, input: 0 };
    for (const type in window.effort) addEventListener(type, () => window.effort[type]++, true);
  });

  await app.id("starter-open").tap();
  await app.button("One person more").tap();
  await app.button("One person more").tap();
  await expect(named("starter-item", "Milk")).toContainText("4 bottles a week");
  // Scrolling can bring the next tile under the same spot faster than any finger could.
  for (const [at, name] of KEPT.entries()) {
    await named("starter-item", name).tap({ position: { x: 30 + 30 * (at % 2), y: 40 } });
  }
  await app.button("Add 40 items").tap();
  await named("level-row", "Butter").getByText("Nearly out").tap();
  await named("level-row", "Milk").getByText("Plenty").tap();
  await app.save();
  expect(await page.evaluate(() => window.effort)).toEqual({ pointerdown: 47, input: 0 });

  await expect(app.id("low-count")).toHaveText(/ 13$/);
  await expect(app.id("low-row").first()).toContainText(/🧈.*Butter.*2 days left/);
  await expect(app.text(/Out of stock|Runs out today/)).toHaveCount(0);

  await page.reload();
  await app.tab("items");
  await expect(app.text("40 items")).toBeVisible();
  await app.id("starter-open").tap();
  await expect(app.id("starter-item").first()).toContainText("Plant milk");
  await expect(app.id("starter-people")).toHaveText("4");
});

test("an empty Home shows every way to start, on a phone of any height", async ({ app, page }) => {
  await app.open();
  for (const height of [568, 667, 740, 800, 844]) {
    await page.setViewportSize({ width: 320, height });
    await app.atRest();
    await expect(app.text("Nothing is running low")).toBeInViewport({ ratio: 1 });
    for (const name of ["Choose what you keep", "Add your first item", "Import", "Restore"]) {
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    }
  }
});

test("a pasted list makes items on Items, and unticked lines on Home", async ({ app }) => {
  await app.open(backup());
  await app.tab("items");
  await app.id("paste-open").tap();
  await app.id("field-list").fill("Cupboard\n- [ ] 2x milk\n- [x] rice\n• olive oil\n• kayak");
  await expect(app.id("paste-row")).toContainText([
    "Left out",
    "Have 2 bottles",
    "Already in Items",
    "1 bottle in 2 months",
    "Kayak",
  ]);
  await app.row("paste", "Kayak").tap();
  await app.button("Add 2 items").tap();
  await expect(app.id("level-row")).toContainText(["Olive oil"]);
  await app.id("levels-skip").tap();
  await app.noSheet();
  await expect(app.id("item-row")).toHaveCount(3);

  await app.tab("home");
  await app.id("add-to-check").tap();
  await app.id("paste-open").tap();
  await app.id("field-list").fill("rice 3\ncandles x2 (blue)");
  await expect(app.id("paste-row")).toContainText(["3 bags", "Just this once"]);
  await app.save();
  expect((await app.backUp()).checks).toMatchObject([
    { itemId: "Rice", quantity: 3, planned: true },
    { quantity: 2, note: "blue", planned: true },
  ]);
});

test("a near name leads to the item that has it, whose emoji can be changed", async ({
  app,
  page,
}) => {
  await app.open(backup({ items: [item("Berry")] }));
  await app.tab("items");
  await expect(app.id("item-row")).toContainText("🫐");
  await app.id("add-item").tap();
  await app.id("field-name").fill("Berries");
  await expect(app.id("did-you-mean")).toContainText("Did you mean “Berry”?");
  await app.id("field-quantity").fill("2");
  await expect(app.button("Open it")).toBeHidden();
  await app.id("field-quantity").fill("0");
  await app.button("Open it").tap();
  await expect(app.id("field-name")).toHaveValue("Berry");
  await app.id("emoji-open").tap();
  await page.getByRole("radio", { name: "🍓" }).tap();
  await app.save();
  await expect(app.id("item-row")).toContainText("🍓");
});
