import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { LiveLabel } from "@/components/LiveLabel";
import type { Day, DayRange } from "@/rules/model";
import { useToday } from "@/store";
import { SIZE, SPACE } from "@/theme";
import { describeTrip } from "./describeTrip";
import type { NewTrip } from "./useNewTrip";

function whatItDoes({ from, to }: DayRange, listed: number, today: Day): string {
  return [
    from > today ? "Nothing changes yet." : listed === 0 && "No estimate changes.",
    listed > 0 && `Untick what ${to > today ? "is" : "was"} used all the same.`,
    "Items that go off get no days back.",
  ]
    .filter(Boolean)
    .join(" ");
}

export function TripSummary({ newTrip: { trip, effects, toggleAll } }: { newTrip: NewTrip }) {
  const today = useToday();
  if (!trip) return null;
  return (
    <>
      <Row wrap justify="space-between" style={styles.line}>
        <LiveLabel type="strong">{describeTrip(trip, today)}</LiveLabel>
        {effects && effects.length > 1 && (
          <Button
            kind="link"
            label={trip.stillUsed ? "Tick all" : "Untick all"}
            onPress={toggleAll}
          />
        )}
      </Row>
      <Label type="meta" color="secondary" testID="away-effect" style={styles.note}>
        {effects ? whatItDoes(trip, effects.length, today) : "Working it out…"}
      </Label>
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZE.touch, rowGap: 0 },
  note: { marginBottom: SPACE.sm },
});
