import { EmptyState } from "@/components/layout/EmptyState";
import { goTo } from "../navigation";
import { TabPage } from "./TabPage";

export const ADD_FIRST_ITEM = { label: "Add your first item", onPress: () => goTo.itemForm() };

export const HOW_ITEMS_WORK = "Say how long an item lasts, and its stock falls by itself.";

export const NoItems = () => (
  <TabPage>
    <EmptyState
      icon="cube-outline"
      title="No items yet"
      hint={HOW_ITEMS_WORK}
      action={ADD_FIRST_ITEM}
    />
  </TabPage>
);
