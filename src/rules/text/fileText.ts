import { MEGABYTE } from "../model/limits";
import { Refusal } from "../work";

export const inMegabytes = (bytes: number): string => `${bytes / MEGABYTE} MB`;

export function refuseOversize(size: number, maxBytes: number): void {
  if (size > maxBytes) {
    throw new Refusal(`This file is larger than the limit of ${inMegabytes(maxBytes)}.`);
  }
}

/** `advice` is what the shopper is told when the bytes are not UTF-8. */
export function fileText(bytes: Uint8Array, maxBytes: number, advice: string): string {
  refuseOversize(bytes.length, maxBytes);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(advice);
  }
}
