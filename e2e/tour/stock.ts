import { backup, check, daysAgo, item } from "../support/backups";
import { livedIn } from "../support/household";

const ONE_LONG_WORD = "Geschirrspülmaschinenreinigungstabletten";
const day = (app, name) => app.page.getByRole("checkbox", { name });

export async function tourStock(app, look) {
  const { id, button, page } = app;
  const close = async () => {
    await id("sheet-close").last().tap();
    await app.noSheet();
  };

  await app.restore(
    livedIn({
      checks: [check("Rice", { quantity: 2, createdDate: daysAgo(1) })],
      settings: { lastRolloverDate: daysAgo(1) },
    })
  );
  await app.tab("stock");
  await look("stock");
  await page.getByRole("button", { name: /^Order:/ }).tap();
  await look("stock-order");
  await close();
  await button("Count all").tap();
  await look("count-all");
  await id("count-scope").tap();
  await look("count-scope");
  await page.getByRole("radio", { name: "Everything" }).tap();
  await close();

  await button("We were away").tap();
  await day(app, "Saturday 2 January 2027").tap();
  await day(app, "Monday 4 January 2027").tap();
  await app.save();
  await app.settle();
  await button("We were away").tap();
  await day(app, "Friday 8 January 2027").tap();
  await day(app, "Monday 11 January 2027").tap();
  await id("away-effect").scrollIntoViewIfNeeded();
  await look("away");
  await app.save();

  await id("search").fill("rice");
  await app.settle();
  await app.row("stock", "Rice").tap();
  await id("stock-working").scrollIntoViewIfNeeded();
  await look("stock-sheet");
  await page.getByRole("radio", { name: "Replenish" }).tap();
  await look("replenish");
  await id("sheet-save").tap();
  await look("same-purchase");
  await id("dialog-cancel").tap();
  await close();

  await app.tab("home");
  await app.restore(backup({ items: [item(ONE_LONG_WORD, { since: 40 })] }));
  await look("home-lapse");
  await app.restore(backup({ settings: { lastRolloverDate: daysAgo(-365) } }));
  await look("home-clock");
  if (!(await button("The phone's date is right").count())) {
    await id("clock-notice").tap();
    await look("notice-in-full");
  }
  await button("The phone's date is right").tap();
  await look("clock-question");
  await id("dialog-cancel").tap();
  await app.noSheet();
}
