import { StyleSheet } from "react-native";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { Choices } from "@/components/controls/Choices";
import { IconButton } from "@/components/controls/IconButton";
import { Pinned } from "@/components/controls/pinned";
import { useCardStyles } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { SPACE, useTextRoom } from "@/theme";
import { Toolbar } from "../shared/lists/Toolbar";
import { goTo } from "../shared/navigation";
import { useHistoryPart } from "./filter";

const PARTS = [
  { value: "purchases", label: "Purchases" },
  { value: "spending", label: "Spending" },
] as const;

const WIDTH_FOR_WORDS = 370;

export function HistoryBar() {
  const { ground } = useCardStyles();
  const { part } = useHistoryPart();
  const roomy = useTextRoom().width >= WIDTH_FOR_WORDS;
  const add = {
    label: "Add a past shop",
    testID: "add-past-shop",
    onPress: goTo.pastShop,
    style: ground,
  };
  return (
    <Toolbar>
      <Row style={styles.bar}>
        <Box style={styles.parts}>
          <Pinned value>
            <Choices
              hideLabel
              label="Show"
              testID="history-parts"
              options={PARTS}
              value={part}
              onChange={(chosen) => useHistoryPart.setState({ part: chosen })}
            />
          </Pinned>
        </Box>
        {roomy ? (
          <Button kind="link" {...add} />
        ) : (
          <IconButton icon="add-circle-outline" {...add} />
        )}
      </Row>
    </Toolbar>
  );
}

const styles = StyleSheet.create({ bar: { gap: 0, marginRight: -SPACE.sm }, parts: { flex: 1 } });
