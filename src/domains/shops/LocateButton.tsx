import { Button } from "@/components/controls/Button";
import { LiveLabel } from "@/components/LiveLabel";
import { Row } from "@/components/layout/Row";
import { isTooVague } from "@/rules/shops";
import { describeDistance } from "@/rules/text/wording";
import { useShopper } from "@/store";
import { AccessOff } from "../shared/AccessOff";
import type { PlaceSearch } from "./usePlaceSearch";

function troubleWith(state: PlaceSearch["state"], nearbyMeters: number): string | undefined {
  if (state === "failed")
    return "Your location was not found. Drag the pin, type the place, or leave it blank.";
  return typeof state === "object" && isTooVague(state, nearbyMeters)
    ? `This may be ${describeDistance(state.accuracy ?? 0)} off. Turn on precise location, or drag the pin.`
    : undefined;
}

export function LocateButton({ search: { state, start, stop } }: { search: PlaceSearch }) {
  const nearbyMeters = useShopper(({ household }) => household.settings.nearbyMeters);
  const trouble = troubleWith(state, nearbyMeters);
  return (
    <>
      <Row wrap>
        <Button
          grow
          kind="quiet"
          icon="locate-outline"
          label={state === "running" ? "Finding you…" : "Use current location"}
          onPress={start}
        />
        {state === "running" && <Button kind="link" label="Stop" onPress={stop} />}
      </Row>
      {state === "refused" && <AccessOff to="your location" onFollowed={stop} />}
      {trouble !== undefined && (
        <LiveLabel type="meta" color="soon" role="alert">
          {trouble}
        </LiveLabel>
      )}
    </>
  );
}
