import { differences } from "@/rules/model/draft";
import { FIELD } from "@/rules/model/fields";
import type { Shop } from "@/rules/model";
import type { ShopDetails } from "@/rules/shops";
import { readCoordinate } from "@/rules/text/numbers";
import { asTyped, typedNumber } from "../shared/forms/formValues";

export const AXES = ["lat", "lng"] as const;

export const toValues = (shop: Shop | undefined) => ({
  name: shop?.name ?? "",
  note: shop?.note ?? "",
  imageUri: shop?.imageUri ?? "",
  lat: asTyped(shop?.lat),
  lng: asTyped(shop?.lng),
});

export type ShopValues = ReturnType<typeof toValues>;

export const typedPlace = (lat: string, lng: string) => ({
  lat: typedNumber(lat, FIELD.lat, readCoordinate),
  lng: typedNumber(lng, FIELD.lng, readCoordinate),
});

const toDetails = ({ name, note, imageUri, lat, lng }: ShopValues): ShopDetails => ({
  name: name.trim(),
  note: note.trim() || undefined,
  imageUri: imageUri || undefined,
  ...typedPlace(lat, lng),
});

/** Only what was changed in the form, so that another tab's edits stand. A place changes whole. */
export function changesBetween(opened: ShopValues, typed: ShopValues): Partial<ShopDetails> {
  const changes = differences(toDetails(opened), toDetails(typed)) ?? {};
  const moved = AXES.some((axis) => axis in changes);
  return moved ? { ...changes, ...typedPlace(typed.lat, typed.lng) } : changes;
}
