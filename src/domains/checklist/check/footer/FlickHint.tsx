import { memo } from "react";
import { actions, useShopperSoon } from "@/store";
import { SectionNote } from "../../board/SectionNote";

const DISMISS = {
  label: "Got it",
  testID: "flick-hint-dismiss",
  onPress: actions.markFlickLearned,
};

/** Shown under a check until one of its rows has been flicked. */
export const FlickHint = memo(function FlickHint() {
  const teaching = useShopperSoon(
    ({ household }) => household.checks.size > 0 && !household.settings.flickLearned
  );
  return (
    teaching && (
      <SectionNote
        text="Flick down to add 1, up to take 1 away"
        testID="flick-hint"
        action={DISMISS}
      />
    )
  );
});
