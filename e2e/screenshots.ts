// Makes the README's pictures from the web build. Run by `npm run screenshots`.
import { chromium } from "@playwright/test";
import { shopperOn } from "./support/app";
import { TODAY } from "./support/backups";
import { LAUNCH, PHONE } from "./support/browser";
import { livedIn } from "./support/household";
import { serve } from "./support/server";
import { centreOf } from "./support/touch";

async function main() {
  const server = await serve();
  const browser = await chromium.launch(LAUNCH);
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  await page.clock.install({ time: `${TODAY}T18:00:00-08:00` });
  const app = await shopperOn(page, server.origin);
  async function shoot(name) {
    await app.settle();
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await app.open(livedIn());
  await page.reload();
  await app.drag(await centreOf(app.row("low", "Dish soap")), 0, 18);
  await shoot("home");
  await app.lift();
  await app.id("toast-undo").tap();
  await app.settle();
  await app.row("low", "Rice").tap();
  await shoot("stock-sheet");
  await app.id("sheet-close").tap();
  await app.tab("history");
  await shoot("history");
  await page.emulateMedia({ colorScheme: "dark" });
  await app.tab("home");
  await app.id("check-confirm").tap();
  await shoot("receipt-dark");

  await browser.close();
  server.close();
}

main();
