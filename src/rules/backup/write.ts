import { inMegabytes } from "../text/fileText";
import { MAX_BACKUP_BYTES } from "../model/limits";
import type { Snapshot } from "../model";
import { confirmedCheckOf } from "../checks/confirmedChecks";
import { stretch, visitEach } from "../progress";
import { Refusal, type Work } from "../work";

export const BACKUP_VERSION = 1;

const CHUNK_LENGTH = 50_000;

/** The file's text in chunks, one record a line. Images must already be `data:` URIs. */
export function* writeBackup(snapshot: Snapshot, exportedAt: string): Work<string[]> {
  const { settings, lastSequence, confirmedChecks, receipt, ...documents } = snapshot;
  const checks = confirmedChecks.slice();
  const spellOut = visitEach(documents.purchases, (purchase) => {
    const check = confirmedCheckOf(purchase);
    if (check) checks.push(check);
  });
  yield* stretch(0, 0, spellOut);
  const lists = Object.entries({
    ...documents,
    checks: checks.concat(documents.checks),
    receiptLines: receipt,
  });
  const total = lists.reduce((sum, [, records]) => sum + records.length, 0);

  const encoder = new TextEncoder();
  const chunks: string[] = [];
  let bytes = 0;
  let pending = `{"version":${BACKUP_VERSION},"exportedAt":${JSON.stringify(exportedAt)}`;

  function endChunk(): void {
    bytes += encoder.encode(pending).length;
    // A backup that Restore would refuse is worse than none.
    if (bytes > MAX_BACKUP_BYTES) {
      const limit = inMegabytes(MAX_BACKUP_BYTES);
      throw new Refusal(`The backup would pass the limit of ${limit}. Remove some images first.`);
    }
    chunks.push(pending);
    pending = "";
  }

  let written = 0;
  for (const [name, records] of lists) {
    pending += `,\n"${name}":[`;
    let separator = "\n";
    for (const record of records) {
      pending += separator + JSON.stringify(record);
      separator = ",\n";
      written += 1;
      if (pending.length < CHUNK_LENGTH) continue;
      endChunk();
      yield written / total;
    }
    pending += "]";
  }
  pending += `,\n"lastSequence":${lastSequence},\n"settings":${JSON.stringify(settings)}}\n`;
  endChunk();
  return chunks;
}
