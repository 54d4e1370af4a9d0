import { type Range, readWholeNumber } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { Input } from "@/components/Input";
import { Text } from "@/components/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { useTextScale } from "@/theme/useTextScale";
import { ANY_AMOUNT } from "./readDraft";

/** Fits the longest word; with less room the controls go under the label. */
const LABEL_WIDTH = 72;

type Props = {
  label: string;
  /** Tells this field from the same one of another exercise. */
  subject: string;
  range: Range;
  value: string;
  error?: string;
  onChange: (value: string) => void;
};

export function Stepper({
  label,
  subject,
  range,
  value,
  error,
  onChange,
}: Props): ReactElement {
  const { colors, ground } = useTheme();
  const textScale = useTextScale();
  const name = `${label.toLowerCase()} for ${subject}`;

  function stepBy(change: number): void {
    const typed = readWholeNumber(value, label, ANY_AMOUNT);
    const stepped = (typed.ok ? typed.value : 0) + change;
    onChange(String(Math.min(range.max, Math.max(range.min, stepped))));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text
          tone="muted"
          style={[styles.label, { flexBasis: LABEL_WIDTH * textScale }]}
        >
          {label}
        </Text>
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            label={`Fewer ${name}`}
            onPress={() => stepBy(-1)}
          />
          <Input
            aria-label={`${label} for ${subject}`}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={3}
            value={value}
            onChangeText={onChange}
            style={[
              TYPE.stat,
              styles.input,
              ground.fill,
              { borderColor: error ? colors.danger : "transparent" },
            ]}
          />
          <IconButton
            icon="add"
            label={`More ${name}`}
            onPress={() => stepBy(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.xs,
  },
  label: { flexGrow: 1 },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  input: {
    width: 60,
    padding: 0,
    textAlign: "center",
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
});
