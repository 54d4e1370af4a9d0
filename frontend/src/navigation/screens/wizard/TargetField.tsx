import { type Range, readWholeNumber } from "@workout-battle/core/rules";
import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { Input, type InputProps } from "@/components/Input";
import { Text } from "@/components/Text";
import { RADIUS, SPACE, TARGET } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeProvider";
import { TYPE } from "@/theme/type";
import { useTextScale } from "@/theme/useTextScale";
import { ANY_AMOUNT } from "./readDraft";

/** Fits the longest word; with less room the controls go under the label. */
const LABEL_WIDTH = 72;
const COUNT_WIDTH = 60;

type FieldProps = {
  label: string;
  /** Tells this field from the same one of another exercise. */
  subject: string;
  /** Null where several exercises differ. */
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
};

type RowProps = FieldProps & {
  note?: string | null;
  input: InputProps;
  before?: ReactNode;
  after: ReactNode;
};

function FieldRow({
  label,
  subject,
  value,
  error,
  onChange,
  note,
  input,
  before,
  after,
}: RowProps): ReactElement {
  const { ground, border } = useTheme();
  const textScale = useTextScale();
  const shownNote = value === null ? "Varies" : note;
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.label, { flexBasis: LABEL_WIDTH * textScale }]}>
          <Text tone="muted">{label}</Text>
          {Boolean(shownNote) && <Text variant="compact">{shownNote}</Text>}
        </View>
        <View style={styles.controls}>
          {before}
          <Input
            aria-label={`${label} for ${subject}`}
            returnKeyType="done"
            selectTextOnFocus
            {...input}
            placeholder={value === null ? undefined : input.placeholder}
            value={value ?? ""}
            onChangeText={onChange}
            style={[
              TYPE.stat,
              styles.input,
              ground.fill,
              error ? border.danger : styles.noBorder,
              input.style,
            ]}
          />
          {after}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

export type StepperProps = FieldProps & {
  range: Range;
  /** What the count comes to, such as "60 s". */
  note?: string | null;
  /** What a step starts from, which is `value` unless that is null. */
  stepsFrom: string;
};

export function Stepper({
  range,
  stepsFrom,
  ...field
}: StepperProps): ReactElement {
  const name = `${field.label.toLowerCase()} for ${field.subject}`;

  function stepBy(change: number): void {
    const typed = readWholeNumber(stepsFrom, field.label, ANY_AMOUNT);
    const stepped = (typed.ok ? typed.value : 0) + change;
    field.onChange(String(Math.min(range.max, Math.max(range.min, stepped))));
  }

  return (
    <FieldRow
      {...field}
      input={{ keyboardType: "number-pad", maxLength: 3, style: styles.count }}
      before={
        <IconButton
          repeats
          icon="remove"
          label={`Fewer ${name}`}
          onPress={() => stepBy(-1)}
        />
      }
      after={
        <IconButton
          repeats
          icon="add"
          label={`More ${name}`}
          onPress={() => stepBy(1)}
        />
      }
    />
  );
}

export function WeightField({
  unit,
  ...field
}: FieldProps & { unit: string }): ReactElement {
  return (
    <FieldRow
      {...field}
      input={{
        "aria-label": `${field.label} in ${unit} for ${field.subject}`,
        keyboardType: "decimal-pad",
        placeholder: "Any",
        style: styles.weight,
      }}
      after={
        <Text variant="compact" tone="muted" style={styles.unit}>
          {unit}
        </Text>
      }
    />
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
    padding: 0,
    textAlign: "center",
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
  },
  noBorder: { borderColor: "transparent" },
  count: { width: COUNT_WIDTH },
  weight: { width: TARGET + SPACE.xs + COUNT_WIDTH },
  unit: { width: TARGET, textAlign: "center" },
});
