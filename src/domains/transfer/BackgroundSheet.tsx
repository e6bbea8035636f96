import { Label } from "@/components/Label";
import { actions, useShopper } from "@/store";
import { attempt } from "../shared/attempt";
import { ImagePicker } from "../shared/ImagePicker";
import { SheetScreen } from "../shared/SheetScreen";
import { useLeave } from "../shared/useLeave";

const BACKGROUND_SIDE = 1600;

export function BackgroundSheet() {
  const { leaveOnceSaved } = useLeave();
  const uri = useShopper((state) => state.household.settings.backgroundUri);
  const set = (chosen: string | undefined) =>
    leaveOnceSaved(
      attempt("The background could not be saved.", () => actions.setBackground(chosen))
    );
  return (
    <SheetScreen title="Background">
      <Label color="secondary">Shown behind every tab.</Label>
      <ImagePicker
        name=""
        uri={uri}
        maxSide={BACKGROUND_SIDE}
        removeLabel="Clear background"
        onChange={set}
      />
    </SheetScreen>
  );
}
