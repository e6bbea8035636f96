export type ImportKind = "items" | "shops" | "history";

/** The columns of one kind of file. */
export interface Layout<Column extends string> {
  kind: ImportKind;
  /** Each column, with the other headings that it goes by, the likeliest first. */
  headings: Record<Column, readonly string[]>;
  /** The column that names a row. */
  subject: Column;
  required: readonly Column[];
  numeric: readonly Column[];
  /** Together, these show that a file is of this kind and no other. */
  telltale: readonly Column[];
  /** A heading whose meaning depends on the columns beside it. */
  vague?: { heading: string; meaning(found: ReadonlyMap<string, number>): Column };
}

export type ColumnOf<L extends Layout<string>> = keyof L["headings"] & string;

const layout = <Column extends string>(
  headings: Layout<Column>["headings"],
  rest: Omit<Layout<NoInfer<Column>>, "headings">
): Layout<Column> => ({ headings, ...rest });

const ITEM_HEADINGS = ["item name", "product name", "item", "product", "items", "products"];
const SHOP_HEADINGS = ["shop name", "store name", "shop", "store", "shops", "stores"];
const UNIT_HEADINGS = ["unit label", "unit of measure"];

export const ITEM_LAYOUT = layout(
  {
    name: [...ITEM_HEADINGS, "ingredient", "description"],
    category: ["group", "type"],
    mode: ["consumption mode"],
    value: ["consumption value"],
    unit: UNIT_HEADINGS,
    quantity: [
      "qty",
      "in stock",
      "stock",
      "on hand",
      "quantity on hand",
      "have",
      "count",
      "amount",
    ],
    usesPerUnit: [],
  },
  {
    kind: "items",
    subject: "name",
    required: ["name"],
    numeric: ["value", "quantity", "usesPerUnit"],
    telltale: ["mode", "value"],
    vague: {
      heading: "units",
      meaning: (found) => (found.has("quantity") || found.has("mode") ? "unit" : "quantity"),
    },
  }
);

export const SHOP_LAYOUT = layout(
  {
    name: SHOP_HEADINGS,
    lat: ["latitude"],
    lng: ["longitude", "lon", "long"],
    note: ["notes", "comment", "comments"],
  },
  {
    kind: "shops",
    subject: "name",
    required: ["name"],
    numeric: ["lat", "lng"],
    telltale: ["lat", "lng"],
  }
);

export const HISTORY_LAYOUT = layout(
  {
    date: ["purchase date", "date of purchase", "date purchased", "date bought", "order date"],
    item: [...ITEM_HEADINGS, "description", "name"],
    quantity: ["qty", "count", "units", "how many"],
    unitPrice: ["price per unit", "price each", "unit cost", "cost each", "each", "price"],
    total: ["line total", "total price", "price total", "total cost", "paid", "spent", "cost"],
    shop: [...SHOP_HEADINGS, "merchant", "retailer", "vendor", "where"],
    unit: UNIT_HEADINGS,
    category: [],
  },
  {
    kind: "history",
    subject: "item",
    required: ["date", "item"],
    numeric: ["quantity", "unitPrice", "total"],
    telltale: ["date", "item", "total", "shop"],
    vague: {
      heading: "amount",
      meaning: (found) =>
        !found.has("quantity") && (found.has("unitPrice") || found.has("total"))
          ? "quantity"
          : "total",
    },
  }
);

export const LAYOUTS: readonly Layout<string>[] = [ITEM_LAYOUT, SHOP_LAYOUT, HISTORY_LAYOUT];
