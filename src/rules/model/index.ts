/** A local calendar day as YYYY-MM-DD. Days compare correctly as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface Position {
  lat: number;
  lng: number;
}

export type ConsumptionMode = "daysPerUnit" | "usesPerDay";

export interface Consumption {
  consumptionMode: ConsumptionMode;
  consumptionValue: number;
  usesPerUnit: number;
}

export interface Item extends Consumption {
  id: string;
  name: string;
  category?: string;
  imageUri?: string;
  unitLabel: string;
  active: boolean;
  createdAt: string;
  updatedAt: string;
}

/** Checks, purchases and counts draw on one rising counter, which orders events within a day. */
interface Sequenced {
  sequence: number;
}

export interface Count extends Sequenced {
  date: Day;
  quantity: number;
}

/** The part of a stock record that a purchase changes. */
export interface StockLevel {
  baseQuantity: number;
  baseDate: Day;
  lastPurchaseDate?: Day;
}

export interface Stock extends StockLevel {
  itemId: string;
  /** The most recent counts, oldest first. */
  counts?: Count[];
  /** The most recent stretches when nobody was home to use the item. */
  absences?: DayRange[];
  /** The suggested rate, in units a day, that the shopper turned down. */
  dismissedRate?: number;
}

/** What the shopper says about something bought or to be bought. */
export interface PurchaseDetails {
  quantity: number;
  unitPrice?: number;
  shopId?: string;
}

export interface PurchaseCheck extends PurchaseDetails, Sequenced {
  id: string;
  itemId: string;
  createdDate: Day;
  status: "open" | "confirmed";
}

export interface Purchase extends PurchaseDetails, Sequenced {
  id: string;
  itemId: string;
  itemName: string;
  date: Day;
  total?: number;
  shopName?: string;
}

/** All that is needed to take one confirmation back without reading history. */
export interface ReceiptLine {
  purchase: Purchase;
  check: PurchaseCheck;
  before: StockLevel;
  after: StockLevel;
}

export interface Shop extends Partial<Position> {
  id: string;
  name: string;
  imageUri?: string;
  note?: string;
  createdAt: string;
}

export type CheckOrder = "added" | "shop" | "category";

export interface Settings {
  zoom: number;
  nearbyMeters: number;
  termDays: number;
  currency: string;
  backgroundUri?: string;
  lastRolloverDate: Day;
  lastBackupDate?: Day;
  checkOrder?: CheckOrder;
  flickLearned?: boolean;
}

/** The record that each collection holds. `checks` holds the open ones. */
export interface Records {
  items: Item;
  stocks: Stock;
  shops: Shop;
  checks: PurchaseCheck;
  receipt: ReceiptLine;
  purchases: Purchase;
  confirmedChecks: PurchaseCheck;
}

export type Collection = keyof Records;
/** The collections that grow for ever. Home never waits for them. */
export type Ledger = "purchases" | "confirmedChecks";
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
