import { searchByName } from "../search";

const ITEMS = [
  { name: "Brown rice", category: "Pantry" },
  { name: "Café crème", category: "Drinks" },
  { name: "Ice cream" },
  { name: "Joe's beans" },
  { name: "Liquorice" },
  { name: "Rice", category: "Pantry" },
  { name: "Toothpaste" },
  { name: "緑茶" },
];

it.each([
  ["rice", ["Rice", "Brown rice", "Liquorice"]],
  [" CAFE ", ["Café crème"]],
  ["rice brown", ["Brown rice"]],
  ["joe’s", ["Joe's beans"]],
  ["beans joes", ["Joe's beans"]],
  ["pantry", ["Brown rice", "Rice"]],
  ["tothpaste", ["Toothpaste"]],
  ["toothpatse", ["Toothpaste"]],
  ["茶", ["緑茶"]],
  ["batteries", []],
  [".*", []],
  ["  ", ITEMS.map(({ name }) => name)],
])("finds %j", (query, names) => {
  expect(searchByName(ITEMS, query).map(({ name }) => name)).toEqual(names);
});
