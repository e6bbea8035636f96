import { getRandomValues } from "expo-crypto";

/** 64 random bits as 16 hex characters, shorter than a UUID because every record holds several. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(8));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
