import Ionicons from "@expo/vector-icons/Ionicons";
import { type ComponentProps, type ReactElement } from "react";
import { type ColorName, useColors } from "../theme/colors";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type Props = { name: IconName; size?: number; tone?: ColorName };

export function Icon({ name, size = 20, tone = "text" }: Props): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
