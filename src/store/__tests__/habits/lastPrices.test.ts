import { aCheck, aPurchase, aShop } from "@/rules/__tests__/support";
import { lastPriceIn } from "../../checkFigures";
import { lineToPrice } from "../../lines";
import { ago } from "../support/habits";
import { phoneWith } from "../support/phone";

/** What the row and the pricing sheet offer. `paid` is oldest first. */
async function offeredAt(shopId, paid) {
  const phone = await phoneWith({
    shops: ["big", "corner", "market"].map((id) => aShop({ id, name: id })),
    checks: [aCheck({ shopId })],
    purchases: paid.map(([id, unitPrice], at) =>
      aPurchase({ sequence: at + 1, date: ago(paid.length - at), shopId: id, unitPrice })
    ),
  });
  return [lastPriceIn(phone.state)("rice"), lineToPrice(phone.state, phone.check()).last.unitPrice];
}

it.each([
  ["big", 2],
  ["corner", 3],
  ["market", 3],
  [undefined, 3],
])("offers a line at %s that shop's last price, or else the latest: %d", async (shopId, price) => {
  expect(await offeredAt(shopId, [["big", 2], ["corner", 3], ["big"]])).toEqual([price, price]);
});

it("passes over a shop's price from long ago", async () => {
  expect(await offeredAt("big", [["big", 2], ...Array(10).fill(["corner", 3])])).toEqual([3, 3]);
});
