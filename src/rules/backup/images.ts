import { inMegabytes } from "../text/fileText";
import { MAX_EMBEDDED_IMAGE_BYTES } from "../model/limits";
import type { Snapshot } from "../model";
import type { Work } from "../work";

interface ImageUse {
  uri: string;
  /** The item's or shop's name, or "the background". */
  owner: string;
}

function mapImages(snapshot: Snapshot, replace: (use: ImageUse) => string | undefined): Snapshot {
  const pictured = <T extends { name: string; imageUri?: string }>(record: T): T =>
    record.imageUri === undefined
      ? record
      : { ...record, imageUri: replace({ uri: record.imageUri, owner: record.name }) };
  const { settings } = snapshot;
  const uri = settings.backgroundUri;
  return {
    ...snapshot,
    items: snapshot.items.map(pictured),
    shops: snapshot.shops.map(pictured),
    settings:
      uri === undefined
        ? settings
        : { ...settings, backgroundUri: replace({ uri, owner: "the background" }) },
  };
}

/** One entry for each use of an image. */
export function imageOwners(snapshot: Snapshot): ImageUse[] {
  const uses: ImageUse[] = [];
  mapImages(snapshot, (use) => void uses.push(use));
  return uses;
}

/** `replacements` is in the order of `imageOwners`. `undefined` removes the image. */
export function withImages(
  snapshot: Snapshot,
  replacements: readonly (string | undefined)[]
): Snapshot {
  let next = 0;
  return mapImages(snapshot, () => replacements[next++]);
}

function reasonToDrop(uri: string): string | undefined {
  const prefix = /^data:image\/(?:jpeg|png|webp|gif|heic);base64,/.exec(uri.slice(0, 30))?.[0];
  if (!prefix) return "it is not a picture stored in the backup";
  const padding = uri.endsWith("==") ? 2 : Number(uri.endsWith("="));
  const digits = uri.slice(prefix.length, uri.length - padding);
  if (Math.floor((digits.length * 3) / 4) > MAX_EMBEDDED_IMAGE_BYTES) {
    return `it is larger than ${inMegabytes(MAX_EMBEDDED_IMAGE_BYTES)}`;
  }
  const damaged = !digits || (digits.length + padding) % 4 !== 0 || /[^A-Za-z0-9+/]/.test(digits);
  return damaged ? "it is damaged" : undefined;
}

/** A backup may come from anyone, so a URI that points outside it is never kept. */
export function* keepEmbeddedImages(
  snapshot: Snapshot
): Work<{ snapshot: Snapshot; warnings: string[] }> {
  const uses = imageOwners(snapshot);
  const kept: (string | undefined)[] = [];
  const warnings: string[] = [];
  for (const { uri, owner } of uses) {
    yield kept.length / uses.length;
    const reason = reasonToDrop(uri);
    if (reason) warnings.push(`The image for ${owner} was left out: ${reason}.`);
    kept.push(reason ? undefined : uri);
  }
  return { snapshot: withImages(snapshot, kept), warnings };
}
