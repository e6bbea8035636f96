import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { useCardStyles } from "@/components/Card";
import { FootBar } from "@/components/FootBar";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/Row";
import { describeTally, tallyOf } from "@/rules/money";
import { actions, useCurrency, useShopper } from "@/store";
import { SPACE, tightLines, useStacked } from "@/theme";
import { confirmChecks } from "../shared/confirmChecks";
import { goTo } from "../shared/navigation";
import { NoticeToast } from "../shared/NoticeToast";

/** The toast has a strip of its own, so that it never covers a row or Check confirm. */
export function CheckFooter() {
  const { ground } = useCardStyles();
  const stacked = useStacked();
  const currency = useCurrency();
  const tally = tallyOf(useShopper((state) => state.household.checks).values());
  const teaching =
    useShopper(({ household }) => !household.settings.flickLearned) && tally.count > 0;

  const total = (
    <Label type="title" testID="check-total" maxScale={1.3} style={[styles.grow, tightLines(1.3)]}>
      {" "}
      {describeTally(tally, currency)}
    </Label>
  );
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
        {tally.count > 0 && (
          <Row style={[ground, styles.tools]}>
            {stacked && !teaching ? total : caption}
            {teaching && (
              <IconButton
                icon="close"
                label="Dismiss hint"
                color="secondary"
                onPress={actions.markFlickLearned}
              />
            )}
            <IconButton
              icon="options-outline"
              label="Order, shop and share"
              testID="check-options"
              onPress={goTo.checkOptions}
            />
          </Row>
        )}
        <NoticeToast style={styles.toast} />
      </View>
      <FootBar>
        {!stacked && total}
        <Button
          grow={stacked}
          icon="checkmark-circle"
          label="Check confirm"
          testID="check-confirm"
          disabled={tally.count === 0}
          onPress={confirmChecks}
        />
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: 48, justifyContent: "center" },
  tools: { marginLeft: SPACE.sm, marginRight: SPACE.xs, paddingLeft: SPACE.sm, gap: 0 },
  toast: { position: "absolute", left: SPACE.md, right: SPACE.md, bottom: SPACE.xs },
  grow: { flex: 1 },
});
