import { type ViewProps } from "react-native";

/**
 * The props of a view whose button answers as the finger lifts, and leaves the
 * focus where it is. On a phone, every button does.
 */
export const directTap: ViewProps = {};
