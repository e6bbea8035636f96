import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { FootBar } from "@/components/layout/FootBar";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { actions, useShopperSoon } from "@/store";
import { SPACE, useStacked } from "@/theme";
import { confirmChecks } from "../../shared/confirmChecks";
import { goTo } from "../../shared/navigation";
import { NoticeToast } from "../../shared/NoticeToast";
import { CheckTotal } from "./CheckTotal";

/** The toast has a strip of its own, so that it never covers a row or a button of the bar. */
export const CheckFooter = memo(function CheckFooter() {
  const { ground } = useCardStyles();
  const stacked = useStacked();
  const anyOpen = useShopperSoon(({ household }) => household.checks.size > 0);
  const teaching = useShopperSoon(({ household }) => !household.settings.flickLearned);

  const caption = (
    <Label
      type="meta"
      color={teaching ? "accent" : "secondary"}
      testID={teaching ? "flick-hint" : undefined}
      maxScale={1.3}
      style={styles.grow}
    >
      {teaching ? "Flick down to add 1, up to take 1 away" : "Added to stock when the date changes"}
    </Label>
  );

  return (
    <>
      <View style={styles.strip}>
        {anyOpen && (
          <Row style={[ground, styles.note]}>
            {stacked && !teaching ? <CheckTotal /> : caption}
            {teaching && (
              <IconButton
                icon="close"
                label="Dismiss hint"
                color="secondary"
                onPress={actions.markFlickLearned}
              />
            )}
          </Row>
        )}
        <NoticeToast style={styles.toast} />
      </View>
      <FootBar>
        <IconButton
          icon="options-outline"
          label="Order, shop and share"
          testID="check-options"
          disabled={!anyOpen}
          onPress={goTo.checkOptions}
          style={styles.options}
        />
        {!stacked && <CheckTotal />}
        <Button
          label="Check confirm"
          testID="check-confirm"
          disabled={!anyOpen}
          onPress={confirmChecks}
          style={stacked && styles.grow}
        />
      </FootBar>
    </>
  );
});

const styles = StyleSheet.create({
  strip: { minHeight: 48, justifyContent: "center" },
  note: { marginLeft: SPACE.sm, marginRight: SPACE.xs, paddingLeft: SPACE.sm, gap: 0 },
  toast: { position: "absolute", left: SPACE.md, right: SPACE.md, bottom: SPACE.xs },
  // Its glyph, not its target, lines up with the rows.
  options: { marginLeft: -11, marginRight: -SPACE.sm },
  grow: { flex: 1 },
});
