import { RIGHT_TO_LEFT } from "./direction";

const NO_BREAK_SPACE = "\u00a0";
const ENDS_IN_A_SIGN = /\p{Sc}$/u;

export type MoneyWriter = (amount: number, currency: string) => string;

/** The currency is the shopper's own text, so a sample in euros shows where the locale puts it. */
export function moneyWriter(locale: string): MoneyWriter {
  // The rest of the app's figures are in Latin digits.
  const style = { numberingSystem: "latn", minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const digits = new Intl.NumberFormat(locale, style);
  const sample = new Intl.NumberFormat(locale, {
    ...style,
    style: "currency",
    currency: "EUR",
    currencyDisplay: "narrowSymbol",
  }).format(1);
  const leads = /^[\u200e\u200f]*(€|EUR)/.test(sample);
  const spaced = /€\s/.test(sample);

  return (amount, currency) => {
    const figure = digits.format(amount).replace(/\s/g, NO_BREAK_SPACE);
    // Without a left-to-right mark, an Arabic symbol would carry off the next figure in the line.
    const symbol = RIGHT_TO_LEFT.test(currency) ? `${currency}\u200e` : currency;
    if (!leads) return figure + NO_BREAK_SPACE + symbol;
    return symbol + (spaced || !ENDS_IN_A_SIGN.test(currency) ? NO_BREAK_SPACE : "") + figure;
  };
}
