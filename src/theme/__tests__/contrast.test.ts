import { PALETTES } from "../colors";

/** Each ground, and the colours that components set text in on top of it. */
const TEXT_ON = {
  page: ["text", "secondary", "accent", "good", "soon", "danger"],
  card: ["text", "secondary", "accent", "good", "soon", "danger"],
  // Quiet buttons, chips, grey pills, the toast and a pressed history row.
  fill: ["text", "secondary", "accent"],
  // Pills, and callouts and the error toast with their link buttons.
  accentTint: ["accent", "text"],
  goodTint: ["good", "text", "accent"],
  soonTint: ["soon", "text", "accent"],
  dangerTint: ["danger", "text", "accent"],
  accent: ["onSolid"],
  danger: ["onSolid"],
};

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))("%s", (_, colors) => {
  const pairs = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
    inks.map((ink) => [ink, ground])
  );

  test.each(pairs)("%s text on %s reaches 4.5:1", (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  const tiles = Object.keys(colors).filter((name) => name.startsWith("tile"));
  test.each(tiles)("an initial on %s reaches 4.5:1", (tile) => {
    expect(contrast(colors.text, colors[tile])).toBeGreaterThanOrEqual(4.5);
  });

  test("a field's edge reaches 3:1", () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
