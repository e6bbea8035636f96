import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { Dialog } from "@/components/overlays/Dialog";
import { Icon } from "@/components/Icon";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { clockTrouble } from "@/rules/model/calendar";
import { formatDay } from "@/rules/text/days";
import { actions, useShopper } from "@/store";
import { SPACE } from "@/theme";
import { attempt } from "../../shared/attempt";

export function ClockNotice() {
  const { surface } = useCardStyles();
  const [asking, setAsking] = useState(false);
  const ahead = useShopper(
    ({ household: { settings }, clockDay }) =>
      clockTrouble(settings, clockDay) && settings.lastRolloverDate
  );
  if (!ahead) return null;

  const day = formatDay(ahead, "d MMM yyyy");
  function fix() {
    setAsking(false);
    return attempt("The dates could not be changed.", actions.bringDatesBack);
  }
  return (
    <Row testID="clock-notice" style={[surface, styles.notice]}>
      <Icon name="time-outline" color="soon" />
      <Label type="meta" maxScale={1.3} style={styles.text}>
        Your data is dated {day}, ahead of the clock
      </Label>
      <Button kind="link" label="Fix" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Bring future dates back to today?"
          message={`The app last ran on ${day}, so checks will not be added to stock by themselves until then. If today's date on this phone is the wrong one, correct that instead.`}
          confirm={{ label: "Bring back", onPress: fix }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    paddingLeft: 12,
    paddingRight: SPACE.xs,
  },
  text: { flex: 1 },
});
