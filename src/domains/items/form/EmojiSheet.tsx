import { useState } from "react";
import { Button } from "@/components/controls/Button";
import { Field } from "@/components/controls/Field";
import { Touchable } from "@/components/controls/Touchable";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import { FIELD, problemWith } from "@/rules/model/fields";
import { leadingEmoji } from "@/rules/starter/glyphs";
import { THINGS } from "@/rules/starter/known";
import { RADIUS, themed } from "@/theme";

const EMOJI = [...new Set(THINGS.map((thing) => thing.emoji))];

interface Props {
  /** Blank leaves it to the item's name. */
  value: string;
  onChange: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiSheet({ value, onChange, onClose }: Props) {
  const styles = useStyles();
  const [typed, setTyped] = useState("");

  function choose(emoji: string) {
    onChange(emoji);
    onClose();
  }

  function type(text: string) {
    const emoji = leadingEmoji(text);
    if (emoji && !problemWith(FIELD.emoji, emoji)) choose(emoji);
    else setTyped(text);
  }

  return (
    <OverlaySheet title="Choose an emoji" onClose={onClose}>
      <Field
        label="Type any emoji, or tap one"
        testID="field-emoji"
        value={typed}
        error={typed === "" ? undefined : "That is not an emoji"}
        onChangeText={type}
      />
      {value !== "" && <Button kind="quiet" label="Go by the name" onPress={() => choose("")} />}
      <Row wrap justify="center" role="radiogroup" aria-label="Emoji" style={styles.grid}>
        {EMOJI.map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-checked={emoji === value}
            style={[styles.cell, emoji === value && styles.chosen]}
            onPress={() => choose(emoji)}
          >
            <Label type="figure" maxScale={1.2}>
              {emoji}
            </Label>
          </Touchable>
        ))}
      </Row>
    </OverlaySheet>
  );
}

const useStyles = themed((colors) => ({
  grid: { gap: 0 },
  cell: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
  chosen: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
