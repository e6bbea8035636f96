import { householdWithHabits } from "../support/habits";

export async function tourHabits(app, look) {
  await app.restore(householdWithHabits());
  await look("low-list");

  await app.tab("stock");
  await app.id("stock-tips").tap();
  await look("tips");
  await app.page.getByRole("radio", { name: "Not tracked" }).tap();
  await look("offers-to-track");
  await app.id("sheet-save").tap();
  await look("no-tips");
  await app.id("sheet-close").tap();

  await app.button("Tidy up").tap();
  await look("tidy-up");
  await app.id("tidy-stop-rest").tap();
  await look("tidy-up-done");
  await app.save();
  await app.tab("home");
}
