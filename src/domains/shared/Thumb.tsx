import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { RADIUS, SIZE, themed } from "@/theme";
import { StoredImage } from "./StoredImage";

interface Props {
  name: string;
  imageUri?: string;
  size?: number;
}

/** The image, or a tinted tile with the name's first letter. */
export function Thumb({ name, imageUri, size = SIZE.tile }: Props) {
  const styles = useStyles();
  const [initial = ""] = name.trim();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Label type="title" color="accent" maxScale={1.2}>
        {initial.toUpperCase() || <Icon name="image-outline" color="accent" />}
      </Label>
      {imageUri !== undefined && <StoredImage uri={imageUri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentTint,
  },
}));
