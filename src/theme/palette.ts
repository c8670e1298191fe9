/** A text colour and the fill that it is readable on. */
export type ToneColors = { text: string; container: string };

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export type Palette = {
  background: string;
  surface: string;
  field: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** The outline of an unticked checkbox or an off switch: 3:1 on surface. */
  outline: string;
  /** The part of a timeline that is still to come. */
  rail: string;
  accent: string;
  onAccent: string;
  accentShadow: string;
  tones: Record<Tone, ToneColors>;
  /** The fill of selected chips. */
  inverse: { surface: string; text: string };
  /** Dark in both themes, so that a toast never glares in a dark room. */
  toast: {
    surface: string;
    border: string;
    text: string;
    accentText: string;
    successText: string;
    dangerText: string;
  };
  tabBar: {
    surface: string;
    selection: string;
    text: string;
    selectedText: string;
    shadow: string;
  };
  /** Behind photos and the camera. */
  media: { background: string; text: string };
  chart: readonly [string, string, string, string, string, string];
  scrim: string;
  glow: { color: string; opacity: number };
};

const SHARED_COLORS = {
  accent: "#EA7600",
  onAccent: "#1C1917",
  accentShadow: "rgba(234, 118, 0, 0.35)",
  toast: {
    surface: "#1C1917",
    border: "#57514B",
    text: "#FAFAF9",
    accentText: "#FDBA74",
    successText: "#34D399",
    dangerText: "#FDA4AF",
  },
  media: { background: "#000000", text: "#FFFFFF" },
  chart: ["#EA7600", "#0EA5E9", "#7C3AED", "#16A34A", "#B45309", "#E11D48"],
} as const;

const TAB_BAR_CONTENT = {
  selection: "rgba(255, 255, 255, 0.16)",
  text: "#DDD8D6",
  selectedText: "#FFFFFF",
  shadow: "rgba(28, 25, 23, 0.24)",
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: "#F2F2F7",
  surface: "#FFFFFF",
  field: "#F3F1EC",
  text: "#1C1917",
  secondaryText: "#696158",
  divider: "#E7E5E4",
  rail: "#D6D3D1",
  outline: "#8C857E",
  tones: {
    neutral: { text: "#696158", container: "#F3F1EC" },
    accent: { text: "#B93D0B", container: "#FDEFE0" },
    success: { text: "#047857", container: "#ECFDF5" },
    warning: { text: "#92400E", container: "#FFFBEB" },
    danger: { text: "#BE123C", container: "#FFF1F2" },
  },
  inverse: { surface: "#1C1917", text: "#FAFAF9" },
  tabBar: { ...TAB_BAR_CONTENT, surface: "#524646" },
  scrim: "rgba(28, 25, 23, 0.45)",
  glow: { color: "#F3B07A", opacity: 0.36 },
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: "#141210",
  surface: "#1F1C1A",
  field: "#2A2623",
  text: "#FAFAF9",
  secondaryText: "#A8A29E",
  divider: "#3F3A36",
  rail: "#4A443F",
  outline: "#8C857E",
  tones: {
    neutral: { text: "#A8A29E", container: "#2A2623" },
    accent: { text: "#FDBA74", container: "#4C3014" },
    success: { text: "#34D399", container: "#193027" },
    warning: { text: "#FBBF24", container: "#3D2717" },
    danger: { text: "#FDA4AF", container: "#421C22" },
  },
  inverse: { surface: "#FAFAF9", text: "#1C1917" },
  tabBar: { ...TAB_BAR_CONTENT, surface: "#2A2623" },
  scrim: "rgba(0, 0, 0, 0.65)",
  glow: { color: "#C86800", opacity: 0.24 },
};
