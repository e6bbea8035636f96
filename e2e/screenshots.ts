// Makes the README's pictures from the web build. Run by `npm run screenshots`.
import { chromium } from "@playwright/test";
import { shopperOn } from "./support/app";
import { TODAY } from "./support/backups";
import { LAUNCH, PHONE } from "./support/browser";
import { livedIn } from "./support/household";
import { serve } from "./support/server";
import { weeklyList, weeklyShop } from "./support/weeklyShop";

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

  await app.open();
  await app.id("starter-open").tap();
  for (const tile of [0, 1, 2, 4, 6]) {
    await app.settle();
    await app.id("starter-item").nth(tile).tap();
  }
  await shoot("starter-list");
  await page.reload();

  await app.restore(livedIn());
  await page.reload();
  await app.id("low-row").first().waitFor();
  await shoot("home");
  await app.tab("history");
  await app.text("Spending").tap();
  await app.id("month-bar").nth(4).tap();
  await shoot("spending");

  await page.emulateMedia({ colorScheme: "dark" });
  await app.tab("home");
  const ticked = { planned: false, shopId: "Big Store" };
  const lines = {
    Bananas: { ...ticked, unitPrice: 0.23 },
    Carrots: ticked,
    Apples: { note: "Small, red" },
  };
  await app.restore(weeklyShop({ checks: weeklyList(14, lines) }));
  await page.reload();
  await app.button("Expand Purchase check").tap();
  await shoot("in-the-shop");

  await browser.close();
  server.close();
}

main();
