import { backup, check, item, numbered, purchase } from "./support/backups";
import { expect, test } from "./support/test";
import { centreOf } from "./support/touch";
const NAMES = numbered(60);
test("dbg", async ({ app, page }) => {
  await app.open(
    backup({ items: NAMES.map((name) => item(name)), checks: NAMES.map((name) => check(name)) })
  );
  await page.evaluate(() => {
    window.L = [];
    for (const t of [
      "pointerdown",
      "pointermove",
      "pointerup",
      "pointercancel",
      "lostpointercapture",
    ])
      addEventListener(
        t,
        (e) => L.push(t.slice(7, 9) + Math.round(e.clientY) + (e.isTrusted ? "" : "*")),
        true
      );
  });
  const spot = await centreOf(app.row("check", "Item 02"));
  for (let flick = 0; flick < 20; flick += 1) {
    await app.swipe(spot, 0, 30 + flick * 10, 1 + (flick % 5));
    console.log(
      flick,
      await page.evaluate(
        () =>
          L.splice(0).join(" ") +
          " => " +
          document.querySelectorAll("[data-testid=check-quantity]")[1].textContent
      )
    );
  }
});
test("dbg2", async ({ app, page }) => {
  const names = numbered(50);
  await app.open(
    backup({
      items: names.map((name) => item(name)),
      purchases: Array.from({ length: 3000 }, (_, at) =>
        purchase(names[at % 50], Math.floor(at / 10), { unitPrice: 1 })
      ),
    })
  );
  await app.tab("history");
  await app.settle();
  await app.swipeLeft(app.id("history-row").nth(1));
  for (const drift of [0, -30, 30, -60, -100, 0, -45, -80]) {
    await app.swipe({ x: 195, y: 740 }, drift, -500, 12);
    await app.settle();
    console.log(
      drift,
      await app.id("history-delete").count(),
      await app
        .id("history-row")
        .evaluateAll((rows) =>
          rows
            .filter((row) => row.lastChild.querySelector("button").getBoundingClientRect().x < 0)
            .map(
              (r) =>
                r.textContent + r.getBoundingClientRect().y + r.lastChild.innerHTML.slice(0, 200)
            )
        )
    );
  }
});
