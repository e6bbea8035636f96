import * as z from "zod/mini";
import { FIELD } from "../fields";
import { id, imageUri, instant, recordOf } from "./parts";

export const SHOP = recordOf({
  id,
  name: FIELD.name,
  imageUri,
  note: z.optional(FIELD.note),
  lat: z.optional(FIELD.lat),
  lng: z.optional(FIELD.lng),
  createdAt: instant,
});
