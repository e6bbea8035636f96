import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/layout/EmptyState";
import { Row } from "@/components/layout/Row";
import { TabPage } from "./TabPage";
import {
  ADD_FIRST_ITEM,
  HOW_ITEMS_WORK,
  IMPORT_ITEMS,
  PASTE_ITEMS,
  STARTER_LIST,
} from "./waysToAdd";

export const NoItems = () => (
  <TabPage>
    <EmptyState
      icon="cube-outline"
      title="No items yet"
      hint={HOW_ITEMS_WORK}
      action={STARTER_LIST}
    >
      <Row wrap justify="center" style={styles.links}>
        <Button kind="link" {...ADD_FIRST_ITEM} />
        <Button kind="link" {...PASTE_ITEMS} />
        <Button kind="link" {...IMPORT_ITEMS} />
      </Row>
    </EmptyState>
  </TabPage>
);

const styles = StyleSheet.create({ links: { gap: 0, marginHorizontal: -12 } });
