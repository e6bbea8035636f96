import type { Day } from "../../model";
import { FIELD } from "../../model/fields";
import { toCents } from "../../text/money";
import { nameKey } from "../../text/names";
import { type DecimalMark, type Reading, readNumber } from "../../text/numbers";
import { type Coinage, readPrice } from "../../text/prices";
import { type DateOrder, dateReader, type WrittenDate } from "../../text/writtenDates";
import type { CellReader } from "../cells";
import type { ColumnOf, HISTORY_LAYOUT } from "../layouts";
import type { NamedLine } from "../plan";

type Cells = CellReader<ColumnOf<typeof HISTORY_LAYOUT>>;

/** How the shopper writes dates and money. */
export interface Customs {
  locale?: string;
  currencyNames?: readonly string[];
  /** The answer to a plan's question. */
  dateOrder?: DateOrder;
}

export interface PurchaseRow {
  name: string;
  itemKey: string;
  written: WrittenDate;
  dateText: string;
  quantity: number;
  cents?: number;
  shopName?: string;
  unitLabel?: string;
  category?: string;
}

export type PurchaseEntry = PurchaseRow & NamedLine & { date: Day };

/** Goods are priced by the kilo, pound or litre, and never by the gram. */
const PRICED_MEASURE = /^(?:kgs?|kilos?|lbs?|l|lit(?:re|er)s?|gal)$/i;
const SMALL_MEASURE = /^(?:g|gr|grams?|oz|ml|cl)$/i;
const PIECES = /^(?:|[x×]|ea|each|pcs?|pieces?)$/i;

interface Amount {
  figure: number;
  measure?: string;
}

/** "3", "2x", "0.45 kg" */
function readAmount(text: string, decimalMark?: DecimalMark): Reading<Amount> {
  const [suffix = "", word = ""] = /([a-z×]{1,6})\.?$/i.exec(text) ?? [];
  const isMeasure = PRICED_MEASURE.test(word) || SMALL_MEASURE.test(word);
  const figure = isMeasure || PIECES.test(word) ? text.slice(0, text.length - suffix.length) : text;
  const reading = readNumber(figure.replace(/^[x×]/i, "") || text, decimalMark);
  if ("problem" in reading) return reading;
  return { value: { figure: reading.value, measure: isMeasure ? word : undefined } };
}

function readQuantityAndCost(cells: Cells, coinage: Coinage) {
  const price = (column: "total" | "unitPrice") =>
    cells.number(column, FIELD.price, (text, mark) => readPrice(text, coinage, mark));
  const unit = cells.oneLine("unit", FIELD.unitLabel);
  const { figure, measure = unit ?? "" } = cells.value("quantity", readAmount) ?? { figure: 1 };
  const small = SMALL_MEASURE.test(measure);
  const weighed =
    figure > 0 && (small || PRICED_MEASURE.test(measure) || !Number.isInteger(figure));
  const quantity = cells.checked("quantity", FIELD.boughtQuantity, weighed ? 1 : figure) ?? 1;

  let total = price("total");
  const unitPrice = total === undefined ? price("unitPrice") : undefined;
  if (unitPrice !== undefined) {
    total = unitPrice * (small ? 1 : figure);
    cells.checked("unitPrice", FIELD.price, total / quantity);
  }
  const cents = total === undefined ? undefined : toCents(total);
  return { quantity, cents, unitLabel: weighed ? undefined : unit };
}

export function purchaseRowReader({ locale = "en", currencyNames = [] }: Customs) {
  const readDate = dateReader(locale);
  // It is the file's other numbers that settle a doubt here, and they hold for dinars too.
  const coinage = { names: currencyNames, threeDecimals: false };
  return (cells: Cells): PurchaseRow => {
    const written = cells.value("date", readDate) ?? cells.reject("date", "is required") ?? {};
    const name = cells.name("item");
    return {
      name,
      itemKey: nameKey(name),
      written,
      dateText: cells.text("date") ?? "",
      ...readQuantityAndCost(cells, coinage),
      shopName: cells.oneLine("shop", FIELD.name),
      category: cells.oneLine("category", FIELD.category),
    };
  };
}
