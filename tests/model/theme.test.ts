import { COLORS, type ColorName } from "@/constants/theme";

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio as WCAG 2 defines it. */
function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function pairColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((name) => [foreground, name]));
}

const TEXT_PAIRS = [
  ...pairColors(
    ["text", "textSecondary", "accent", "error", "saved"],
    ["background", "card", "fill", "accentTint", "paper"],
  ),
  ["text", "raised"],
  ["onAccent", "accent"],
  ["onSaved", "saved"],
  ["onCluster", "cluster"],
];

describe.each(Object.entries(COLORS))("the %s theme", (_name, colors) => {
  test.each(TEXT_PAIRS)("%s text on %s meets AA", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(pairColors(["rating", "ratingEmpty"], ["card"]))(
    "a %s star on %s meets AA for graphics",
    (foreground, background) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
