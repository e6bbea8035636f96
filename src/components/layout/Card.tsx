import { RADIUS, SPACE, themed } from "@/theme";
import { Box } from "../bare/Box";
import type { BoxProps } from "../bare/props";

export function Card({ style, ...rest }: BoxProps) {
  const styles = useCardStyles();
  return <Box style={[styles.surface, styles.padded, style]} {...rest} />;
}

/** For things that look like a card but are pressed or dragged. */
export const useCardStyles = themed((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  /** Under text that is not on a card, so that a background image cannot hide it. */
  ground: { backgroundColor: colors.page, borderRadius: RADIUS.tile },
  padded: { padding: 12, gap: SPACE.sm },
}));
