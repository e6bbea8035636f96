import { CHECK } from "./check";
import { recordOf } from "./parts";
import { PURCHASE } from "./purchase";
import { level } from "./stock";

export const RECEIPT_LINE = recordOf({
  purchase: PURCHASE,
  check: CHECK,
  before: recordOf(level),
  after: recordOf(level),
});
