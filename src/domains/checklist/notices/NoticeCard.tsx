import { useState } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { useCardStyles } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { OverlaySheet } from "@/components/overlays/OverlaySheet";
import { SIZE, SPACE, useStacked } from "@/theme";
import type { HomeOffer } from "../../shared/homeOffer";
import { NoticeAnswers } from "./NoticeAnswers";

/** `brief` fits it on one line, and a tap on that line shows the rest. */
export function NoticeCard({ offer, brief }: { offer: HomeOffer; brief: boolean }) {
  const { testID, icon, tone = "accent", title, detail, answers, understated, dismiss } = offer;
  const { surface } = useCardStyles();
  const stacked = useStacked();
  const [reading, setReading] = useState(false);
  const stopReading = () => setReading(false);
  const [onlyAnswer] = answers.length === 1 && !understated && !stacked ? answers : [];

  return (
    <Box testID={testID} style={[surface, styles.card]}>
      <Row style={[styles.head, !dismiss && styles.inset]}>
        {brief ? (
          <Touchable onPress={() => setReading(true)} style={styles.summary}>
            <Icon name={icon} color={tone} />
            <Label type="strong" maxScale={1.15}>
              {title}
            </Label>
            {!onlyAnswer && <Icon name="chevron-forward" size={16} />}
          </Touchable>
        ) : (
          <Box style={[styles.summary, styles.roomy]}>
            <Icon name={icon} color={tone} />
            <Captioned caption={detail}>
              <Label type="strong">{title}</Label>
            </Captioned>
          </Box>
        )}
        {onlyAnswer && <Button kind="link" {...onlyAnswer} />}
        {dismiss && (
          <IconButton
            icon="close"
            label="Dismiss notice"
            color="secondary"
            testID="notice-dismiss"
            onPress={dismiss}
          />
        )}
      </Row>
      {!brief && !onlyAnswer && answers.length > 0 && (
        <Box style={styles.answers}>
          <NoticeAnswers offer={offer} />
        </Box>
      )}
      {reading && (
        <OverlaySheet title={title} onClose={stopReading}>
          <Label color="secondary">{detail}</Label>
          <NoticeAnswers offer={offer} onAnswer={stopReading} />
        </OverlaySheet>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.md, marginTop: SPACE.sm, paddingLeft: 12 },
  head: { gap: 0 },
  inset: { paddingRight: SPACE.sm },
  summary: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  roomy: { paddingVertical: SPACE.sm },
  answers: { marginTop: -SPACE.xs, paddingRight: SPACE.xs },
});
