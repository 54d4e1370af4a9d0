export const LIGHT = {
  page: "#FAFAFA",
  card: "#FFFFFF",
  panel: "#EFF2F5",
  text: "#000000",
  muted: "#666666",
  /** Decoration only: too pale for text. */
  faint: "rgba(0,0,0,0.4)",
  /** Text on a selected or primary element, whose ground is `text`. */
  onSolid: "#FFFFFF",
  edge: "rgba(0,0,0,0.08)",
  outline: "#D1D1D6",
  separator: "#E5E5EA",
  chipOutline: "rgba(0,0,0,0.18)",
  fill: "rgba(0,0,0,0.05)",
  track: "rgba(0,0,0,0.12)",
  live: "#22B574",
  danger: "#C22F2F",
  dangerFill: "#C93838",
  onDanger: "#FFFFFF",
  premium: "#4560E8",
  onPremium: "#FFFFFF",
  gold: "#FFD700",
  onGold: "#000000",
  backdrop: "rgba(0,0,0,0.5)",
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  ...LIGHT,
  page: "#0A0A0A",
  card: "#141414",
  panel: "#1C1C1E",
  text: "#FFFFFF",
  muted: "#A0A0A0",
  faint: "rgba(255,255,255,0.4)",
  onSolid: "#000000",
  edge: "rgba(255,255,255,0.08)",
  outline: "#3A3A3C",
  separator: "#2C2C2E",
  chipOutline: "rgba(255,255,255,0.22)",
  fill: "rgba(255,255,255,0.08)",
  track: "rgba(255,255,255,0.15)",
  danger: "#FF6B62",
};
