import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { chromium } from "@playwright/test";
import { shopperOn } from "./support/app";
import { backup, shop, TODAY } from "./support/backups";
import { LAUNCH, PHONE } from "./support/browser";
import { serve } from "./support/server";
import { expect, test } from "./support/test";

/** A copy of the build whose script differs and has a new name, as after a real change. */
async function makeSecondBuild(folder) {
  await cp("dist", folder, { recursive: true });
  const html = await readFile(`${folder}/index.html`, "utf8");
  const [oldPath] = /\/_expo[^"]*entry-\w+\.js/.exec(html);
  const script = `${await readFile(folder + oldPath, "utf8")}\n;window.build = "second";`;
  const newPath = oldPath.replace(/\w+(?=\.js)/, createHash("md5").update(script).digest("hex"));
  await rm(folder + oldPath);
  await writeFile(folder + newPath, script);
  await writeFile(`${folder}/index.html`, html.replace(oldPath, newPath));
  await promisify(execFile)(process.execPath, ["scripts/service-worker.mjs", folder]);
  return folder;
}

test("after one visit a whole shop is done with no server, and a new build keeps it", async () => {
  const secondBuild = makeSecondBuild(test.info().outputPath("second"));
  let server = await serve();
  const { origin } = server;
  const faults = [];
  let browser;

  /** Quits the browser, and starts it again on the same profile. */
  async function launch(path = "/") {
    await browser?.close();
    browser = await chromium.launchPersistentContext(test.info().outputPath("profile"), {
      ...LAUNCH,
      ...PHONE,
      serviceWorkers: "allow",
    });
    await browser.clock.install({ time: `${TODAY}T18:00:00-08:00` });
    const [page] = browser.pages();
    page.on("pageerror", (error) => faults.push(error.stack));
    page.on("requestfailed", (request) => faults.push(`Not cached: ${request.url()}`));
    const app = await shopperOn(page, origin);
    await page.goto(origin + path);
    await expect(app.id("action-menu")).toBeVisible();
    return app;
  }
  const workerIs = ({ page }, state) =>
    page.evaluate(
      async (name) => Boolean((await navigator.serviceWorker.getRegistration())?.[name]),
      state
    );

  try {
    let app = await launch();
    await expect.poll(() => workerIs(app, "active")).toBe(true);
    const session = await browser.newCDPSession(app.page);
    expect(await session.send("Page.getInstallabilityErrors")).toEqual({
      installabilityErrors: [],
    });
    const cached = await app.page.evaluate(async () => {
      const requests = await (await caches.open((await caches.keys())[0])).keys();
      return requests.map(({ url }) => decodeURI(new URL(url).pathname).slice(1));
    });
    const needed = (await readdir("dist", { recursive: true })).filter(
      (file) => /\.(html|js|css|ttf|png)$/.test(file) && !/^sw\.js|sentry/.test(file)
    );
    expect(cached).toEqual(expect.arrayContaining(needed));
    await session.send("Network.clearBrowserCache");
    server.close();

    app = await launch();
    const shops = [shop("Corner", { lat: 51.5, lng: -0.12 })];
    await app.restore(backup({ shops }));
    for (const tab of ["items", "shops", "stock", "history", "system", "home"]) await app.tab(tab);
    await app.flickDown(app.row("low", "Rice"));
    await app.settle();
    await app.row("check", "Rice").tap();
    await app.id("field-quantity").fill("3");
    await app.id("field-unitPrice").fill("2.50");
    await app.save();
    await app.settle();
    await app.id("check-confirm").tap();
    await expect(app.id("receipt")).toBeVisible();
    await app.settle();

    app = await launch("/history");
    await expect(app.row("history", "Rice")).toContainText("7.50");

    await app.tab("shops");
    await app.id("shop-row").tap();
    await app.id("field-note").fill("Typed as the update came");
    server = await serve(await secondBuild, Number(new URL(origin).port));
    await app.page.evaluate(
      async () => void (await (await navigator.serviceWorker.ready).update())
    );
    await expect.poll(() => workerIs(app, "waiting")).toBe(true);
    server.close();
    await app.save();
    expect(await app.page.evaluate(() => window.build)).toBeUndefined();

    app = await launch();
    expect(await app.page.evaluate(() => window.build)).toBe("second");
    expect(await app.backUp()).toMatchObject({
      shops: [{ note: "Typed as the update came" }],
      purchases: [{ quantity: 3, total: 7.5 }],
    });
    expect(faults).toEqual([]);
  } finally {
    await browser?.close();
    server.close();
  }
});
