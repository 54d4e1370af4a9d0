import { StyleSheet, type TextStyle } from "react-native";

export const SERIF = "LibreCaslonText_400Regular";
export const ICONS = "icons";

const fixedDigits: TextStyle = { fontVariant: ["tabular-nums"] };

export const TYPE = StyleSheet.create({
  headline: {
    fontFamily: SERIF,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.4,
  },
  serifTitle: {
    fontFamily: SERIF,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.2,
  },
  serifLine: { fontFamily: SERIF, fontSize: 23, lineHeight: 30 },
  title: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: "700",
    letterSpacing: -0.9,
  },
  heading: {
    fontSize: 20,
    lineHeight: 25,
    fontWeight: "700",
    letterSpacing: -0.4,
  },
  stat: {
    ...fixedDigits,
    fontSize: 22,
    fontWeight: "700",
    letterSpacing: -0.5,
  },
  figure: {
    ...fixedDigits,
    fontSize: 28,
    fontWeight: "700",
    letterSpacing: -0.6,
  },
  rowTitle: {
    ...fixedDigits,
    fontSize: 17,
    fontWeight: "600",
    letterSpacing: -0.2,
  },
  compact: {
    ...fixedDigits,
    fontSize: 15,
    fontWeight: "600",
    letterSpacing: -0.2,
  },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  fieldLabel: { fontSize: 13, fontWeight: "500" },
  label: {
    fontSize: 12,
    fontWeight: "600",
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  labelNote: { fontSize: 12, fontWeight: "500" },
  input: { fontSize: 18, fontWeight: "500" },
  badge: { fontSize: 12, fontWeight: "800" },
});

export type TypeName = keyof typeof TYPE;
