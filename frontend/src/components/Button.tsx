import { type ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { type ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Kind = "primary" | "secondary" | "quiet" | "danger";

const KINDS: Record<
  Kind,
  { ink: ColorName; ground?: ColorName; outline?: ColorName }
> = {
  primary: { ink: "onSolid", ground: "text" },
  secondary: { ink: "text", outline: "text" },
  quiet: { ink: "text" },
  danger: { ink: "onDanger", ground: "dangerFill" },
};

type Props = {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  busy = false,
  disabled = false,
  style,
}: Props): ReactElement {
  const theme = useTheme();
  const { ink, ground, outline } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        ground && theme.ground[ground],
        outline && [styles.outlined, theme.border[outline]],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.colors[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text variant="rowTitle" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1, textAlign: "center" },
});
