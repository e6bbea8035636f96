import { backup, shop } from "../support/backups";
import { damageRice, damageRoot, recoverWith } from "../support/damage";

const DATA = backup({
  shops: [
    shop("Big Store", { lat: 51.52, lng: -0.07, note: "Shut on Sundays. ".repeat(20).trim() }),
    shop("Corner Market", { lat: 51.5, lng: -0.12 }),
    shop("Lebensmitteleinzelhandelsgenossenschaft am Hauptbahnhof"),
  ],
});

export async function tourSystem(app, look) {
  async function close() {
    await app.id("sheet-close").tap();
    await app.noSheet();
  }
  await app.restore(DATA);
  await app.tab("shops");
  await look("shops");
  await app.id("add-shop").tap();
  await app.text(/No place yet/).scrollIntoViewIfNeeded();
  await look("shop-form");
  await close();
  await app.id("shop-row").first().tap();
  await app.button("Delete shop").tap();
  await look("shop-delete");
  await app.id("dialog-confirm").tap();
  await app.noSheet();

  await app.tab("system");
  await look("system");
  for (const [opener, name] of [
    ["setting-termDays", "setting-form"],
    ["install-open", "install"],
  ]) {
    await app.id(opener).tap();
    await look(name);
    await close();
  }

  await app.id("action-menu").tap();
  await look("menu");
  await app.id("action-initialise").tap();
  await look("initialise");
  await app.id("dialog-cancel").tap();
  await app.settle();
  await app.id("action-background").tap();
  await look("background");
  await close();

  await app.tab("home");
  await app.page.waitForURL((url) => url.pathname === "/");
  await damageRice(app.page);
  await app.id("crashed").waitFor();
  await look("crash");
  await damageRoot(app.page);
  await app.id("unreadable").waitFor();
  await look("recovery");
  await recoverWith(app, DATA);
}
