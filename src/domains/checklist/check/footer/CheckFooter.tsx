import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { FootBar } from "@/components/layout/FootBar";
import { SPACE } from "@/theme";
import { goTo } from "../../../shared/navigation";
import { AddButton } from "../add/AddButton";
import { CheckTotal } from "./CheckTotal";
import { ConfirmButton } from "./ConfirmButton";
import { TickedShare } from "./TickedShare";

interface Props {
  /** The lines on show. */
  ids: readonly string[];
  /** The add button is then in the section's bar. */
  narrow: boolean;
}

export const CheckFooter = memo(function CheckFooter({ ids, narrow }: Props) {
  return (
    <View>
      <FootBar>
        <IconButton
          icon="options-outline"
          label="List options"
          testID="check-options"
          onPress={goTo.checkOptions}
          style={styles.options}
        />
        <CheckTotal ids={ids} />
        {!narrow && <AddButton style={styles.add} />}
        <ConfirmButton disabled={ids.length === 0} />
      </FootBar>
      <TickedShare ids={ids} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Their glyphs, not their targets, line up with what is around them.
  options: { marginLeft: -11, marginRight: -SPACE.sm },
  add: { marginLeft: -SPACE.sm, marginRight: -SPACE.xs },
});
