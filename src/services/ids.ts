import { getRandomValues } from "expo-crypto";

/** 64 random bits as 16 hex characters, shorter than a UUID because every record holds several. */
export function newId(): string {
  const halves = getRandomValues(new Uint32Array(2));
  return halves.reduce((id, half) => id + half.toString(16).padStart(8, "0"), "");
}
