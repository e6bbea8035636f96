import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { RADIUS, SIZE, themed } from "@/theme";
import { StoredImage } from "./StoredImage";

interface Props {
  name: string;
  imageUri?: string;
  large?: boolean;
}

/** The image, or a tinted tile with the name's first letter. */
export const Thumb = memo(function Thumb({ name, imageUri, large }: Props) {
  const styles = useStyles();
  const [initial = ""] = name.trim();
  return (
    <View aria-hidden style={[styles.tile, large && styles.large]}>
      <Label type="title" color="accent" maxScale={1.2}>
        {initial.toUpperCase() || <Icon name="image-outline" color="accent" />}
      </Label>
      {imageUri !== undefined && <StoredImage uri={imageUri} style={StyleSheet.absoluteFill} />}
    </View>
  );
});

const useStyles = themed((colors) => ({
  large: { width: 56, height: 56 },
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
}));
