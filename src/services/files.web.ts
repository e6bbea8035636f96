import { filePicker } from "./filePicker";
import type { Delivery } from "./files";
import { discardTempFile } from "./tempFiles";

export const pickFile = filePicker(({ file }) => file);

let lastDownload: string | undefined;

export async function shareFile(
  name: string,
  mimeType: string,
  chunks: readonly string[]
): Promise<Delivery> {
  // The browser reads the blob after the click returns, so it stays until the next download.
  if (lastDownload) discardTempFile(lastDownload);
  lastDownload = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: lastDownload, download: name }).click();
  return "sent";
}

export async function shareText(text: string): Promise<"shared" | "copied"> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return "copied";
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is no failure, as on a phone.
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}
