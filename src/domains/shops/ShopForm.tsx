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
import { useLeave } from "../shared/sheets/useLeave";
import { PlaceFields } from "./PlaceFields";
import { toValues, typedPlace } from "./shopValues";

export function ShopForm({ shop }: { shop: Shop | undefined }) {
  const { leave } = useLeave();
  const form = useForm({ defaultValues: toValues(shop) });
  const { control } = form;
  const [deleting, setDeleting] = useState(false);

  const save = () =>
    submit(form, async ({ name, note, imageUri, lat, lng }) => {
      const details = {
        name: name.trim(),
        note: note.trim() || undefined,
        imageUri: imageUri || undefined,
        ...typedPlace(lat, lng),
      };
      const saved = await attempt("The shop could not be saved.", () =>
        actions.saveShop(shop?.id, details)
      );
      if (!saved) return false;
      leave();
      return true;
    });

  return (
    <SheetScreen
      title={shop ? "Edit shop" : "New shop"}
      unsaved={form.formState.isDirty}
      footer={<Button grow label="Save" testID="sheet-save" onPress={save} />}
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
      <PlaceFields form={form} />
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
          message="History keeps its name. Open checks lose it."
          confirm={{ label: "Delete", onPress: () => actions.deleteShop(shop.id) }}
          onCancel={() => setDeleting(false)}
        />
      )}
    </SheetScreen>
  );
}
