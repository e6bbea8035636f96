import { startTransition, useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useSceneChange } from "@/components/layout/stage";
import { SearchField } from "@/components/controls/SearchField";
import { FootBar } from "@/components/layout/FootBar";
import { Row } from "@/components/layout/Row";
import { SectionHeading } from "@/components/layout/SectionHeading";
import type { StockLine } from "@/rules/stock/overview";
import { useShopper } from "@/store";
import { listedLines } from "@/store/selectors";
import { SPACE, useStacked } from "@/theme";
import { NoItems } from "../shared/lists/NoItems";
import { NoMatch } from "../shared/lists/NoMatch";
import { PageList } from "../shared/lists/PageList";
import { TabPage } from "../shared/lists/TabPage";
import { Toolbar } from "../shared/lists/Toolbar";
import { useSearch } from "../shared/lists/useSearch";
import { goTo } from "../shared/navigation";
import { StockActions } from "./list/StockActions";
import { StockHeading } from "./list/StockHeading";
import { StockRow } from "./list/StockRow";
import { INACTIVE_HEADING, type StockOrder, stockRows } from "./list/stockView";
import { useHeldPlaces } from "./list/useHeldPlaces";

export function StockScreen() {
  const stacked = useStacked();
  const lines = useShopper(listedLines);
  const [order, setOrder] = useState<StockOrder>("soonest");
  const { typed, query, setTyped } = useSearch();
  const { asOpened, holdPlace, sortAfresh } = useHeldPlaces();
  useSceneChange(() => startTransition(sortAfresh));
  const rows = useMemo(
    () => stockRows(lines, asOpened, order, query),
    [lines, asOpened, order, query]
  );
  const open = useCallback(
    (line: StockLine) => {
      holdPlace(line);
      goTo.stockSheet(line.item.id);
    },
    [holdPlace]
  );

  function reorder(next: StockOrder) {
    sortAfresh();
    setOrder(next);
  }
  function search(text: string) {
    sortAfresh();
    setTyped(text);
  }

  if (lines.length === 0) return <NoItems />;

  // At large text the two buttons would leave the list no room, so there they scroll with it.
  const wholeCupboard = <StockActions onOpen={sortAfresh} />;
  return (
    <TabPage footer={!stacked && <FootBar>{wholeCupboard}</FootBar>}>
      <Toolbar>
        <SearchField label="Search stock" value={typed} onChangeText={search} />
      </Toolbar>
      <PageList
        topKey={order + query}
        data={rows}
        keyExtractor={(row) => (row === INACTIVE_HEADING ? "" : row.item.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          <>
            {stacked && query === "" && (
              <Row wrap style={styles.actions}>
                {wholeCupboard}
              </Row>
            )}
            <StockHeading order={order} onOrder={reorder} />
          </>
        }
        ListEmptyComponent={<NoMatch onClear={() => search("")} />}
        renderItem={({ item: row }) =>
          row === INACTIVE_HEADING ? (
            <SectionHeading>{row}</SectionHeading>
          ) : (
            <StockRow {...row} onOpen={open} />
          )
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ actions: { marginBottom: SPACE.sm } });
