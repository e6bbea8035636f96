import { Image, type ImageStyle } from "expo-image";
import { useEffect, useState } from "react";
import { type StyleProp, StyleSheet } from "react-native";
import { imageFiles } from "@/services/images/imageFiles";

const JPEG = /^(data:image\/|images\/\w+\.)jpeg/;

interface Props {
  /** A stored image's relative URI, or the data URI of one that is not saved yet. */
  uri: string;
  style: StyleProp<ImageStyle>;
}

export function StoredImage({ uri, style }: Props) {
  const inline = uri.startsWith("data:");
  const [found, setFound] = useState<{ uri: string; address?: string }>();
  useEffect(() => {
    let wanted = !inline;
    const show = (address?: string) => wanted && setFound({ uri, address });
    if (wanted) imageFiles.address(uri).then(show, () => show());
    return () => {
      wanted = false;
    };
  }, [uri, inline]);

  const address = inline ? uri : found?.uri === uri && found.address;
  if (!address) return null;
  // The file is already on the device, so a disk cache would only keep deleted images alive.
  return (
    <Image
      source={{ uri: address }}
      style={[style, !JPEG.test(uri) && styles.paper]}
      contentFit="cover"
      cachePolicy="memory"
      alt=""
      accessibilityLabel=""
    />
  );
}

// A transparent picture is drawn for a light ground, and must hide the initial behind it.
const styles = StyleSheet.create({ paper: { backgroundColor: "white" } });
