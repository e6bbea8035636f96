import type { ListedLine } from "../../checks/listing";
import { isSameUnit } from "../../history/units";
import { type ItemDetails } from "../../items";
import type { Household } from "../../model";
import { FIELD, type FieldRule, problemWith } from "../../model/fields";
import { formatPrice } from "../../text/money";
import { findByName } from "../../text/names";
import { describeAmount, describePace, dotted } from "../../text/wording";
import { detailsFromName, inAnotherUnit } from "../guess";
import type { NewItem } from "../newItems";
import type { Pasted } from "./read";

/** What a pasted line would add, if anything, and how the preview says so. */
export interface Outcome<Entry> {
  entry?: Entry;
  caption: string;
}

function fault(subject: string, rule: FieldRule, value: unknown): string | undefined {
  const problem = value === undefined ? undefined : problemWith(rule, value);
  return problem && `${subject} ${problem}`;
}

const namesOtherUnit = ({ unitLabel }: Pasted, usual: string) =>
  unitLabel !== undefined && !isSameUnit(unitLabel, usual);

function detailsFor(thing: Pasted, people: number | undefined): ItemDetails {
  const { name, unitLabel = "" } = thing;
  const guess = detailsFromName(name, people);
  return namesOtherUnit(thing, guess.unitLabel) ? inAnotherUnit(guess, unitLabel) : guess;
}

/** On Items, a quantity is what the household has now. */
export function asNewItem(thing: Pasted, { settings }: Household): Outcome<NewItem> {
  const { item, quantity: haveNow } = thing;
  if (item && !item.oneOff) return { caption: "Already in Items" };
  const problem = thing.problem ?? fault("Quantity", FIELD.countedQuantity, haveNow);
  if (problem) return { caption: problem };
  const details = detailsFor(thing, settings.people);
  return {
    entry: { details, haveNow },
    caption: dotted(
      haveNow !== undefined && `Have ${describeAmount(haveNow, details.unitLabel)}`,
      `About ${describePace(details)}`
    ),
  };
}

/** On the check, a quantity is a whole number to buy. What it cannot say goes in the note. */
export function asListedLine(thing: Pasted, household: Household): Outcome<ListedLine> {
  const { name, item, unitPrice, shopName, quantity: said = 1 } = thing;
  const { unitLabel } = item ?? detailsFor(thing, undefined);
  const quantity = Math.ceil(said);
  const inexact = quantity !== said || namesOtherUnit(thing, unitLabel);
  const note =
    thing.note ?? (inexact ? describeAmount(said, thing.unitLabel ?? unitLabel) : undefined);
  const problem =
    thing.problem ??
    fault("Quantity", FIELD.boughtQuantity, quantity) ??
    fault("Note", FIELD.lineNote, note);
  if (problem) return { caption: problem };

  const shop = shopName === undefined ? undefined : findByName(household.shops.values(), shopName);
  const open = item && household.checks.get(item.id);
  const subject = item ? { itemId: item.id } : { name, unitLabel };
  return {
    entry: { ...subject, quantity, note, unitPrice, shopId: shop?.id },
    caption: dotted(
      describeAmount(Math.max(quantity, open?.quantity ?? 0), unitLabel),
      note,
      unitPrice !== undefined && `${formatPrice(unitPrice, household.settings.currency)} each`,
      shop?.name,
      open ? "Already on the check" : (!item || item.oneOff) && "Just this once"
    ),
  };
}
