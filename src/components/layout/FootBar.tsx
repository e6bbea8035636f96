import type { ReactNode } from "react";
import { SPACE, themed } from "@/theme";
import { Pinned } from "../controls/pinned";
import { Row } from "./Row";

/** The main actions of a screen or sheet, pinned within reach of the thumb. */
export function FootBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.bar}>
      <Pinned value>{children}</Pinned>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
