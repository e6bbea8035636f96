export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { control: 8, tile: 12, sheet: 16, card: 18, round: 999 } as const;

export const SIZE = {
  touch: 44,
  header: 60,
  tile: 40,
  icon: 22,
  /** Content stops growing here on a tablet. */
  column: 640,
} as const;

const FONT = { regular: "Inter_400Regular", strong: "Inter_600SemiBold" } as const;

export const TYPE = {
  tab: { size: 11, line: 14, font: FONT.strong },
  meta: { size: 12, line: 16, font: FONT.regular },
  label: { size: 12, line: 16, font: FONT.strong },
  body: { size: 14, line: 20, font: FONT.regular },
  strong: { size: 14, line: 20, font: FONT.strong },
  input: { size: 16, line: 24, font: FONT.regular },
  title: { size: 16, line: 24, font: FONT.strong },
  /** Two lines of it fit where height is counted. */
  tightTitle: { size: 16, line: 20, font: FONT.strong },
  header: { size: 18, line: 24, font: FONT.strong },
  sheetTitle: { size: 20, line: 28, font: FONT.strong },
  emoji: { size: 22, line: 30, font: FONT.regular },
  figure: { size: 30, line: 38, font: FONT.strong },
} as const;

export type TypeName = keyof typeof TYPE;

export const MOTION = {
  pressScale: 0.97,
  pressOpacity: 0.8,
  spring: { damping: 15, stiffness: 300, mass: 1 },
  quick: 150,
  slow: 300,
} as const;
