import { type ViewProps } from "react-native";

/** The props of a view whose taps leave the focus where it is. On a phone, every tap does. */
export const keepFocus: ViewProps = {};
