import { EmptyState } from "@/components/EmptyState";
import { goTo } from "./navigation";
import { TabPage } from "./TabPage";

export const ADD_FIRST_ITEM = { label: "Add your first item", onPress: () => goTo.itemForm() };

export const NoItems = () => (
  <TabPage>
    <EmptyState
      icon="cube-outline"
      title="No items yet"
      hint="Say how long one lasts, and its stock falls by itself."
      action={ADD_FIRST_ITEM}
    />
  </TabPage>
);
