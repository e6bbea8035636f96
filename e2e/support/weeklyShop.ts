import { backup, check, item, purchase, shop } from "./backups";

const AISLES = {
  "Fruit and veg":
    "Bananas:6::0.23 Carrots:1:bag:0.7 Apples:2:bag:2.1 Onions:1:bag:1.1 Tomatoes:2:pack:1.6",
  Fridge:
    "Milk:4:bottle:1.25 Eggs:12:egg:0.22 Butter:1:pack:2.29 Cheese:1:pack:3.4 Yoghurt:2:tub:1.3",
  Pantry:
    "Bread:2:loaf:2.1 Rice:1:bag:2.4 Pasta:2:pack:1.1 Coffee:1:bag:6.4 Oats:1:bag:1.9 Tea:1:box:2.8",
  Household: "Tissues:2:box:1.2 Soap:2:bar:0.9 Shampoo:1:bottle:4.25 Toothpaste:1:tube:2.2",
};
const FROM_THE_CORNER = ["Bread", "Coffee", "Tea"];

const LINES = Object.entries(AISLES).flatMap(([category, entries]) =>
  entries.split(" ").map((entry) => {
    const [name, quantity, unitLabel, unitPrice] = entry.split(":");
    return { name, category, unitLabel, quantity: Number(quantity), unitPrice: Number(unitPrice) };
  })
);

/** A household that has bought the same twenty things each week, and needs them all again. */
export const weeklyShop = ({ settings = {}, ...extra } = {}) =>
  backup({
    items: LINES.map(({ name, category, unitLabel, quantity }) =>
      item(name, { category, unitLabel, consumptionValue: 7 / quantity, have: quantity, since: 6 })
    ),
    shops: [shop("Big Store"), shop("Corner Market")],
    purchases: [20, 13, 6].flatMap((ago) =>
      LINES.map(({ name, quantity, unitPrice }) => {
        const where = FROM_THE_CORNER.includes(name) ? "Corner Market" : "Big Store";
        return purchase(name, ago, { quantity, unitPrice, shop: where });
      })
    ),
    settings: { categoryOrder: Object.keys(AISLES), flickLearned: true, ...settings },
    ...extra,
  });

/** Its first lines as an unticked list. `fields` changes some of them, by name. */
export const weeklyList = (count, fields = {}) =>
  LINES.slice(0, count).map(({ name, quantity }) =>
    check(name, { quantity, planned: true, ...fields[name] })
  );
