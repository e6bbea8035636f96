import { readFileSync } from "node:fs";
import { expect, test } from "./support/test";
test("receipts", async ({ app, page }) => {
  await page.clock.setSystemTime("2024-04-27T10:00:00-07:00");
  await app.open(readFileSync("/work/shared/data/public/receipts-backup.json", "utf8"));
  console.log(await app.id("low-count").innerText());
  await page.screenshot({ path: "/tmp/shots/r0.png" });
  for (let i = 0; i < 3; i++) {
    await app.flickDown(app.id("low-row").first());
    await app.settle();
  }
  await app.id("check-row").first().tap();
  await app.id("field-unitPrice").fill("1.25");
  await app.id("field-quantity").fill("2");
  await app.save();
  await page.screenshot({ path: "/tmp/shots/r1.png" });
  await app.tab("history");
  await expect(app.id("history-summary")).toContainText("entries");
  console.log(await app.id("history-summary").innerText());
  console.log(
    (
      await app
        .id("month-bar")
        .evaluateAll((b) =>
          b.map((x) => Math.round(100 * +x.ariaLabel.split("$")[1].replace(",", "")))
        )
    ).reduce((a, b) => a + b)
  );
  await app.menu("confirm");
  await app.noSheet();
  await page.reload();
  await expect(app.id("history-summary")).toContainText("entries");
  console.log(
    await app.id("history-summary").innerText(),
    (await app.id("history-row").allInnerTexts()).slice(0, 3)
  );
  await page.screenshot({ path: "/tmp/shots/r2.png" });
  const b = await app.backUp();
  console.log(
    b.stocks.filter((s) => s.baseDate === "2024-04-27"),
    b.purchases.slice(-3).map((p) => [p.itemId, p.quantity, p.total])
  );
  await app.menu("background");
  await app.choose("/tmp/bg.jpg", () => app.button("Gallery").tap());
  await app.noSheet();
  await app.settle();
  await page.screenshot({ path: "/tmp/shots/r3.png" });
  await app.tab("home");
  await app.settle();
  await page.screenshot({ path: "/tmp/shots/r4.png" });
  await app.drag({ x: 200, y: 345 }, 0, 35);
  await app.settle();
  await page.screenshot({ path: "/tmp/shots/r5.png" });
});
