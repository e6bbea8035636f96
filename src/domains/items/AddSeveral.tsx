import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { useCardStyles } from "@/components/layout/Card";
import { Row } from "@/components/layout/Row";
import { SPACE } from "@/theme";
import { IMPORT_ITEMS, PASTE_ITEMS, STARTER_LIST } from "../shared/lists/waysToAdd";

export function AddSeveral() {
  const { ground } = useCardStyles();
  return (
    <Row wrap justify="space-between" style={[ground, styles.links]}>
      <Button kind="link" {...STARTER_LIST} label="Starter list" />
      <Button kind="link" {...PASTE_ITEMS} />
      <Button kind="link" {...IMPORT_ITEMS} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { gap: 0, marginTop: -SPACE.xs, marginBottom: SPACE.xs },
});
