import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { FieldError } from "./FieldError";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

type Props = InputProps & { label: string; error?: string | null };

export function TextField({
  label,
  error,
  style,
  ...props
}: Props): ReactElement {
  const { ground, border } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="fieldLabel" tone="muted">
        {label}
      </Text>
      <Input
        aria-label={label}
        {...props}
        style={[
          styles.input,
          ground.card,
          error ? border.danger : border.outline,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: { padding: SPACE.lg, borderRadius: RADIUS.field, borderWidth: 1.5 },
});
