import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

const MAX_SYMBOL_LENGTH = 4;

/** A browser tells its region but not its currency. Regions left out get "$". */
const REGIONS_BY_SYMBOL = {
  "€": "AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM",
  "£": "GB GG GI IM JE",
  "¥": "CN JP",
  kr: "DK IS NO SE",
  CHF: "CH LI",
  "₹": "IN",
  "₩": "KR",
  "₽": "RU",
  "₴": "UA",
  "₺": "TR",
  "₪": "IL",
  "₫": "VN",
  "₱": "PH",
  "₦": "NG",
  "฿": "TH",
  R$: "BR",
  R: "ZA",
  RM: "MY",
  Rp: "ID",
  zł: "PL",
  Kč: "CZ",
  Ft: "HU",
  lei: "RO",
};

const symbolOfRegion = (region = "") =>
  Object.entries(REGIONS_BY_SYMBOL).find(([, all]) => all.split(" ").includes(region))?.[0] ?? "$";

/** A browser may give a bare "ja" or "de". Hermes has no `Intl.Locale`. */
const likelyRegion = (languageTag: string) =>
  Platform.OS === "web" ? new Intl.Locale(languageTag).maximize().region : undefined;

export function localCurrency(): string {
  const [{ currencySymbol, currencyCode, regionCode, languageTag }] = getLocales();
  const symbol = currencySymbol?.trim();
  if (symbol && symbol.length <= MAX_SYMBOL_LENGTH) return symbol;
  return currencyCode ?? symbolOfRegion(regionCode ?? likelyRegion(languageTag));
}

export const localDecimalMark = (): "." | "," =>
  getLocales()[0].decimalSeparator === "," ? "," : ".";

export const localeTag = (): string => getLocales()[0].languageTag;

type WeekInfo = { firstDay: number };

/** 0 for Monday to 6 for Sunday, as `weekdayOf` counts. */
export function firstWeekday(): number {
  // A phone counts from 1 for Sunday. A browser counts from 1 for Monday, and only tells `Intl`.
  if (Platform.OS !== "web") return ((getCalendars()[0].firstWeekday ?? 2) + 5) % 7;
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } =
    new Intl.Locale(localeTag());
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) - 1;
}
