import { memo } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import type { Item } from "@/rules/model";
import { emojiOf } from "@/rules/starter/known";
import { nameKey } from "@/rules/text/names";
import { initialOf } from "@/rules/starter/glyphs";
import { RADIUS, SIZE, tileTintOf, useFills } from "@/theme";
import { StoredImage } from "./StoredImage";

/** An item, a shop, or just a name. */
export type Pictured = Pick<Item, "name" | "imageUri" | "emoji" | "category">;

/** The photo, else the emoji, else the initial, on a tile tinted by category. */
export const Thumb = memo(function Thumb(props: Pictured & { large?: boolean }) {
  const { name, imageUri, category = "", large } = props;
  const tint = useFills()[tileTintOf(nameKey(category))];
  const emoji = emojiOf(props);
  return (
    <Box
      aria-hidden
      style={[styles.tile, tint, large && styles.large, imageUri !== undefined && styles.framing]}
    >
      <Label type={emoji ? "emoji" : "title"} maxScale={1.2} numberOfLines={1}>
        {emoji ?? (initialOf(name) || <Icon name="image-outline" color="accent" />)}
      </Label>
      {imageUri !== undefined && <StoredImage uri={imageUri} style={StyleSheet.absoluteFill} />}
    </Box>
  );
});

const styles = StyleSheet.create({
  framing: { position: "relative" },
  large: { width: 56, height: 56 },
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.tile,
  },
});
