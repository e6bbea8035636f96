import fc from "fast-check";
import { MAX_PRICE } from "../../model/limits";
import { formatCents, formatPrice, showMoneyAsIn } from "../money";
import { readNumber } from "../numbers";
import { readPrice } from "../prices";

const CURRENCIES = {
  "en-US": "USD",
  "en-IN": "INR",
  "de-DE": "EUR",
  "de-CH": "CHF",
  "fr-FR": "EUR",
  "fr-CA": "CAD",
  "nl-NL": "EUR",
  "pt-BR": "BRL",
  "sv-SE": "SEK",
  "da-DK": "DKK",
  "pl-PL": "PLN",
  "tr-TR": "TRY",
  "id-ID": "IDR",
  "ja-JP": "JPY",
  "he-IL": "ILS",
  "ar-EG": "EGP",
  "fa-IR": "IRR",
  "mr-IN": "INR",
  "bn-BD": "BDT",
};

const coinage = (...names) => ({ names, threeDecimals: false });
const cents = fc.oneof(fc.nat(200_000), fc.nat(MAX_PRICE * 100));

afterEach(() => showMoneyAsIn("en"));

describe.each(Object.entries(CURRENCIES))("in %s", (locale, currency) => {
  const plain = new Intl.NumberFormat(locale);
  const mark = plain.format(1.5).includes(",") ? "," : ".";
  const local = new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    minimumFractionDigits: 2,
  });
  const symbol = local.formatToParts(1).find(({ type }) => type === "currency").value;

  test("a number reads back as the locale writes it", () => {
    const number = fc.oneof(
      fc.integer({ min: -99_999, max: 999_999 }),
      fc.integer().map((thousandths) => thousandths / 1000)
    );
    fc.assert(
      fc.property(number, (value) => {
        expect(readNumber(plain.format(value), mark)).toEqual({ value });
      })
    );
  });

  test("a price reads back as the locale writes it, and as the app shows it", () => {
    showMoneyAsIn(locale);
    fc.assert(
      fc.property(cents, (amount) => {
        const shown = formatCents(amount, symbol);
        expect(shown).not.toMatch(/[^\S\u00a0]/);
        for (const text of [shown, local.format(amount / 100)]) {
          expect(readPrice(text, coinage(symbol), mark)).toEqual({ value: amount / 100 });
        }
      })
    );
  });
});

test.each([
  ["de-DE", 10.47, "€", "10,47 €"],
  ["de-DE", 1234.5, "€", "1.234,50 €"],
  ["de-DE", 1234.5, "$", "1.234,50 $"],
  ["nl-NL", 1234.5, "€", "€ 1.234,50"],
  ["fr-FR", 1234.5, "€", "1 234,50 €"],
  ["en-AU", 1234.5, "$", "$1,234.50"],
  ["en-IN", 123456, "₹", "₹1,23,456.00"],
  ["id-ID", 12345678, "Rp", "Rp 12.345.678,00"],
  ["ja-JP", 298, "¥", "¥298.00"],
  ["ar-EG", 2.5, "ج.م", "2.50 ج.م\u200e"],
])("%s shows %d in %s as %s", (locale, amount, currency, text) => {
  showMoneyAsIn(locale);
  expect(formatPrice(amount, currency)).toBe(text.replaceAll(" ", "\u00a0"));
});

describe("a typed price", () => {
  test.each([
    ["$3.49", 3.49],
    ["3,49 €", 3.49],
    ["R$ 3,49", 3.49],
    ["3.49 EUR", 3.49],
    ["3,49 KR.", 3.49],
    ["Rs.20", 20],
    ["$.99", 0.99],
    ["12,- €", 12],
    ["£2½", 2.5],
    ["-$2", -2],
    ["$ (2.00)", -2],
  ])("of %j is %d", (text, value) => {
    expect(readPrice(text, coinage("kr", "Rs"))).toEqual({ value });
  });

  test.each(["2 kg", "n/a", "$", "$2 each", "2/$5", "3€49", "99¢", "50p", "$2k", "2k€"])(
    "of %j is refused",
    (text) => expect(readPrice(text, coinage("kr"))).toEqual({ problem: "must be a number" })
  );

  test("is never taken for thousands where the currency has three decimals", () => {
    const dinar = { names: ["DT"], threeDecimals: true };
    const doubt = { problem: "could be read two ways. Write 2750 or 2.75" };
    expect(readPrice("2.750", dinar, ",")).toEqual(doubt);
    expect(readPrice("2,750 DT", dinar, ".")).toEqual(doubt);
    expect(readPrice("2,750", dinar, ",")).toEqual({ value: 2.75 });
    expect(readPrice("1.002,750", dinar, ",")).toEqual({ value: 1002.75 });
    expect(readPrice("2.750", coinage(), ",")).toEqual({ value: 2750 });
  });
});
