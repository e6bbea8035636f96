import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Row } from "@/components/layout/Row";
import { TabPage } from "../shared/lists/TabPage";
import { goTo } from "../shared/navigation";

export const NoHistory = () => (
  <TabPage>
    <EmptyState
      icon="receipt-outline"
      title="No purchases yet"
      hint="What you buy is listed here, with its price and shop."
      action={{ label: "See what is low", onPress: goTo.home }}
    >
      <Row wrap justify="center">
        <Button
          kind="link"
          label="Add a past shop"
          testID="add-past-shop"
          onPress={goTo.pastShop}
        />
        <Button
          kind="link"
          label="Import history"
          testID="history-import"
          onPress={() => goTo.importFile("history")}
        />
      </Row>
    </EmptyState>
  </TabPage>
);
