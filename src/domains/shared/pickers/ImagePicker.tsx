import { type ReactNode, useEffect, useState } from "react";
import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { pickImage, recoverPickedImage } from "@/services/images/imagePicker";
import { AccessOff } from "../AccessOff";
import { attempt } from "../attempt";
import { type Pictured, Thumb } from "../Thumb";

const THUMB_SIDE = 640;

export interface ImagePickerProps {
  name: string;
  /** What is drawn while there is no image. */
  subject?: Pick<Pictured, "emoji" | "category">;
  uri: string | undefined;
  onChange: (uri: string | undefined) => unknown;
  /** The longest side to shrink to, in pixels. */
  maxSide?: number;
  removeLabel?: string;
  /** Further chips. */
  children?: ReactNode;
}

export function ImagePicker({
  name,
  uri,
  onChange,
  maxSide = THUMB_SIDE,
  removeLabel = "Remove image",
  subject,
  children,
}: ImagePickerProps) {
  const [denied, setDenied] = useState<string>();
  // Android can close the app while the camera is open. The photo is offered when it comes back.
  const [recovered, setRecovered] = useState<string>();
  useEffect(() => {
    recoverPickedImage(maxSide).then(setRecovered, () => undefined);
  }, [maxSide]);

  async function pick(source: "camera" | "gallery") {
    const picked = await attempt("That file could not be read as an image.", () =>
      pickImage(source, maxSide)
    );
    setDenied(picked === "denied" ? source : undefined);
    if (typeof picked === "object") await onChange(picked.dataUri);
  }

  return (
    <>
      <Row wrap testID="field-imageUri">
        <Thumb large {...subject} name={name} imageUri={uri} />
        <Chip label="Camera" onPress={() => pick("camera")} />
        <Chip label="Gallery" onPress={() => pick("gallery")} />
        {children}
        {recovered !== undefined && (
          <Chip label="Use last photo" onPress={() => onChange(recovered)} />
        )}
        {uri !== undefined && <Chip label={removeLabel} onPress={() => onChange(undefined)} />}
      </Row>
      {denied !== undefined && (
        <AccessOff to={`the ${denied}`} onFollowed={() => setDenied(undefined)} />
      )}
    </>
  );
}
