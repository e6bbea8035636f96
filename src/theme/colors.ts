const light = {
  page: "#F9FAFB",
  card: "#FFFFFF",
  fill: "#F3F4F6",
  line: "#E5E7EB",
  /** The edge of a field or switch, which must be seen to be found. */
  outline: "#858D9A",
  text: "#111827",
  secondary: "#4B5563",
  accent: "#2563EB",
  accentTint: "#EFF6FF",
  /** Chart bars that are not the chosen one. */
  accentSoft: "#93B4F5",
  /** Text on a solid accent or danger ground. */
  onSolid: "#FFFFFF",
  good: "#047857",
  goodTint: "#ECFDF5",
  soon: "#B45309",
  soonTint: "#FFFBEB",
  danger: "#B91C1C",
  dangerTint: "#FEF2F2",
  /** Behind an item's emoji or initial, by its category. */
  tileBlue: "#E3EEFE",
  tileYellow: "#FEF5D3",
  tileGreen: "#DFF8E8",
  tileRose: "#FFE7E8",
  tileCyan: "#DAF6FA",
  tileOrange: "#FFEBD9",
  tileViolet: "#EEEAFE",
  tilePink: "#FBE8F7",
  scrim: "rgba(17, 24, 39, 0.55)",
  shadow: "rgba(17, 24, 39, 0.07)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: "#0D1117",
  card: "#161B22",
  fill: "#21262D",
  line: "#30363D",
  outline: "#6E7681",
  text: "#F0F6FC",
  secondary: "#8B949E",
  accent: "#58A6FF",
  accentTint: "#0C141C",
  accentSoft: "#2F5A8C",
  onSolid: "#0D1117",
  good: "#3FB950",
  goodTint: "#0E1C12",
  soon: "#D29922",
  soonTint: "#19150E",
  danger: "#F85149",
  dangerTint: "#1E1212",
  tileBlue: "#1A2C47",
  tileYellow: "#352E16",
  tileGreen: "#173323",
  tileRose: "#3C2024",
  tileCyan: "#14323A",
  tileOrange: "#3B2818",
  tileViolet: "#2A2548",
  tilePink: "#382138",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.3)",
};

export const PALETTES = { light, dark };

/** A colour that has a tint to stand on. */
export type Tone = "accent" | "good" | "soon" | "danger";

export const tintOf = (tone: Tone): ColorName => `${tone}Tint`;
