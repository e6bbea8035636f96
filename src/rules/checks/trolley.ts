import { addToTally, emptyTally, formatCents, lineCents, type Tally } from "../text/money";
import { dotted } from "../text/wording";
import type { CheckLine } from "./checks";

interface Cost extends Tally {
  /** A last price stands in for one that was not typed. */
  about: boolean;
}

function costOf(
  lines: readonly CheckLine[],
  lastPriceOf: (itemId: string) => number | undefined
): Cost {
  const cost = { ...emptyTally(), about: false };
  for (const { itemId, quantity, unitPrice: typed } of lines) {
    const unitPrice = typed ?? lastPriceOf(itemId);
    addToTally(cost, lineCents({ quantity, unitPrice }));
    cost.about ||= unitPrice !== typed;
  }
  return cost;
}

/** From here on, the cents of a guess say nothing. */
const ROUGH_CENTS = 1000;

function describeWhole({ cents, about, unpriced }: Cost, currency: string): string {
  if (!about && unpriced === 0) return `all ${formatCents(cents, currency)}`;
  const rough = formatCents(Math.round(cents / 100) * 100, currency).replace(/[.,]00(?!\d)/, "");
  return `all about ${cents < ROUGH_CENTS ? formatCents(cents, currency) : rough}`;
}

/** What the ticked lines come to, and ways to say how far the shop has got, fullest first. */
export function describeTrolley(
  lines: readonly CheckLine[],
  lastPriceOf: (itemId: string) => number | undefined,
  currency: string
) {
  const ticked = lines.filter((line) => !line.planned);
  const { cents, about, count, unpriced } = costOf(ticked, lastPriceOf);
  const whole = count < lines.length ? costOf(lines, lastPriceOf) : undefined;
  const nonePriced = count > 0 && unpriced === count;
  const share = `${count} of ${lines.length}`;
  const missing = unpriced > 0 && !nonePriced && `${unpriced} unpriced`;
  const more = missing || (whole && whole.cents > 0 && describeWhole(whole, currency));
  const shorter = missing ? [`+ ${missing}`] : [`${share} ticked`, share];
  return {
    about,
    amount: nonePriced ? `${unpriced} unpriced` : formatCents(cents, currency),
    progress: lines.length === 0 ? [] : [...(more ? [dotted(share, more)] : []), ...shorter],
  };
}
