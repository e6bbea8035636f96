import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { refuseOversize } from "@/rules/text/fileText";
import { discardTempFile } from "./tempFiles";

type Contents = Pick<Blob, "size" | "arrayBuffer">;

const OPTIONS = {
  // Android's file providers disagree on what a CSV file is.
  type: "*/*",
  // The picker would copy a file of any size before it could be refused.
  copyToCacheDirectory: false,
  base64: false,
};

/** Makes `pickFile` from a platform's way to open what the picker hands back. */
export const filePicker = (open: (asset: DocumentPickerAsset) => Contents | undefined) =>
  async function pickFile(
    maxBytes: number
  ): Promise<{ name: string; bytes: Uint8Array } | undefined> {
    const asset = (await getDocumentAsync(OPTIONS)).assets?.[0];
    const contents = asset && open(asset);
    if (!asset || !contents) return undefined;
    try {
      refuseOversize(contents.size, maxBytes);
      return { name: asset.name, bytes: new Uint8Array(await contents.arrayBuffer()) };
    } finally {
      discardTempFile(asset.uri);
    }
  };
