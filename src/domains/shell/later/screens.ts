/* eslint-disable import/no-restricted-paths -- This is the list that the routes draw on. */
// Everything but Home. A browser fetches it as one script, since whatever two scripts shared would
// be loaded before Home.
export { AddToCheckSheet } from "../../checklist/check/add/AddToCheckSheet";
export { SameAsUsualSheet } from "../../checklist/check/add/SameAsUsualSheet";
export { CategoryOrderSheet } from "../../checklist/check/options/CategoryOrderSheet";
export { CheckOptionsSheet } from "../../checklist/check/options/CheckOptionsSheet";
export { CheckEditorScreen } from "../../checklist/editor/CheckEditorScreen";
export { TidyUpScreen } from "../../checklist/low/TidyUpScreen";
export { PricingScreen } from "../../checklist/pricing/PricingScreen";
export { ReceiptSheet } from "../../checklist/receipt/ReceiptSheet";
export { HistoryScreen } from "../../history/HistoryScreen";
export { EntrySheet } from "../../history/entry/EntrySheet";
export { PastShopSheet } from "../../history/pastShop/PastShopSheet";
export { ItemsScreen } from "../../items/ItemsScreen";
export { ItemFormScreen } from "../../items/form/ItemFormScreen";
export { PasteScreen } from "../../items/paste/PasteScreen";
export { StarterScreen } from "../../items/starter/StarterScreen";
export { SettingFormScreen } from "../../settings/SettingFormScreen";
export { SystemScreen } from "../../settings/SystemScreen";
export { ShopFormScreen } from "../../shops/ShopFormScreen";
export { ShopsScreen } from "../../shops/ShopsScreen";
export { StockScreen } from "../../stock/StockScreen";
export { AwayScreen } from "../../stock/away/AwayScreen";
export { CountAllScreen } from "../../stock/count/CountAllScreen";
export { StockSheetScreen } from "../../stock/sheet/StockSheetScreen";
export { TipsScreen } from "../../stock/tips/TipsScreen";
export { ActionMenu } from "../../transfer/ActionMenu";
export { CrashRecovery } from "../../transfer/CrashRecovery";
export { InstallScreen } from "../../transfer/InstallScreen";
export { RecoveryScreen } from "../../transfer/RecoveryScreen";
export { RestoreScreen } from "../../transfer/RestoreScreen";
export { ImportScreen } from "../../transfer/import/ImportScreen";
export { Rehearsal } from "./Rehearsal";
export { warmLibraries } from "./warmLibraries";
