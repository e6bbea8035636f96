import { useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { FIELD, problemWith } from "@/rules/model/fields";
import { actions, useShopper } from "@/store";
import { numberProblem, submit, typedNumber } from "../shared/forms/formValues";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { TextEntry } from "../shared/forms/TextEntry";
import { useLeave } from "../shared/sheets/useLeave";
import { type ParameterName, PARAMETERS } from "./parameters";

export function SettingForm({ name }: { name: ParameterName }) {
  const { label, purpose, range, show } = PARAMETERS[name];
  const { leave, leaveOnceSaved } = useLeave();
  const current = useShopper((state) => state.household.settings[name]);
  const form = useForm({ defaultValues: { value: String(current) } });
  const { isDirty } = form.formState;
  const defaults = actions.defaultSettings();
  const isText = name === "currency";

  const set = (value: string | number | undefined, verb: string) =>
    leaveOnceSaved(actions.configure({ [name]: value }, `${label} ${verb}`));
  function save() {
    // An untouched value may be older than another tab's.
    if (!isDirty) return leave();
    return submit(form, ({ value }) =>
      set(isText ? value.trim() : typedNumber(value, FIELD[name]), "changed")
    );
  }

  return (
    <SheetScreen
      title={label}
      unsaved={isDirty}
      footer={
        <>
          <Button
            grow
            kind="quiet"
            label={`Reset to ${show(defaults)}`}
            testID="setting-reset"
            onPress={() => set(defaults[name], "reset")}
          />
          <Button grow label="Save" testID="sheet-save" onPress={save} />
        </>
      }
    >
      <Label color="secondary">{purpose}.</Label>
      <TextEntry
        hideLabel
        figure
        selectTextOnFocus
        control={form.control}
        name="value"
        testID={`field-${name}`}
        label={label}
        hint={range}
        inputMode={isText ? "text" : "numeric"}
        autoCorrect={false}
        problem={(text) =>
          isText ? problemWith(FIELD.currency, text.trim()) : numberProblem(text, FIELD[name])
        }
      />
    </SheetScreen>
  );
}
