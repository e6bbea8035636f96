import { memo, useCallback } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { Card } from "@/components/layout/Card";
import { FigureStrip } from "@/components/layout/FigureStrip";
import { Row } from "@/components/layout/Row";
import type { Draft } from "@/rules/model/draft";
import { estimateIn } from "@/rules/stock/overview";
import { applySuggestion } from "@/rules/stock/tips/answers";
import { capitalised, describeRate, oneDecimal } from "@/rules/text/wording";
import { actions, usePreview } from "@/store";
import type { Tip } from "@/store/figures";
import { SPACE, useStacked } from "@/theme";
import { Thumb } from "../../shared/Thumb";

const fromTo = (before: string, after: string) =>
  before === after ? after : `${before} → ${after}`;

/** One tip, with the rate and the estimate before and after. */
export const TipCard = memo(function TipCard({ item, suggestion }: Tip) {
  const { id, name, active } = item;
  const { consumptionValue, basis } = suggestion;
  const stacked = useStacked();
  const estimates = usePreview(
    useCallback(
      (draft: Draft) => {
        const shown = () => oneDecimal(estimateIn(draft.household, id, draft.today));
        const before = shown();
        applySuggestion(draft, id, suggestion);
        return fromTo(before, shown());
      },
      [id, suggestion]
    )
  );
  const [rate = "", ...measure] = describeRate({ ...item, consumptionValue }).split(" ");
  const setRate = active ? String(Number(item.consumptionValue.toPrecision(3))) : rate;

  const answers = (
    <Row justify="flex-end" style={styles.answers}>
      <Button
        kind="link"
        label={active ? "Use" : "Track"}
        aria-label={active ? `Use the tip for ${name}` : `Track ${name}`}
        onPress={() => actions.applySuggestion(id, suggestion)}
      />
      <IconButton
        icon="close"
        label={`Dismiss the tip for ${name}`}
        color="secondary"
        onPress={() => actions.dismissSuggestion(id, suggestion)}
      />
    </Row>
  );

  return (
    <Card testID="tip-row" style={styles.card}>
      <Row>
        {!stacked && <Thumb {...item} />}
        <Captioned caption={`From ${basis.size} ${basis.kind}`}>
          <Label type="title">{name}</Label>
        </Captioned>
        {!stacked && answers}
      </Row>
      <FigureStrip
        figures={[
          { label: capitalised(measure.join(" ")), value: fromTo(setRate, rate) },
          { label: "Estimated", value: estimates ?? "" },
        ]}
      />
      {stacked && answers}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  answers: { gap: 0, marginRight: -SPACE.sm },
});
