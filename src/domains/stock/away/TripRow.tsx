import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Captioned } from "@/components/layout/Captioned";
import { Row } from "@/components/layout/Row";
import type { Trip } from "@/rules/model";
import { counted, describeRange, dotted } from "@/rules/text/wording";
import { actions, useToday } from "@/store";
import { describeTrip } from "./describeTrip";

export function TripRow({ trip }: { trip: Trip }) {
  const today = useToday();
  const caption = dotted(
    trip.to >= today && (trip.from > today ? "Still to come" : "Away now"),
    trip.stillUsed && `${counted(trip.stillUsed.length, "item")} used all the same`
  );
  return (
    <Row testID="trip-row">
      <Captioned caption={caption || undefined}>
        <Label type="strong">{describeTrip(trip, today)}</Label>
      </Captioned>
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={`Remove ${describeRange(trip, today)}`}
        testID="trip-remove"
        onPress={() => actions.removeTrip(trip.id)}
      />
    </Row>
  );
}
