import type { ImportKind } from "@/rules/csv/layouts";

interface Guide {
  lead: string;
  columns: [heading: string, holds: string][];
}

export const GUIDES: Record<ImportKind, Guide> = {
  items: {
    lead: "Only the name is needed. A name that you already have updates that item.",
    columns: [
      ["name", "What it is. “Item” or “product” will also do"],
      ["quantity, unit", "What you have now, such as 2 and bag"],
      ["mode, value", "Such as daysPerUnit and 10. Without these columns, rates are guessed"],
      ["usesPerUnit", "Uses in one unit, when the mode is usesPerDay"],
      ["category", "Such as Fridge"],
    ],
  },
  shops: {
    lead: "Only the name is needed. A shop that you already have is updated.",
    columns: [
      ["name", "What it is called. “Shop” or “store” will also do"],
      ["lat, lng", "Its place in degrees, such as 51.5007 and -0.1246"],
      ["note", "Such as its street or opening hours"],
    ],
  },
  history: {
    lead: "Only the date and item are needed. Stock does not change, and a purchase that is already in History is not added again.",
    columns: [
      ["date", "With its year, such as 2026-01-31 or 31 Jan 2026"],
      ["item", "What you bought. A new name is added, but not tracked"],
      ["quantity", "1 if left out. A weight counts as 1"],
      ["price, total", "The price of one, or what the line came to"],
      ["shop", "Where you bought it"],
    ],
  },
};
