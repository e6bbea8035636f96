import { backup, check, daysAgo, item } from "./backups";
import { livedIn } from "./household";

const WIDE_NAME = "Ｗ".repeat(60);

/** Names that are hard to lay out. */
const awkward = () => {
  const names = [WIDE_NAME, "🍚🥛🧻 Crème brûlée", "أرز بسمتي 5 كيلو", "<b>Soap</b> & <img src=x>"];
  return backup({
    items: [...names, `${WIDE_NAME.slice(1)}!`].map((name) => item(name, { category: name })),
    checks: [check(`${WIDE_NAME.slice(1)}!`, { quantity: 999, unitPrice: 1234.5 })],
  });
};

/** Home shows one section at a time when there is no room for both. */
async function unfold(app, section) {
  const bar = app.page.getByRole("button", { expanded: false }).filter({ hasText: section });
  if (await bar.count()) await bar.tap();
}

async function scrollTo(app, locator) {
  for (let tries = 0; tries < 20 && !(await locator.count()); tries += 1) {
    await app.page.mouse.move(160, 400);
    await app.page.mouse.wheel(0, 200);
    await app.page.waitForTimeout(100);
  }
  return locator.first();
}

const close = async (app) => {
  await app.id("sheet-close").last().tap();
  await app.noSheet();
};

/** Every screen, sheet and dialog. `look` is called at each, with its name. */
export async function tour(app, look) {
  const { id, button, page } = app;
  const visit = async (name, open, leave = () => close(app)) => {
    await open();
    await look(name);
    await leave();
  };
  const stay = () => undefined;
  const cancel = () => id("dialog-cancel").tap();

  await app.open();
  await look("home-empty");
  for (const tab of ["items", "shops", "history"])
    await visit(`${tab}-empty`, () => app.tab(tab), stay);
  await app.tab("home");
  await app.restore(livedIn());
  await look("home");
  await visit("category", () => id("low-count").tap());
  await unfold(app, "Purchase check");
  await app.flickDown(app.row("check", "Coffee"));
  await look("home-flicked");
  await visit("check-editor", () => app.row("check", "Coffee").tap());
  await visit("add-to-check", () => id("add-to-check").tap());
  await visit("check-options", () => id("check-options").tap());
  await visit("home-receipt", () => id("check-confirm").tap(), stay);
  await visit("receipt", () =>
    id("receipt")
      .getByRole("button", { name: /Review|added/ })
      .tap()
  );

  await visit("stock", () => app.tab("stock"), stay);
  await visit("count-all", () => button("Count all").tap());
  await button("We were away").tap();
  await page.getByRole("checkbox", { name: "Saturday 2 January 2027" }).tap();
  await visit("away", () => page.getByRole("checkbox", { name: "Monday 4 January 2027" }).tap());
  await id("search").fill("rice");
  await visit("stock-sheet", () => app.row("stock", "Rice").tap(), stay);
  await visit("replenish", () => page.getByRole("radio", { name: "Replenish" }).tap(), stay);
  await page.getByRole("radio", { name: "Count" }).tap();
  await visit(
    "history-item",
    () => button("View history").tap(),
    () => id("filter-clear").tap()
  );

  await look("history");
  await visit("pick-item", () => id("filter-item").tap());
  await visit("pick-dates", () => id("filter-dates").tap());
  await visit(
    "history-select",
    () => button("Select").tap(),
    () => button("Cancel").tap()
  );
  await (await scrollTo(app, id("history-row"))).tap();
  await look("history-entry");
  await visit("history-delete", () => id("entry-delete").tap(), cancel);
  await close(app);

  await visit("items", () => app.tab("items"), stay);
  await id("add-item").tap();
  await visit("item-new", () => id("sheet-save").tap());
  await visit("item-edit", () => id("item-row").first().tap(), stay);
  await visit("item-delete", () => id("item-delete").tap(), cancel);
  await close(app);
  await visit("shops", () => app.tab("shops"), stay);
  await visit("shop-form", async () => (await scrollTo(app, id("shop-row"))).tap());
  await visit("system", () => app.tab("system"), stay);
  await visit("setting", () => id("setting-termDays").tap());

  await visit("menu", () => id("action-menu").tap());
  await visit("background", () => app.menu("background"));
  await visit("initialise", () => app.menu("initialise"), cancel);
  await app.choose({ name: "notes.json", buffer: "{" }, () => id("action-restore").tap());
  await visit(
    "refused",
    () => id("error-message").waitFor(),
    () => button("Dismiss").tap()
  );
  await close(app);
  const buffer = "name,mode,value,quantity\nRice,daysPerUnit,12,4\nSalt,daysPerUnit,-1,1";
  await app.choose({ name: "items.csv", buffer }, () => app.menu("import-items"));
  await visit("import", () => id("import-report").waitFor());

  await app.tab("home");
  await visit(
    "home-awkward",
    () => app.restore(awkward()),
    () => unfold(app, "Purchase check")
  );
  await visit("editor-awkward", () => id("check-row").tap());
  await visit(
    "stock-awkward",
    () => app.tab("stock"),
    () => app.tab("home")
  );
  const late = {
    items: [item("Rice", { have: 2, since: 21, consumptionValue: 2 })],
    checks: [check("Rice", { quantity: 6, createdDate: daysAgo(21) })],
  };
  await visit(
    "home-late",
    () => app.restore(backup({ ...late, settings: { lastRolloverDate: daysAgo(21) } })),
    stay
  );
  await visit(
    "home-clock",
    () => app.restore(backup({ settings: { lastRolloverDate: daysAgo(-365) } })),
    stay
  );

  await page.evaluate(() => localStorage.setItem("household/root", "{"));
  await page.reload();
  await visit("recovery", () => id("unreadable").waitFor(), stay);
}
