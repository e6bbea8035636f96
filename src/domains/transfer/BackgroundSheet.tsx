import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { actions, useShopper } from "@/store";
import { attempt } from "../shared/attempt";
import { ImagePicker } from "../shared/pickers/ImagePicker";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { useLeave } from "../shared/sheets/useLeave";

const BACKGROUND_SIDE = 1600;

export function BackgroundSheet() {
  const { leave } = useLeave();
  const uri = useShopper((state) => state.household.settings.backgroundUri);
  // The sheet stays, because iOS may still be closing the picker that covers it.
  const set = (chosen: string | undefined) =>
    attempt("The background could not be saved.", () => actions.setBackground(chosen));
  return (
    <SheetScreen
      title="Background"
      footer={<Button grow label="Done" testID="sheet-save" onPress={leave} />}
    >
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
