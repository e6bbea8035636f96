import { Button } from "@/components/controls/Button";
import { goTo } from "../../shared/navigation";

/** What is done to the whole cupboard. `onOpen` is called before either sheet opens. */
export function StockActions({ onOpen }: { onOpen: () => void }) {
  const opening = (sheet: () => void) => () => {
    onOpen();
    sheet();
  };
  return (
    <>
      <Button
        grow
        kind="quiet"
        icon="airplane-outline"
        label="We were away"
        onPress={opening(goTo.away)}
      />
      <Button grow label="Count all" onPress={opening(goTo.countAll)} />
    </>
  );
}
