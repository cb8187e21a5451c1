export const palette = {
  navy: "#0B2253",
  blue: "#173B8C",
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
  green: "#15803D",
  red: "#B91C1C",
};

/** Text or icon colour on its own pale ground; each pair has 4.5:1 contrast. */
export const tones = {
  info: { ink: palette.blue, ground: palette.tint },
  neutral: { ink: palette.textSoft, ground: palette.field },
  success: { ink: "#166534", ground: "#DCFCE7" },
  warning: { ink: "#92400E", ground: "#FEF3C7" },
  danger: { ink: palette.red, ground: "#FEF2F2" },
};

/** One colour for each pay group: `ink` on light grounds, `bright` on navy. */
export const groupTones = {
  regular: { ink: "#1D4ED8", ground: "#DBEAFE", bright: "#93C5FD" },
  overtime: { ink: "#C2410C", ground: "#FFEDD5", bright: "#FDBA74" },
  differential: { ink: "#7E22CE", ground: "#F3E8FF", bright: "#D8B4FE" },
  tips: { ink: "#15803D", ground: "#DCFCE7", bright: "#86EFAC" },
  bonus: { ink: "#BE185D", ground: "#FCE7F3", bright: "#F9A8D4" },
  leave: { ink: "#0E7490", ground: "#CFFAFE", bright: "#67E8F9" },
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
