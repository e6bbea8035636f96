import { useMemo } from "react";
import { Box } from "@/components/bare/Box";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Label } from "@/components/Label";
import { Row } from "@/components/layout/Row";
import { inWalkingOrder } from "@/rules/checks/checkList";
import { MAX_ORDERED_CATEGORIES } from "@/rules/model/limits";
import { categoriesOf } from "@/rules/stock/overview";
import { announce } from "@/services/assistive";
import { actions, useShopper } from "@/store";
import { SPACE, themed } from "@/theme";
import { PageList } from "../../../shared/lists/PageList";
import { goTo } from "../../../shared/navigation";
import { SheetScreen } from "../../../shared/sheets/SheetScreen";

export function CategoryOrderSheet() {
  const styles = useStyles();
  const items = useShopper((state) => state.household.items);
  const placed = useShopper((state) => state.household.settings.categoryOrder);
  const names = useMemo(() => {
    const categories = categoriesOf(items.values()).map((name) => ({ name }));
    return inWalkingOrder(categories, placed)
      .slice(0, MAX_ORDERED_CATEGORIES)
      .map(({ name }) => name);
  }, [items, placed]);

  function move(name: string, to: number) {
    const order = names.filter((other) => other !== name);
    order.splice(to, 0, name);
    announce(`${name}: ${to + 1} of ${names.length}`);
    void actions.orderCategories(order);
  }

  return (
    <SheetScreen
      tall
      title="Category order"
      footer={<Button grow label="Done" testID="sheet-save" onPress={goTo.backHome} />}
    >
      <PageList
        data={names}
        keyExtractor={(name) => name}
        ListHeaderComponent={
          <Label color="secondary" style={styles.hint}>
            {names.length > 1
              ? "Put them in the order in which you walk the shop."
              : "Give your items categories in Items, and put those in the shop’s order here."}
          </Label>
        }
        renderItem={({ item: name, index }) => (
          <Row testID="category-row" style={styles.row}>
            <Box style={styles.name}>
              <Label type="title">{name}</Label>
            </Box>
            <IconButton
              icon="arrow-up"
              label={`Move ${name} earlier`}
              disabled={index === 0}
              onPress={() => move(name, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${name} later`}
              disabled={index === names.length - 1}
              onPress={() => move(name, index + 1)}
            />
          </Row>
        )}
      />
    </SheetScreen>
  );
}

const useStyles = themed((colors) => ({
  hint: { marginBottom: SPACE.sm },
  row: { minHeight: 52, gap: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  name: { flex: 1 },
}));
