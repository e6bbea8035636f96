import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { filePicker } from "./filePicker";
import { nextTask } from "./platform/nextTask";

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
    await nextTask();
  }
  file.write(batch, { append: true });
}

/** Whether a file has left the app. Android's share sheet does not say. */
export type Delivery = "sent" | "dismissed" | "unknown";

async function openShareSheet({ uri, name }: File, mimeType: string): Promise<Delivery> {
  if (Platform.OS === "ios") {
    // expo-sharing resolves alike for a dismissal. React Native's sheet takes a file only on iOS.
    const { action } = await Share.share({ url: uri });
    return action === Share.dismissedAction ? "dismissed" : "sent";
  }
  await shareAsync(uri, { mimeType, dialogTitle: name });
  return "unknown";
}

export async function shareFile(
  name: string,
  mimeType: string,
  chunks: readonly string[]
): Promise<Delivery> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  const outbox = new Directory(Paths.cache, "outbox");
  if (outbox.exists) outbox.delete();
  outbox.create();
  const file = new File(outbox, name);
  file.create();
  await writeInBatches(file, chunks);
  return openShareSheet(file, mimeType);
}

export async function shareText(text: string): Promise<"shared" | "copied"> {
  await Share.share({ message: text });
  return "shared";
}
