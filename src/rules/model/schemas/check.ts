import { whole } from "../fields";
import { MAX_BOUGHT } from "../limits";
import { day, itemLine, oneOf, recordOf } from "./parts";

export const CHECK = recordOf({
  ...itemLine,
  quantity: whole({ min: 0, max: MAX_BOUGHT }),
  createdDate: day,
  status: oneOf("open", "confirmed"),
});
