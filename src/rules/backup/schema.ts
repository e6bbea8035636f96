import * as z from "zod/mini";
import { FIRST_RECEIPT_LINE, STOCK_OF_ANY_FORMAT } from "../migrate/firstFormat";
import { CHECK } from "../model/schemas/check";
import { STOCK_EVENT } from "../model/schemas/event";
import { ITEM } from "../model/schemas/item";
import { instant, recordOf, sequence } from "../model/schemas/parts";
import { PURCHASE } from "../model/schemas/purchase";
import { RECEIPT_LINE } from "../model/schemas/receipt";
import { SETTINGS } from "../model/schemas/settings";
import { SHOP } from "../model/schemas/shop";
import { TRIP } from "../model/schemas/trip";

export const RECORD_SCHEMA = {
  items: ITEM,
  stocks: STOCK_OF_ANY_FORMAT,
  shops: SHOP,
  checks: CHECK,
  purchases: PURCHASE,
  events: STOCK_EVENT,
  trips: TRIP,
  receiptLines: RECEIPT_LINE,
  receipt: FIRST_RECEIPT_LINE,
};

export type BackupList = keyof typeof RECORD_SCHEMA;

/** The file's lists, with every record valid by itself. `checks` holds open and confirmed. */
export type BackupLists = { [List in BackupList]: z.output<(typeof RECORD_SCHEMA)[List]>[] };

/** Checked one record at a time afterwards, so that the work can pause. */
const unchecked = z.custom<unknown[]>(Array.isArray, "must be a list");
const optionalList = z._default(unchecked, []);

export const OUTLINE_SCHEMA = recordOf({
  exportedAt: instant,
  lastSequence: sequence,
  items: unchecked,
  stocks: unchecked,
  checks: unchecked,
  purchases: unchecked,
  shops: unchecked,
  events: optionalList,
  trips: optionalList,
  receiptLines: optionalList,
  receipt: optionalList,
  settings: SETTINGS,
});
