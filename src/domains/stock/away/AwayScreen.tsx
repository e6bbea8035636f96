import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { Toggle } from "@/components/controls/Toggle";
import { Label } from "@/components/Label";
import { daysBetween } from "@/rules/text/days";
import { counted } from "@/rules/text/wording";
import { actions, useShopper } from "@/store";
import { SPACE } from "@/theme";
import { PageList } from "../../shared/lists/PageList";
import { RangeCalendar } from "../../shared/pickers/RangeCalendar";
import { SheetScreen } from "../../shared/sheets/SheetScreen";
import { useLeave } from "../../shared/sheets/useLeave";
import { describeEffect } from "./describeTrip";
import { TripRow } from "./TripRow";
import { TripSummary } from "./TripSummary";
import { useNewTrip } from "./useNewTrip";

const TRIPS_HEADING = "Your trips";

export function AwayScreen() {
  const { leaveOnceSaved } = useLeave();
  const newTrip = useNewTrip();
  const { trip, effects, leftOut, givenBack } = newTrip;
  const trips = useShopper((state) => state.household.trips);
  const rows = useMemo(() => {
    const latestFirst = [...trips.values()].sort((a, b) => daysBetween(a.from, b.from));
    return [...(effects ?? []), ...(trips.size > 0 ? [TRIPS_HEADING] : []), ...latestFirst];
  }, [effects, trips]);

  return (
    <SheetScreen
      tall
      title="Days away"
      unsaved={trip !== undefined}
      footer={
        <Button
          grow
          label={givenBack > 0 ? `Give back to ${counted(givenBack, "item")}` : "Save days away"}
          testID="sheet-save"
          disabled={!trip}
          onPress={() => trip && leaveOnceSaved(actions.addTrip(trip))}
        />
      }
    >
      <PageList
        data={rows}
        extraData={leftOut}
        keyExtractor={(row) =>
          typeof row === "string" ? "" : "item" in row ? row.item.id : `trip ${row.id}`
        }
        ListHeaderComponent={
          <>
            <Label color="secondary">
              Tap the first and the last day with nobody home, past or still to come.
            </Label>
            <RangeCalendar future range={newTrip.range} onChange={newTrip.setRange} />
            <TripSummary newTrip={newTrip} />
          </>
        }
        renderItem={({ item: row }) => {
          if (typeof row === "string")
            return (
              <Label type="label" color="secondary" role="heading" style={styles.heading}>
                {row}
              </Label>
            );
          if (!("item" in row)) return <TripRow trip={row} />;
          const ticked = !leftOut.has(row.item.id);
          return (
            <Toggle
              testID="away-row"
              label={row.item.name}
              hint={describeEffect(row, ticked)}
              value={ticked}
              onChange={() => newTrip.toggle(row.item.id)}
            />
          );
        }}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.md } });
