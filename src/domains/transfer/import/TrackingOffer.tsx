import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { counted } from "@/rules/text/wording";
import { goTo } from "../../shared/navigation";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";

export function TrackingOffer({ count }: { count: number }) {
  const { leave } = useLeave();
  function review() {
    leave();
    goTo.tips();
  }
  return (
    <SheetScreen
      title="History imported"
      footer={
        <>
          <Button grow kind="quiet" label="Not now" onPress={leave} />
          <Button grow label="Choose what to track" testID="import-track" onPress={review} />
        </>
      }
    >
      <Label>
        You regularly buy {counted(count, "item that is", "items that are")} not tracked. Tracked
        items show on Home when they run low, at the rate that your history shows.
      </Label>
    </SheetScreen>
  );
}
