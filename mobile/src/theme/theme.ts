export const palette = {
  purple: {
    50: "#F4ECFB",
    100: "#E5D3F4",
    200: "#C7A5E8",
    400: "#7B3FBF",
    500: "#4A148C",
    700: "#2C0C54",
    action: "#5D2A8E",
  },
  gold: { 50: "#FDF5E1", 200: "#F6D26B", 300: "#F1BC2F", 400: "#E6A817", 700: "#8A620E", label: "#171717" },
  night: {
    ground: "#0F0F10",
    bar: "#121212",
    card: "#1B1B1C",
    control: "#2C2C2E",
    sheet: "#171718",
    text: "#FFFFFF",
    muted: "#A9A9AD",
  },
  day: {
    ground: "#FFFFFF",
    field: "#F5F5F5",
    line: "#E5E5E5",
    text: "#0A0A0A",
    muted: "#475569",
    chosen: "#F3E8FF",
  },
  alarm: { live: "#EF4444", onNight: "#FCA5A5", onDay: "#B91C1C" },
  fine: { onNight: "#86EFAC", onDay: "#166534" },
} as const;

/** Stripes 20 apart at 45° repeat every 28 along each edge. */
export const STRIPES = { tile: 28, path: "M-7 7 7-7M0 28 28 0M21 35l14-14" };

export const COLUMN_WIDTH = 760;

export const FONT_FAMILIES = {
  regular: "OpenSans_400Regular",
  semibold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
} as const;

export type Ink = "plain" | "muted" | "gold" | "action" | "danger" | "good" | "onGold" | "white";

type Tone = {
  ink: Record<Ink, string>;
  card: string;
  fill: string;
  control: string;
  line: string;
  pressed: string;
};

const FIXED_INKS = { onGold: palette.gold.label, white: palette.night.text };

/** Screens are dark; whatever the user types on, and Home's body, is light. Every ink has 4.5:1 on its tone. */
export const TONES = {
  dark: {
    ink: {
      plain: palette.night.text,
      muted: palette.night.muted,
      gold: palette.gold[400],
      action: palette.purple[200],
      danger: palette.alarm.onNight,
      good: palette.fine.onNight,
      ...FIXED_INKS,
    },
    card: "bg-night-card",
    fill: "bg-night-card",
    control: "bg-night-control",
    line: "border-white/10",
    pressed: "active:bg-white/20",
  },
  light: {
    ink: {
      plain: palette.day.text,
      muted: palette.day.muted,
      gold: palette.gold[700],
      action: palette.purple.action,
      danger: palette.alarm.onDay,
      good: palette.fine.onDay,
      ...FIXED_INKS,
    },
    card: "border border-day-line bg-day-ground",
    fill: "bg-day-field",
    control: "bg-day-field",
    line: "border-day-line",
    pressed: "active:bg-day-chosen",
  },
} satisfies Record<string, Tone>;

export type ToneName = keyof typeof TONES;
