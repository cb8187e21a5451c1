const LIGHT = {
  navy: "#0B2253",
  heroEnd: "#173B8C",
  tabBar: "#0B2253",
  blue: "#173B8C",
  blueFill: "#173B8C",
  tint: "#EEF4FF",
  page: "#F8FAFC",
  card: "#FFFFFF",
  field: "#F1F5F9",
  border: "#E2E8F0",
  outline: "#8592A6",
  text: "#0F172A",
  textSoft: "#475569",
  textFaint: "#5B6B82",
  onDark: "#FFFFFF",
  onDarkSoft: "#C9D6F2",
  glass: "rgba(255, 255, 255, 0.12)",
  scrim: "rgba(11, 34, 83, 0.55)",
  toast: "#0F172A",
  green: "#15803D",
  red: "#B91C1C",
  redFill: "#B91C1C",
};

const DARK = {
  ...LIGHT,
  navy: "#10224D",
  heroEnd: "#1B3777",
  tabBar: "#16213A",
  blue: "#9DBBFF",
  blueFill: "#3260D2",
  tint: "#1B2A4D",
  page: "#090F1E",
  card: "#121B2F",
  field: "#1C2740",
  border: "#2A3752",
  outline: "#6B7A96",
  text: "#E6ECF7",
  textSoft: "#AAB7CD",
  textFaint: "#93A1BA",
  scrim: "rgba(2, 6, 16, 0.72)",
  toast: "#303E5E",
  red: "#FCA5A5",
};

// Each tone's ink and ground in the light theme, then in the dark one.
const TONES = {
  info: [LIGHT.blue, LIGHT.tint, DARK.blue, DARK.tint],
  neutral: [LIGHT.textSoft, LIGHT.field, DARK.textSoft, DARK.field],
  success: ["#166534", "#DCFCE7", "#86EFAC", "#12321F"],
  warning: ["#92400E", "#FEF3C7", "#FCD34D", "#372A0E"],
  danger: [LIGHT.red, "#FEF2F2", DARK.red, "#3B1820"],
  regular: ["#1D4ED8", "#DBEAFE", "#93C5FD", "#172C52"],
  overtime: ["#C2410C", "#FFEDD5", "#FDBA74", "#3D2412"],
  differential: ["#7E22CE", "#F3E8FF", "#D8B4FE", "#2F1F4F"],
  tips: ["#15803D", "#DCFCE7", "#86EFAC", "#12321F"],
  bonus: ["#BE185D", "#FCE7F3", "#F9A8D4", "#3F1830"],
  leave: ["#0E7490", "#CFFAFE", "#67E8F9", "#0F303B"],
};

const tonesFrom = (column) =>
  Object.fromEntries(
    Object.entries(TONES).map(([name, row]) => [
      name,
      { ink: row[column], ground: row[column + 1], bright: row[2] },
    ]),
  );

/**
 * In a palette, `blue` and `red` are inks, and `blueFill`, `redFill`, `green` and `navy` are grounds
 * for `onDark`. A tone's `ink` has 4.5:1 contrast on its `ground` and on a card, and `bright` on navy.
 */
export const THEMES = {
  light: { scheme: "light", palette: LIGHT, tones: tonesFrom(0) },
  dark: { scheme: "dark", palette: DARK, tones: tonesFrom(2) },
};

export const JOB_COLORS = [
  { name: "Blue", value: "#2563EB" },
  { name: "Teal", value: "#0F766E" },
  { name: "Green", value: "#15803D" },
  { name: "Orange", value: "#C2410C" },
  { name: "Pink", value: "#BE185D" },
  { name: "Purple", value: "#7E22CE" },
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 };

export const corner = { sm: 8, md: 12, field: 14, button: 18, card: 20, hero: 24, round: 999 };

export const TOUCH_TARGET = 44;

/** On anything wider than a phone, the app keeps to a column. */
export const APP_WIDTH = 560;

export const ICON_FONT = "ionicons";

const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_600SemiBold",
  bold: "Inter_800ExtraBold",
};

export const typeScale = {
  hero: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
};

export const depth = {
  card: { boxShadow: "0 4px 12px rgba(15, 23, 42, 0.05)" },
  raised: { boxShadow: "0 8px 20px rgba(11, 34, 83, 0.22)" },
};
