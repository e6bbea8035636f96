import * as z from "zod/mini";
import { CHECK } from "../model/schemas/check";
import { ITEM } from "../model/schemas/item";
import { instant, recordOf, sequence } from "../model/schemas/parts";
import { PURCHASE } from "../model/schemas/purchase";
import { RECEIPT_LINE } from "../model/schemas/receipt";
import { SETTINGS } from "../model/schemas/settings";
import { SHOP } from "../model/schemas/shop";
import { STOCK } from "../model/schemas/stock";

export const BACKUP_VERSION = 1;

export const RECORD_SCHEMA = {
  items: ITEM,
  stocks: STOCK,
  shops: SHOP,
  checks: CHECK,
  purchases: PURCHASE,
  receipt: RECEIPT_LINE,
};

/** Checked one record at a time afterwards, so that the work can pause. */
const unchecked = z.custom<unknown[]>(Array.isArray, "must be a list");

export const OUTLINE_SCHEMA = recordOf({
  exportedAt: instant,
  lastSequence: sequence,
  items: unchecked,
  stocks: unchecked,
  checks: unchecked,
  purchases: unchecked,
  shops: unchecked,
  receipt: z._default(unchecked, []),
  settings: SETTINGS,
});
