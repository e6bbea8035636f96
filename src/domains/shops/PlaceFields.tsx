import { useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { LiveLabel } from "@/components/LiveLabel";
import { FIELD } from "@/rules/model/fields";
import type { Position } from "@/rules/model";
import { readCoordinate } from "@/rules/text/numbers";
import { hasPlace } from "@/rules/shops";
import { roundTo } from "@/rules/text/wording";
import { deviceLocator } from "@/services/location";
import { useShopper } from "@/store";
import { asTyped, numberProblem } from "../shared/forms/formValues";
import { TextEntry } from "../shared/forms/TextEntry";
import { ShopMap } from "./map/ShopMap";
import { type ShopValues, typedPlace } from "./shopValues";

const AXES = [
  { name: "lat", label: "Latitude" },
  { name: "lng", label: "Longitude" },
] as const;

export function PlaceFields({ form }: { form: UseFormReturn<ShopValues> }) {
  const zoom = useShopper((state) => state.household.settings.zoom);
  const [search, setSearch] = useState<"running" | "failed">();
  const place = typedPlace(...useWatch({ control: form.control, name: ["lat", "lng"] }));

  function moveTo(position: Position) {
    for (const { name } of AXES)
      form.setValue(name, asTyped(roundTo(position[name], 6)), { shouldDirty: true });
    form.clearErrors(["lat", "lng"]);
  }
  async function locate() {
    setSearch("running");
    const here = await deviceLocator.locate("asked");
    if (here) moveTo(here);
    setSearch(here ? undefined : "failed");
  }

  return (
    <>
      <Button
        kind="quiet"
        icon="locate-outline"
        label={search === "running" ? "Finding you…" : "Use current location"}
        onPress={locate}
      />
      {search === "failed" && (
        <LiveLabel type="meta" color="secondary" role="alert">
          No position was found. Type it below, or leave it blank.
        </LiveLabel>
      )}
      {AXES.map(({ name, label }) => (
        <TextEntry
          key={name}
          control={form.control}
          name={name}
          label={`${label} (optional)`}
          subject={label}
          // The decimal pad on iOS has no minus sign.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          problem={(text, { lat, lng }) =>
            (lat + lng).trim() === "" ? undefined : numberProblem(text, FIELD[name], readCoordinate)
          }
        />
      ))}
      {hasPlace(place) && (
        <ShopMap
          pins={[{ id: "shop", name: "This shop", ...place }]}
          zoom={zoom}
          onMovePin={moveTo}
        />
      )}
    </>
  );
}
