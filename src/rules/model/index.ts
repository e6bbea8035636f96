import type { output } from "zod/mini";
import type { CHECK } from "./schemas/check";
import type { STOCK_EVENT } from "./schemas/event";
import type { HABIT } from "./schemas/habit";
import type { ITEM } from "./schemas/item";
import type { DAY_RANGE } from "./schemas/parts";
import type { PURCHASE } from "./schemas/purchase";
import type { RECEIPT_LINE } from "./schemas/receipt";
import type { SETTINGS } from "./schemas/settings";
import type { SHOP } from "./schemas/shop";
import type { STOCK } from "./schemas/stock";
import type { TRIP } from "./schemas/trip";

// Each record's type comes from its schema, so no field can be stored that Restore would drop.

export type Item = output<typeof ITEM>;
export type Stock = output<typeof STOCK>;
export type StockEvent = output<typeof STOCK_EVENT>;
export type Habit = output<typeof HABIT>;
export type Trip = output<typeof TRIP>;
export type PurchaseCheck = output<typeof CHECK>;
export type Purchase = output<typeof PURCHASE>;
export type ReceiptLine = output<typeof RECEIPT_LINE>;
export type Shop = output<typeof SHOP>;
export type Settings = output<typeof SETTINGS>;

/** A local calendar day as YYYY-MM-DD. Days compare correctly as strings. */
export type Day = string;

/** Both ends are included. */
export type DayRange = output<typeof DAY_RANGE>;

export type Position = Required<Pick<Shop, "lat" | "lng">>;
export type Consumption = Pick<Item, "consumptionMode" | "consumptionValue" | "usesPerUnit">;
export type ConsumptionMode = Item["consumptionMode"];
export type CheckOrder = NonNullable<Settings["checkOrder"]>;

/** The part of a stock record that a purchase changes. */
export type StockLevel = Pick<Stock, "baseQuantity" | "baseDate" | "lastPurchaseDate">;

/** What the shopper says about something bought or to be bought. */
export type PurchaseDetails = Pick<Purchase, "quantity" | "unitPrice" | "shopId">;

/** The record that each collection holds. `checks` holds the open ones. */
export interface Records {
  items: Item;
  stocks: Stock;
  shops: Shop;
  checks: PurchaseCheck;
  receipt: ReceiptLine;
  trips: Trip;
  events: StockEvent;
  purchases: Purchase;
  /** Those that have no entry in history. Any other is its purchase's `checkId`. */
  confirmedChecks: PurchaseCheck;
}

export type Collection = keyof Records;
/** The collections that grow with use. Home never waits for them. */
export type Ledger = "events" | "purchases" | "confirmedChecks";
export type Resident = Exclude<Collection, Ledger>;

export type ResidentMaps = { readonly [C in Resident]: ReadonlyMap<string, Records[C]> };

export interface Preamble {
  readonly settings: Settings;
  readonly lastSequence: number;
}

/** Everything but the ledgers. Stocks and open checks are keyed by item id. */
export type Household = Preamble & ResidentMaps;

export type Documents = { readonly [C in Collection]: readonly Records[C][] };

/** All of the shopper's data, one document per collection. */
export type Snapshot = Preamble & Documents;
