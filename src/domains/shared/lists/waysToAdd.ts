import { goTo } from "../navigation";

export const STARTER_LIST = {
  label: "Choose what you keep",
  testID: "starter-open",
  onPress: goTo.starterList,
};

export const ADD_FIRST_ITEM = { label: "Add your first item", onPress: () => goTo.itemForm() };

export const PASTE_ITEMS = {
  label: "Paste a list",
  testID: "paste-open",
  onPress: () => goTo.pasteList("items"),
};

export const IMPORT_ITEMS = {
  label: "Import",
  testID: "import-open",
  onPress: () => goTo.importFile("items"),
};

export const HOW_ITEMS_WORK = "Say what you keep at home, and its stock falls by itself.";
