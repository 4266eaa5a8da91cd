import type { TextStyle } from "react-native";

export const colors = {
  page: "#F4F7FA",
  card: "#FFFFFF",
  recessed: "#E2E8F0",
  scrim: "rgba(15, 23, 42, 0.64)",
  mapOverlay: "rgba(255, 255, 255, 0.9)",
  controlOnDark: "rgba(255, 255, 255, 0.14)",
  navy: "#0F172A",
  navyRaised: "#1E293B",
  navyLight: "#334155",
  text: "#0F172A",
  textBody: "#334155",
  textMuted: "#526076",
  textOnDark: "#FFFFFF",
  textMutedOnDark: "#B6C2D4",
  /** Empty meter cells and sheet handles. */
  inactive: "#CBD5E1",
  /** Unchecked controls, which need a contrast of 3:1. */
  outline: "#7C8AA0",
  blue: "#2563EB",
  blueText: "#1D4ED8",
  green: "#15803D",
  greenDot: "#16A34A",
  greenText: "#166534",
  greenOnDark: "#6EE7A0",
  amber: "#FBBF24",
  amberMeter: "#F59E0B",
  amberText: "#92400E",
  red: "#DC2626",
  redDark: "#991B1B",
  redDeep: "#450A0A",
  yellow: "#FACC15",
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  navy: [colors.navy, colors.navyLight],
  red: [colors.red, colors.redDark],
} as const;

/** Foreground and background pairs for badges, notices and icon tiles. */
export const tones = {
  neutral: { foreground: colors.textBody, background: colors.recessed },
  blue: { foreground: colors.blueText, background: "#DBEAFE" },
  green: { foreground: colors.greenText, background: "#DCFCE7" },
  amber: { foreground: colors.amberText, background: "#FEF3C7" },
  red: { foreground: colors.redDark, background: "#FEE2E2" },
  neutralDark: { foreground: colors.textOnDark, background: colors.navyLight },
  greenDark: { foreground: colors.greenOnDark, background: "#12352B" },
  amberDark: { foreground: "#FCD34D", background: "#3D2F12" },
  redDark: { foreground: "#FCA5A5", background: "#451A20" },
  navySolid: { foreground: colors.textOnDark, background: colors.navy },
  blueSolid: { foreground: colors.textOnDark, background: colors.blue },
  greenSolid: { foreground: colors.textOnDark, background: colors.green },
  amberSolid: { foreground: colors.navy, background: colors.amber },
  redSolid: { foreground: colors.textOnDark, background: colors.red },
  white: { foreground: colors.text, background: colors.card },
  whiteRed: { foreground: colors.redDark, background: colors.card },
} as const;

export type Tone = keyof typeof tones;

export const mapColors = {
  light: {
    land: "#EAEEEB",
    forest: "#CDE1CE",
    water: "#BCD7EC",
    building: "#D8DDE4",
    majorRoad: "#FFFFFF",
    minorRoad: "#FFFFFF",
    route: "#2563EB",
    routeEdge: "#FFFFFF",
    bend: "#F59E0B",
    alternative: "#8194B5",
    travelled: "#94A3B8",
  },
  dark: {
    land: "#151E31",
    forest: "#152833",
    water: "#0E2347",
    building: "#1F2A41",
    majorRoad: "#526281",
    minorRoad: "#2F3C56",
    route: "#4C8DFF",
    routeEdge: "#0B1222",
    bend: "#FBBF24",
    alternative: "#64748B",
    travelled: "#64748B",
  },
} as const;

export const fonts = {
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
  black: "Inter_900Black",
} as const;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  trackingPercent = 0,
): TextStyle & { fontSize: number } {
  return { fontFamily, fontSize, lineHeight, letterSpacing: (fontSize * trackingPercent) / 100 };
}

export const typography = {
  countdown: createTextStyle(fonts.black, 120, 120, -2),
  emergencyAction: createTextStyle(fonts.black, 56, 64, -2),
  turnDistance: createTextStyle(fonts.black, 60, 60, -2.5),
  advisorySpeed: createTextStyle(fonts.black, 50, 50, -2.5),
  ridingDistance: createTextStyle(fonts.black, 44, 46, -2.5),
  display: createTextStyle(fonts.black, 40, 42, -2),
  screenTitle: createTextStyle(fonts.black, 32, 36, -2),
  sheetTitle: createTextStyle(fonts.black, 26, 30, -2),
  value: createTextStyle(fonts.black, 24, 28, -2),
  ridingStreet: createTextStyle(fonts.extraBold, 24, 30, -1),
  ridingDetail: createTextStyle(fonts.bold, 20, 26, -1),
  ridingStatus: createTextStyle(fonts.bold, 17, 24, -1),
  cardTitle: createTextStyle(fonts.extraBold, 17, 22, -1),
  input: createTextStyle(fonts.semibold, 17, 22),
  bodyStrong: createTextStyle(fonts.bold, 15, 20),
  body: createTextStyle(fonts.medium, 15, 20),
  captionStrong: createTextStyle(fonts.bold, 13, 18),
  caption: createTextStyle(fonts.medium, 13, 18),
  tab: createTextStyle(fonts.bold, 11, 14),
  button: { ...createTextStyle(fonts.extraBold, 14, 18, 12), textTransform: "uppercase" },
  ridingButton: { ...createTextStyle(fonts.extraBold, 17, 22, 6), textTransform: "uppercase" },
  kicker: { ...createTextStyle(fonts.extraBold, 11, 14, 12), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The limit of system text scaling on the riding and countdown screens. */
export const MAX_RIDING_FONT_SCALE = 1.2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { badge: 4, control: 8, card: 12, sheet: 20 } as const;

export const sizes = {
  badge: 24,
  icon: 22,
  touchTarget: 44,
  row: 48,
  control: 56,
  ridingTarget: 64,
  ridingBanner: 128,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  overlay: "0 8px 24px rgba(15, 23, 42, 0.14)",
  sheet: "0 -8px 32px rgba(15, 23, 42, 0.14)",
  ridingBanner: "0 8px 24px rgba(15, 23, 42, 0.28)",
  marker: "0 2px 8px rgba(15, 23, 42, 0.35)",
} as const;
