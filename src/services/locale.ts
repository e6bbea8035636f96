import currencyOfRegion from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";
import type { DecimalMark } from "@/rules/text/numbers";
import type { Coinage } from "@/rules/text/prices";

const MAX_SYMBOL_LENGTH = 4;
const CURRENCIES: Partial<Record<string, string>> = currencyOfRegion;

export const localeTag = (): string => getLocales()[0].languageTag;

/** A browser may give a bare "ja" or "de". Hermes has no `Intl.Locale`. */
const likelyRegion = () =>
  Platform.OS === "web" ? new Intl.Locale(localeTag()).maximize().region : undefined;

/** A browser tells its region but not its currency. */
function localCurrencyCode(): string {
  const [{ currencyCode, regionCode }] = getLocales();
  return currencyCode ?? CURRENCIES[regionCode ?? likelyRegion() ?? ""] ?? "USD";
}

/** "$1.00", "¥1", "LYD 1.000" */
const oneOf = (currency: string) =>
  new Intl.NumberFormat("en", {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
  }).format(1);

export function localCurrency(): string {
  const code = localCurrencyCode();
  const symbol = (getLocales()[0].currencySymbol ?? oneOf(code).replace(/[\d.]+/, "")).trim();
  return symbol !== "" && symbol.length <= MAX_SYMBOL_LENGTH ? symbol : code;
}

/** `currency` is what the shopper has set, which may differ from the phone's. */
export function localCoinage(currency: string): Coinage {
  return {
    names: [currency, localCurrency(), getLocales()[0].currencySymbol ?? ""],
    threeDecimals: oneOf(localCurrencyCode()).includes(".000"),
  };
}

export const localDecimalMark = (): DecimalMark =>
  getLocales()[0].decimalSeparator === "," ? "," : ".";

type WeekInfo = { firstDay: number };

/** 0 for Monday to 6 for Sunday, as `weekdayOf` counts. */
export function firstWeekday(): number {
  // A phone counts from 1 for Sunday. A browser counts from 1 for Monday, and only tells `Intl`.
  if (Platform.OS !== "web") return ((getCalendars()[0].firstWeekday ?? 2) + 5) % 7;
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } =
    new Intl.Locale(localeTag());
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) - 1;
}
