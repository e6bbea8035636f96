import { check, daysAgo } from "../support/backups";
import { livedIn } from "../support/household";

export async function tourPurchases(app, look) {
  async function close() {
    await app.id("sheet-close").tap();
    await app.noSheet();
  }
  const longAgo = { createdDate: daysAgo(10), shopId: "Big Store" };
  await app.restore(
    livedIn({
      checks: [
        check("Coffee", { ...longAgo, quantity: 2, unitPrice: 6.4 }),
        check("Sunscreen", { ...longAgo, unitPrice: 8 }),
        check("Toilet roll", { ...longAgo, quantity: 12 }),
        check("Olive oil", longAgo),
        check("Milk", { quantity: 2, unitPrice: 1.35 }),
      ],
      settings: { lastRolloverDate: daysAgo(10) },
    })
  );
  await look("receipt-asking");
  await app.id("receipt-review").tap();
  await look("receipt-lines");
  await app.id("review-prices").tap();
  await look("pricing");
  await app.id("use-last-prices").tap();
  await app.button("All bought").and(app.id("sheet-save")).tap();
  await app.noSheet();

  await app.tab("stock");
  await app.id("search").fill("Milk");
  await app.row("stock", "Milk").tap();
  await app.page.getByRole("button", { name: /On (the )?check/ }).tap();
  await look("check-editor");
  await app.page.keyboard.press("Escape");
  await app.id("field-note").waitFor({ state: "detached" });
  await close();

  await app.tab("history");
  await app.id("history-row").first().tap();
  await look("entry");
  for (const way of ["not-bought", "delete"]) {
    await app.id(`entry-${way}`).tap();
    await look(`entry-${way}`);
    await app.id("dialog-cancel").tap();
  }
  await app.id("entry-edit").tap();
  await look("entry-editor");
  await app.id("pick-day").tap();
  await look("entry-date");
  await app.id("sheet-close").last().tap();
  await app.settle();
  await close();

  await app.id("add-past-shop").tap();
  await app.id("past-item").first().tap();
  await app.id("field-total").fill("2.70");
  await app.settle();
  await app.id("past-item").first().tap();
  await look("past-shop");
  await app.id("sheet-close").tap();
  await look("discard");
  await app.id("dialog-confirm").tap();
  await app.noSheet();
  await app.tab("home");
}
