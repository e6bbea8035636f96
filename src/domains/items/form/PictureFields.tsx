import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { Chip } from "@/components/controls/Chip";
import { ImageEntry } from "../../shared/forms/ImageEntry";
import { EmojiSheet } from "./EmojiSheet";
import type { ItemValues } from "./itemValues";

export function PictureFields({ control }: { control: Control<ItemValues> }) {
  const [name, category, imageUri] = useWatch({ control, name: ["name", "category", "imageUri"] });
  const { value: emoji, onChange } = useController({ control, name: "emoji" }).field;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ImageEntry
        control={control}
        name="imageUri"
        subjectName={name}
        subject={{ emoji: emoji || undefined, category }}
      >
        {imageUri === "" && (
          <Chip label="Emoji" testID="emoji-open" onPress={() => setChoosing(true)} />
        )}
      </ImageEntry>
      {choosing && (
        <EmojiSheet value={emoji} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
