import { imageOwners, keepEmbeddedImages, withImages } from "@/rules/backup/images";
import { writeBackup } from "@/rules/backup/write";
import type { Snapshot } from "@/rules/model";
import type { ImageFiles } from "@/services/images/imageFiles";
import { UncertainError } from "@/services/storage/errors";
import type { Engine, EngineServices } from "../engine";
import { inSlices, type OnProgress } from "../slices";

export function transferActions(
  engine: Engine,
  { images, blank, now }: EngineServices & { images: ImageFiles }
) {
  /** Old image files go only once the data that named them is gone. */
  async function replaceAll(snapshot: Snapshot, message: string, onProgress?: OnProgress) {
    const owners = imageOwners(snapshot);
    const files: string[] = [];
    try {
      for (const { uri } of owners) files.push(await images.keep(uri));
      await engine.replaceAll(withImages(snapshot, files), onProgress);
    } catch (error) {
      if (!(error instanceof UncertainError)) await images.remove(files).catch(() => undefined);
      throw error;
    }
    engine.notify({ message });
    await images.removeAllExcept(files).catch(() => undefined);
  }

  return {
    async writeBackup(onProgress?: OnProgress) {
      const snapshot = await engine.snapshot();
      const dataUris: (string | undefined)[] = [];
      const missing: string[] = [];
      for (const { uri, owner } of imageOwners(snapshot)) {
        const dataUri = await images.read(uri);
        dataUris.push(dataUri);
        if (!dataUri) missing.push(`The image for ${owner} was left out: its file is missing.`);
      }
      const kept = await inSlices(keepEmbeddedImages(withImages(snapshot, dataUris)));
      const chunks = await inSlices(writeBackup(kept.snapshot, now().toISOString()), onProgress);
      return { chunks, warnings: [...missing, ...kept.warnings] };
    },

    markBackedUp: () =>
      engine.changeUnannounced((draft) => draft.configure({ lastBackupDate: draft.today })),

    declineBackup: () =>
      engine.changeUnannounced((draft) => draft.configure({ backupRemindedDate: draft.today })),

    markInstallSuggested: () =>
      engine.changeUnannounced((draft) => draft.configure({ installSuggested: true })),

    restore: (snapshot: Snapshot, onProgress?: OnProgress) =>
      replaceAll(snapshot, "Backup restored", onProgress),

    initialise: () => replaceAll(blank(), "All data deleted"),

    rawData: () => engine.repository.dump(),
  };
}
