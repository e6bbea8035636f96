import type { ViewStyle } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { goTo } from "../../../shared/navigation";

export const AddButton = ({ style }: { style?: ViewStyle }) => (
  <IconButton
    icon="add-circle-outline"
    label="Add an item to the check"
    testID="add-to-check"
    onPress={goTo.addToCheck}
    style={style}
  />
);
