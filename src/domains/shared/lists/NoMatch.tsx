import { EmptyState } from "@/components/layout/EmptyState";

export const NoMatch = ({ onClear }: { onClear: () => void }) => (
  <EmptyState
    icon="search-outline"
    title="No item matches"
    hint="Try fewer letters."
    action={{ label: "Clear search", onPress: onClear }}
  />
);
