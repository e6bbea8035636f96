import { Chip } from "@/components/controls/Chip";
import { Row } from "@/components/layout/Row";
import { useShopper } from "@/store";
import { hasShopped } from "@/store/checkFigures";
import { goTo } from "../../../shared/navigation";

/** The ways to add many lines at once. */
export function WholeLists() {
  return (
    <Row wrap>
      {useShopper(hasShopped) && (
        <Chip label="Same as usual" testID="usual-open" onPress={goTo.sameAsUsual} />
      )}
      <Chip label="Paste a list" testID="paste-open" onPress={() => goTo.pasteList("check")} />
    </Row>
  );
}
