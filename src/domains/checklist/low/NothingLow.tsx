import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Row } from "@/components/layout/Row";
import { nextToRunLow } from "@/rules/stock/overview";
import { counted, whenPhrase } from "@/rules/text/wording";
import { useShopper, useTermDays, useToday } from "@/store";
import { allLowLines, linesSoonestOut } from "@/store/selectors";
import { SPACE } from "@/theme";
import {
  ADD_FIRST_ITEM,
  HOW_ITEMS_WORK,
  IMPORT_ITEMS,
  STARTER_LIST,
} from "../../shared/lists/waysToAdd";
import { goTo } from "../../shared/navigation";

/** `rows` is the height that it has, in rows of the list. */
export function NothingLow({ rows }: { rows: number }) {
  const today = useToday();
  const lines = useShopper(linesSoonestOut);
  const onCheck = useShopper(allLowLines).length;
  const next = nextToRunLow(lines, useTermDays(), today);
  const noItems = lines.length === 0;

  let hint = next && `Next: ${next.item.name} runs low ${whenPhrase(next.day, today)}`;
  if (onCheck > 0) hint = `apart from the ${counted(onCheck, "item")} on the check`;
  if (noItems && rows > 2) hint = HOW_ITEMS_WORK;
  return (
    <EmptyState
      icon={rows > (noItems ? 3 : 2) ? "checkmark-circle-outline" : undefined}
      title="Nothing is running low"
      hint={hint}
      action={noItems ? STARTER_LIST : undefined}
    >
      {noItems && (
        <Row wrap justify="center" style={styles.links}>
          <Button kind="link" {...ADD_FIRST_ITEM} />
          <Button kind="link" {...IMPORT_ITEMS} />
          <Button kind="link" label="Restore" testID="restore-open" onPress={goTo.restore} />
        </Row>
      )}
    </EmptyState>
  );
}

// The margin lets the three share one line on the narrowest phone.
const styles = StyleSheet.create({ links: { gap: 0, marginHorizontal: -SPACE.lg } });
