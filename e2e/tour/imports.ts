import { backup, daysAgo } from "../support/backups";

export async function tourImports(app, look) {
  const { id, page } = app;
  const choose = async (name, lines, open) => {
    await app.choose({ name, buffer: lines.join("\n") }, open);
    await id("import-report").waitFor();
  };
  await app.restore(backup());

  const pantry = ["Product,Where,Qty", "Rice,Shelf,4", "Lentils,Shelf,1½", "Salt,Shelf,some"];
  await choose("Our pantry.csv", pantry, () => app.menu("import-items"));
  await look("import-items");
  await id("sheet-close").tap();
  await app.noSheet();

  await app.tab("history");
  await id("history-import").tap();
  await look("import-guide");
  const weekly = [1, 8, 15, 22].map((ago) => `${daysAgo(ago)},Tea,2.40,Corner Market`);
  const receipts = ["Date,Item,Price,Shop", "03/04/2026,Rice,1.90,", ...weekly];
  await choose("receipts.csv", receipts, () => id("import-choose").tap());
  await app.settle();
  await page.getByRole("radio", { name: "3 April 2026" }).tap();
  await look("import-history");
  await id("sheet-save").tap();
  await id("import-track").waitFor();
  await look("import-offer");
  await app.button("Not now").tap();
  await app.noSheet();
  await app.tab("home");
}
