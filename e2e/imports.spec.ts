import { backup, check, daysAgo } from "./support/backups";
import { expect, test } from "./support/test";

test("the sample file is filled in, its dates are asked about, and a regular buy is offered", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab("history");
  await app.id("history-import").tap();
  await app.settle();
  const sample = await app.downloaded(() => app.id("import-sample").tap());
  const added = ["01/12/2026", daysAgo(24), daysAgo(12)].map((date) => `${date},Milk,2,$1.25`);
  await app.choose({ name: "ours.csv", buffer: sample + added.join("\n") }, () =>
    app.id("import-choose").tap()
  );
  await expect(app.id("sheet-save")).toBeDisabled();
  await page.getByRole("radio", { name: "1 December 2026" }).tap();
  await expect(app.id("import-report")).toContainText("Adds 6 purchases: $20.50 + 1 unpriced.");
  await expect(app.row("import", "1 Dec 2026")).toContainText("2 for $2.50");
  await app.settle();
  await app.id("sheet-save").tap();
  await app.settle();
  await app.id("import-track").tap();
  await expect(page).toHaveURL(/tips/);
  await expect(page.getByRole("dialog")).toContainText("Milk");
});

test("Escape while an input method is composing leaves the sheet open", async ({ app, page }) => {
  await app.open();
  await app.id("add-to-check").tap();
  await page.getByRole("dialog").getByRole("textbox").focus();
  const session = await page.context().newCDPSession(page);
  const compose = (text) =>
    session.send("Input.imeSetComposition", { text, selectionStart: 0, selectionEnd: 0 });
  await compose("みそ");
  await page.keyboard.down("Escape");
  await compose("");
  await page.keyboard.up("Escape");
  await app.settle();
  await expect(page.getByRole("dialog").getByRole("textbox")).toBeFocused();
  await page.keyboard.press("Escape");
  await app.noSheet();
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("a price is typed and shown with a comma, and the sign after it", async ({ app }) => {
    await app.open(
      backup({ checks: [check("Rice", { quantity: 3 })], settings: { currency: "€" } })
    );
    await app.id("check-row").tap();
    await app.id("field-unitPrice").fill("3,49 €");
    await app.save();
    await expect(app.id("check-total")).toHaveText("10,47 €");
  });
});

test.describe("in Libya", () => {
  test.use({ locale: "ar-LY" });

  test("a price of 2.750 is not taken for thousands", async ({ app }) => {
    await app.open(backup({ checks: [check("Rice")] }));
    await app.id("check-row").tap();
    await app.id("field-unitPrice").fill("2.750");
    await app.id("sheet-save").tap();
    await expect(app.text(/Write 2750 or 2\.75/)).toBeVisible();
  });
});
