import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/controls/Chip";
import { ChoiceSheet } from "@/components/overlays/ChoiceSheet";
import { Row } from "@/components/layout/Row";
import { SearchField } from "@/components/controls/SearchField";
import { SectionHeading } from "@/components/layout/SectionHeading";
import { useShopper } from "@/store";
import { linesByName } from "@/store/selectors";
import { goTo } from "../shared/navigation";
import { NoItems } from "../shared/lists/NoItems";
import { NoMatch } from "../shared/lists/NoMatch";
import { PageList } from "../shared/lists/PageList";
import { TabPage } from "../shared/lists/TabPage";
import { Toolbar } from "../shared/lists/Toolbar";
import { StockRow } from "./StockRow";
import { INACTIVE_HEADING, ORDERS, stockRows, useStockOrder } from "./stockView";

export function StockScreen() {
  const lines = useShopper(linesByName);
  const { order } = useStockOrder();
  const [ordering, setOrdering] = useState(false);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const rows = useMemo(() => stockRows(lines, order, query), [lines, order, query]);

  if (lines.length === 0) return <NoItems />;

  const orderName = ORDERS.find(({ value }) => value === order)?.label ?? "";
  return (
    <TabPage>
      <Toolbar>
        <SearchField label="Search stock" value={typed} onChangeText={setTyped} />
      </Toolbar>
      <PageList
        topKey={order + query}
        data={rows}
        keyExtractor={(row) => (row === INACTIVE_HEADING ? "" : row.item.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          <Row wrap style={styles.tools}>
            <Chip
              accent
              label={orderName}
              aria-label={`Order: ${orderName}`}
              testID="stock-order"
              onPress={() => setOrdering(true)}
            />
            <Chip label="Count all" onPress={goTo.countAll} />
            <Chip label="We were away" onPress={goTo.away} />
          </Row>
        }
        ListEmptyComponent={<NoMatch onClear={() => setTyped("")} />}
        renderItem={({ item: row }) =>
          row === INACTIVE_HEADING ? <SectionHeading>{row}</SectionHeading> : <StockRow {...row} />
        }
      />
      {ordering && (
        <ChoiceSheet
          title="Order by"
          options={ORDERS}
          value={order}
          onChange={(value) => useStockOrder.setState({ order: value })}
          onClose={() => setOrdering(false)}
        />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({ tools: { marginBottom: 12 } });
