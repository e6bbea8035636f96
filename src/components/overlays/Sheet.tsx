import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SIZE, SPACE, themed } from "@/theme";
import { Backdrop } from "./Backdrop";
import { FootBar } from "../layout/FootBar";
import { IconButton } from "../controls/IconButton";
import { Label } from "../Label";
import { Row } from "../layout/Row";

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Beside the title. */
  badge?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Between the body and the footer. */
  toast?: ReactNode;
  /** Full height, for a body that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, badge, footer, toast, tall, children }: SheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Backdrop place="flex-end" onPress={onClose}>
      <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
        <Row style={styles.head}>
          <Row wrap justify="space-between" style={styles.heading}>
            <Label type="sheetTitle" role="heading" maxScale={1.3} numberOfLines={3}>
              {title}
            </Label>
            {badge}
          </Row>
          <IconButton
            icon="close"
            label="Close"
            color="secondary"
            testID="sheet-close"
            onPress={onClose}
          />
        </Row>
        {tall ? (
          <View style={styles.tall}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
            tabIndex={0}
          >
            {children}
          </ScrollView>
        )}
        {toast}
        {footer !== undefined && <FootBar>{footer}</FootBar>}
      </View>
    </Backdrop>
  );
}

const useStyles = themed((colors) => ({
  sheet: {
    width: "100%",
    maxWidth: SIZE.column,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  head: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.xs, gap: 0 },
  heading: { flex: 1, rowGap: 0 },
  body: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md, gap: 12 },
}));
