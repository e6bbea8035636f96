import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { filePicker } from "./filePicker";

export const pickFile = filePicker(({ uri }) => new File(uri));

const BATCH_CHARACTERS = 500_000;

/** Each write reopens the file and blocks, so chunks are joined and the screen gets turns. */
async function writeInBatches(file: File, chunks: readonly string[]): Promise<void> {
  let batch = "";
  for (const chunk of chunks) {
    batch += chunk;
    if (batch.length < BATCH_CHARACTERS) continue;
    file.write(batch, { append: true });
    batch = "";
    await new Promise((resume) => setTimeout(resume));
  }
  file.write(batch, { append: true });
}

/** Resolves when the share sheet closes, whether or not the file went anywhere. */
export async function shareFile(
  name: string,
  mimeType: string,
  chunks: readonly string[]
): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const outbox = new Directory(Paths.cache, "outbox");
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, name);
  file.create();
  await writeInBatches(file, chunks);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function shareText(text: string): Promise<"shared" | "copied"> {
  await Share.share({ message: text });
  return "shared";
}
