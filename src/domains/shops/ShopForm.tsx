import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { FIELD, problemWith } from "@/rules/model/fields";
import type { Shop } from "@/rules/model";
import { actions } from "@/store";
import { attempt } from "../shared/attempt";
import { DangerDialog } from "../shared/sheets/DangerDialog";
import { submit } from "../shared/forms/formValues";
import { ImageEntry } from "../shared/forms/ImageEntry";
import { SheetScreen } from "../shared/sheets/SheetScreen";
import { TextEntry } from "../shared/forms/TextEntry";
import { useKeptForm } from "../shared/forms/useKeptForm";
import { useLeave } from "../shared/sheets/useLeave";
import { PlaceFields } from "./PlaceFields";
import { changesBetween, toValues } from "./shopValues";
import { usePlaceSearch } from "./usePlaceSearch";

export function ShopForm({ shop }: { shop: Shop | undefined }) {
  const { leaveOnceSaved } = useLeave();
  const [opened] = useState(() => toValues(shop));
  const form = useForm({ defaultValues: opened });
  useKeptForm(form);
  const { control } = form;
  const search = usePlaceSearch(form);
  const [awaitingPlace, setAwaitingPlace] = useState(false);
  const [deleting, setDeleting] = useState(false);

  async function save() {
    setAwaitingPlace(search.state === "running");
    const ready = await search.finished();
    setAwaitingPlace(false);
    if (!ready) return false;
    return submit(form, (values) =>
      leaveOnceSaved(
        attempt("The shop could not be saved.", () =>
          actions.saveShop(shop?.id, changesBetween(opened, values))
        )
      )
    );
  }

  return (
    <SheetScreen
      title={shop ? "Edit shop" : "New shop"}
      unsaved={form.formState.isDirty}
      footer={
        <Button
          grow
          label={awaitingPlace ? "Saving once you are found…" : "Save"}
          testID="sheet-save"
          onPress={save}
        />
      }
    >
      <TextEntry
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        problem={(text) => problemWith(FIELD.name, text.trim())}
      />
      <TextEntry
        control={control}
        name="note"
        label="Note (optional)"
        subject="Note"
        multiline
        problem={(text) => problemWith(FIELD.note, text.trim())}
      />
      <PlaceFields form={form} search={search} />
      <ImageEntry control={control} name="imageUri" subjectName={shop?.name} />
      {shop && (
        <Button
          kind="quietDanger"
          label="Delete shop"
          testID="shop-delete"
          onPress={() => setDeleting(true)}
        />
      )}
      {shop && deleting && (
        <DangerDialog
          title={`Delete ${shop.name}?`}
          message="History keeps its name. Lines on the check lose it."
          confirm={{ label: "Delete", onPress: () => actions.deleteShop(shop.id) }}
          onCancel={() => setDeleting(false)}
        />
      )}
    </SheetScreen>
  );
}
