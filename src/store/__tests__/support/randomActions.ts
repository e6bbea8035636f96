import fc from "fast-check";
import { anItem, aShop, TODAY } from "@/rules/__tests__/support";
import { dayAfter, openChecks, pantry, pastOf } from "./households";
import { phoneWith } from "./phone";
import { NOT_UNDOABLE, UNDOABLE } from "./randomArguments";

const IDS = ["rice", "milk", "tea"];
const ARGUMENTS = { ...UNDOABLE, ...NOT_UNDOABLE };
const DAYS_MOVED = { forward: (n) => 1 + (n % 12), backward: (n) => -1 - (n % 4) };

/** Runs the store's action of this name, or moves the clock. */
export async function perform(phone, name, n) {
  if (name in ARGUMENTS) await phone.actions[name](...(await ARGUMENTS[name](phone, n)));
  else await phone.foregroundOn(dayAfter(phone.state.today, DAYS_MOVED[name](n)));
}

export const choice = fc.noBias(fc.nat(1023));

const nameIn = (table) => fc.noBias(fc.constantFrom(...Object.keys(table)));
const names = fc.oneof({ arbitrary: nameIn(ARGUMENTS), weight: 7 }, nameIn(DAYS_MOVED));

export const scripts = fc.array(fc.tuple(names, choice), { maxLength: 24, size: "max" });

/** A household with open checks, a past and a late receipt, after this script. */
export async function phoneAfter(script) {
  const thirds = anItem({ id: "tea", consumptionMode: "usesPerDay", usesPerUnit: 31, name: "Tea" });
  const phone = await phoneWith({
    ...pantry(IDS),
    ...pastOf(6, IDS),
    items: [...pantry(IDS.slice(0, 2)).items, thirds],
    shops: [aShop()],
    checks: openChecks(IDS).map((check, at) => ({
      ...check,
      createdDate: at ? TODAY : "2027-01-02",
    })),
    settings: { lastRolloverDate: "2027-01-02" },
  });
  for (const [name, n] of script) await perform(phone, name, n);
  return phone.idle();
}
