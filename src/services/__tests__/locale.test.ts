import { getLocales } from "expo-localization";
import { Platform } from "react-native";
import { localCurrency, localDecimalMark } from "../locale";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", { currencySymbol: "₹", currencyCode: "INR" }, "₹"],
  ["ios", { currencySymbol: "F CFA", currencyCode: "XOF" }, "XOF"],
  ["android", { languageTag: "en" }, "$"],
  ["web", { regionCode: "GB" }, "£"],
  ["web", { regionCode: "US" }, "$"],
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
