import { backup, check, item, purchase, shop } from "./backups";

// name, category, unit, days a unit, have, days since, quantity bought, days between buys, price
const CUPBOARD = [
  ["Milk", "Dairy", "carton", 3, 2, 7, 2, 6, 1.35],
  ["Eggs", "Dairy", "egg", 0.7, 12, 8, 12, 8, 0.3],
  ["Rice", "Pantry", "bag", 10, 1, 8, 1, 14, 2.5],
  ["Dish soap", "Cleaning", "bottle", 25, 1, 20, 1, 25, 2.2],
  ["Butter", "Dairy", "pack", 12, 1, 6, 1, 12, 3.1],
  ["Pasta", "Pantry", "pack", 6, 3, 11, 3, 18, 1.1],
  ["Coffee", "Pantry", "pack", 10, 2, 17, 2, 21, 6.4],
  ["Oats", "Pantry", "bag", 14, 1, 10, 1, 14, 2.1],
  ["Toilet roll", "Bathroom", "roll", 2, 12, 19, 12, 26, 0.55],
  ["Olive oil", "Pantry", "bottle", 35, 1, 31, 1, 35, 9.9],
  ["Shampoo", "Bathroom", "bottle", 45, 2, 36, 2, 90, 4.25],
  ["Tea", "Pantry", "box", 20, 4, 4, 4, 80, 5],
  ["Bread", "Bakery", "loaf", 4, 2, 1, 2, 8, 2.8],
];
const SHOPS = ["Corner Market", "Big Store"];

/** A household with fourteen months of shopping behind it, for looking at the screens. */
export const livedIn = (extra = {}) =>
  backup({
    items: [
      ...CUPBOARD.map(([name, category, unitLabel, consumptionValue, have, since]) =>
        item(name, { category, unitLabel, consumptionValue, have, since })
      ),
      item("Sunscreen", { active: false, unitLabel: "tube", consumptionValue: 30, since: 150 }),
    ],
    shops: [
      shop(SHOPS[0], { lat: 51.5007, lng: -0.1246, note: "Open late" }),
      shop(SHOPS[1], { lat: 51.5018, lng: -0.1215 }),
    ],
    checks: [
      check("Coffee", { quantity: 2, unitPrice: 6.4, shopId: SHOPS[0] }),
      check("Oats", { shopId: SHOPS[0] }),
      check("Toilet roll", { quantity: 12, unitPrice: 0.55, shopId: SHOPS[1] }),
      check("Olive oil"),
    ],
    purchases: CUPBOARD.flatMap(([name, , , , , since, quantity, gap, price]) =>
      Array.from({ length: Math.floor(420 / gap) }, (_, back) =>
        purchase(name, since + back * gap, {
          quantity,
          unitPrice: Math.round(price * (100 - ((back * 7) % 12))) / 100,
          shop: SHOPS[back % 3 === 2 ? 1 : 0],
        })
      )
    ),
    ...extra,
  });
