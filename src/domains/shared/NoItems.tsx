import { EmptyState } from "@/components/EmptyState";
import { goTo } from "./navigation";

export const ADD_FIRST_ITEM = { label: "Add your first item", onPress: () => goTo.itemForm() };

export const NoItems = () => (
  <EmptyState
    icon="cube-outline"
    title="No items yet"
    hint="Say how long one lasts, and its stock falls by itself."
    action={ADD_FIRST_ITEM}
  />
);
