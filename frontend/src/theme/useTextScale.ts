import { useWindowDimensions } from "react-native";
import { MAX_FONT_SCALE } from "./metrics";

/** How much the user's text size enlarges text, for boxes that must grow with it. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
