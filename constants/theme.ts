export type ThemeName = "light" | "dark";

const lightColors = {
  background: "#F6F3EE",
  card: "#FFFFFF",
  /** The selected segment of a control on `fill`. */
  raised: "#FFFFFF",
  text: "#211C19",
  textSecondary: "#6B635C",
  separator: "#E3DDD4",
  fill: "#EBE6DE",
  accent: "#BF331C",
  onAccent: "#FFFFFF",
  accentTint: "#FBE9E4",
  rating: "#B97F0A",
  ratingEmpty: "#968D83",
  error: "#A8200D",
  /** Wish list pins and badges. */
  saved: "#2B5590",
  onSaved: "#FFFFFF",
  cluster: "#5C5650",
  onCluster: "#FFFFFF",
  userLocation: "#1A73E8",
  /** Goshuin book pages. */
  paper: "#FAF4E6",
  shadow: "#211C1929",
};

export type ThemeColors = typeof lightColors;

export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: "#12100F",
  card: "#211E1C",
  raised: "#4A4440",
  text: "#F4EFE9",
  textSecondary: "#ABA199",
  separator: "#3A3532",
  fill: "#2E2A27",
  accent: "#FF7A5C",
  onAccent: "#1E0B06",
  accentTint: "#3B201A",
  rating: "#E8B44A",
  ratingEmpty: "#776E67",
  error: "#FFA89A",
  saved: "#93B8F0",
  onSaved: "#0B1626",
  cluster: "#57504A",
  onCluster: "#F4EFE9",
  userLocation: "#6AA9FF",
  paper: "#2B2622",
  shadow: "#00000080",
};

export const COLORS: Record<ThemeName, ThemeColors> = { light: lightColors, dark: darkColors };

/** For views drawn over photos, which look the same in both themes. */
export const PHOTO_COLORS = { backdrop: "#000000", scrim: "#00000099", foreground: "#FFFFFF" };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = { thumbnail: 12, card: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MINCHO_FONT_FAMILY = "ZenOldMincho";

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  row: { fontSize: 17, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  figure: { fontSize: 48, lineHeight: 56 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
