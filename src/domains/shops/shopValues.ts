import { FIELD } from "@/rules/model/fields";
import type { Shop } from "@/rules/model";
import { readCoordinate } from "@/rules/text/numbers";
import { asTyped, typedNumber } from "../shared/forms/formValues";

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
