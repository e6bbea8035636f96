import { useEffect, useMemo } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Label } from "@/components/Label";
import { FIELD } from "@/rules/model/fields";
import { readCoordinate } from "@/rules/text/numbers";
import { hasPlace } from "@/rules/shops";
import { useShopper } from "@/store";
import { shopsByName } from "@/store/selectors";
import { useStacked } from "@/theme";
import { numberProblem } from "../shared/forms/formValues";
import { TextEntry } from "../shared/forms/TextEntry";
import { LocateButton } from "./LocateButton";
import { centralPlace, WHOLE_WORLD } from "./map/mercator";
import { ShopMap } from "./map/ShopMap";
import { AXES, type ShopValues, typedPlace } from "./shopValues";
import type { PlaceSearch } from "./usePlaceSearch";

const LABELS = { lat: "Latitude", lng: "Longitude" };

interface Props {
  form: UseFormReturn<ShopValues>;
  search: PlaceSearch;
}

export function PlaceFields({ form, search }: Props) {
  const stacked = useStacked();
  const zoom = useShopper((state) => state.household.settings.zoom);
  const shops = useShopper(shopsByName);
  const neighbour = useMemo(() => centralPlace(shops.filter(hasPlace)), [shops]);
  const place = typedPlace(...useWatch({ control: form.control, name: AXES }));
  const known = hasPlace(place) ? place : neighbour;
  const { lat, lng } = known ?? WHOLE_WORLD.centre;

  const { stop } = search;
  useEffect(
    () =>
      form.subscribe({
        name: AXES,
        formState: { values: true },
        callback({ type }) {
          if (type !== "change") return;
          stop();
          // Each is required only with the other, so typing in one can put the other right.
          if (AXES.some((axis) => form.getFieldState(axis).invalid)) void form.trigger(AXES);
        },
      }),
    [form, stop]
  );

  return (
    <>
      <LocateButton search={search} />
      <Box style={[styles.axes, !stacked && styles.across]}>
        {AXES.map((axis) => (
          <Box key={axis} style={!stacked && styles.half}>
            <TextEntry
              control={form.control}
              name={axis}
              label={`${LABELS[axis]} (optional)`}
              subject={LABELS[axis]}
              // The decimal pad on iOS has no minus sign.
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              problem={(text, values) =>
                (values.lat + values.lng).trim() === ""
                  ? undefined
                  : numberProblem(text, FIELD[axis], readCoordinate)
              }
            />
          </Box>
        ))}
      </Box>
      <ShopMap
        pins={[{ id: "shop", name: "This shop", lat, lng }]}
        zoom={known ? zoom : WHOLE_WORLD.zoom}
        onMovePin={search.placeByHand}
      />
      <Label type="meta" color="secondary">
        {hasPlace(place)
          ? "Drag the pin to move the shop."
          : `No place yet. Drag the pin${neighbour ? `, which starts at ${neighbour.name}` : " to give it one"}.`}
      </Label>
    </>
  );
}

const styles = StyleSheet.create({
  axes: { gap: 12 },
  across: { flexDirection: "row", flexWrap: "wrap" },
  half: { flexGrow: 1, flexBasis: 160 },
});
