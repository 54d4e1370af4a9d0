import { type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { type ColorName } from "@/theme/colors";
import { COLUMN_WIDTH, SPACE } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { useTextScale } from "@/theme/useTextScale";
import { Text } from "./Text";

const SIZES = ["headline", "serifTitle", "serifLine"] as const;
/** A title longer than this would fill a small screen at its full size. */
const LONG_TITLE = 18;
/** The width of a letter in the serif, as a share of the font size, erring wide. */
const LETTER_WIDTH = 0.58;

type Props = {
  title: string;
  largest?: "headline" | "serifTitle";
  tone?: ColorName;
  /** The padding on each side of the title, beyond the screen's margins. */
  inset?: number;
};

/** A screen's title that holds a user's words. It steps down in size sooner than break one. */
export function SerifTitle({
  title,
  largest = "serifTitle",
  tone,
  inset = 0,
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * (SPACE.side + inset);
  const longestWord = Math.max(...title.split(" ").map((word) => word.length));
  const first = SIZES.indexOf(largest) + (title.length > LONG_TITLE ? 1 : 0);
  const size = SIZES.slice(first).find(
    (name) =>
      longestWord * LETTER_WIDTH * TYPE[name].fontSize * textScale <= room,
  );
  return (
    <Text role="heading" variant={size ?? "serifLine"} tone={tone}>
      {title}
    </Text>
  );
}
