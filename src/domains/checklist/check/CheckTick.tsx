import { memo } from "react";
import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Icon } from "@/components/Icon";
import { isListing } from "@/rules/checks/checks";
import { TICK_WIDTH } from "../board/layout";
import { useRowPart } from "../board/useRowPart";

/** Only a picture. The board takes the tap, and the row has the action and the key. */
export const CheckTick = memo(function CheckTick({ itemId }: { itemId: string }) {
  const { value: ticked, landed } = useRowPart(
    ({ household: { checks } }) => (checks.has(itemId) ? !checks.get(itemId)?.planned : undefined),
    ({ household }) => !isListing(household)
  );
  return (
    <Box
      aria-hidden
      aria-checked={ticked}
      testID={landed ? "check-tick" : undefined}
      style={styles.tick}
    >
      <Icon
        name={ticked ? "checkmark-circle" : "ellipse-outline"}
        color={ticked ? "good" : "secondary"}
        size={30}
      />
    </Box>
  );
});

const styles = StyleSheet.create({
  // It takes over the row's padding and gap.
  tick: {
    width: TICK_WIDTH,
    marginLeft: -11,
    marginRight: -14,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
});
