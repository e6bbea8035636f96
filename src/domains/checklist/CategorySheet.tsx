import { Choices } from "@/components/Choices";
import { Overlay } from "@/components/Overlay";
import { Sheet } from "@/components/Sheet";
import type { LowList } from "./useLowList";

export function CategorySheet({ list, onClose }: { list: LowList; onClose: () => void }) {
  const options = list.categories.map((name) => ({ value: name, label: name }));
  return (
    <Overlay label="Category" onClose={onClose}>
      <Sheet title="Category" onClose={onClose}>
        <Choices<string | undefined>
          hideLabel
          label="Category"
          options={[{ value: undefined, label: "All" }, ...options]}
          value={list.category}
          onChange={(category) => {
            list.setCategory(category);
            onClose();
          }}
        />
      </Sheet>
    </Overlay>
  );
}
