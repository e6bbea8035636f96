import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";
import { firstWeekday, localCoinage, localCurrency, localDecimalMark } from "../locale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", { currencySymbol: "₹", currencyCode: "INR" }, "₹"],
  ["ios", { currencySymbol: "F CFA", currencyCode: "XOF" }, "XOF"],
  ["android", { languageTag: "en" }, "$"],
  ["web", { regionCode: "GB" }, "£"],
  ["web", { regionCode: "US" }, "$"],
  ["web", { regionCode: "PL" }, "zł"],
  ["web", { regionCode: "KE" }, "KES"],
  ["web", { languageTag: "ja" }, "¥"],
  ["web", { languageTag: "de" }, "€"],
])("on %s, %j gives %s", (platform, locale, symbol) => {
  jest.replaceProperty(Platform, "OS", platform);
  getLocales.mockReturnValue([locale]);
  expect(localCurrency()).toBe(symbol);
});

test.each([
  [",", ","],
  [".", "."],
  ["٫", "."],
  [null, "."],
])("a decimal separator of %j is typed as %j", (decimalSeparator, mark) => {
  getLocales.mockReturnValue([{ decimalSeparator }]);
  expect(localDecimalMark()).toBe(mark);
});

test.each([
  [{ currencyCode: "LYD" }, true],
  [{ regionCode: "TN" }, true],
  [{ regionCode: "DE" }, false],
])("whether the currency of %j has three decimals is %s", (locale, threeDecimals) => {
  getLocales.mockReturnValue([locale]);
  expect(localCoinage("$")).toMatchObject({ threeDecimals });
});

const [MONDAY, SATURDAY, SUNDAY] = [0, 5, 6];

test.each([
  ["ios", "en-GB", 1, SUNDAY],
  ["android", "en-US", 2, MONDAY],
  ["android", "ar-EG", 7, SATURDAY],
  ["web", "en-US", null, SUNDAY],
  ["web", "de", null, MONDAY],
  ["web", "ar-EG", null, SATURDAY],
])("on %s in %s with the setting %s, a week starts on day %d", (os, languageTag, set, day) => {
  jest.replaceProperty(Platform, "OS", os);
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ firstWeekday: set }]);
  expect(firstWeekday()).toBe(day);
});
