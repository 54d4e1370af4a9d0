import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { FieldError } from "@/components/FieldError";
import { Section } from "@/components/Section";
import { TextField } from "@/components/TextField";
import { showDuration } from "@/format/time";
import { SPACE } from "@/theme/metrics";
import { type Draft, type TypedDuration } from "./draft";
import { DURATION_PARTS, MINUTES_IN } from "./readDraft";

const { days: DAY, hours: HOUR } = MINUTES_IN;
const PRESETS = [30, 45, HOUR, 2 * HOUR, DAY, 3 * DAY, 7 * DAY];
const LABELS = { days: "Days", hours: "Hours", minutes: "Minutes" };

function asTyped(minutes: number): TypedDuration {
  return {
    days: String(Math.floor(minutes / DAY)),
    hours: String(Math.floor((minutes % DAY) / HOUR)),
    minutes: String(minutes % HOUR),
  };
}

type Props = {
  duration: Draft["duration"];
  error?: string;
  onChange: (duration: Draft["duration"]) => void;
};

export function DurationField({
  duration,
  error,
  onChange,
}: Props): ReactElement {
  // A filled plan's duration is a number, and may be none of the presets.
  const isCustom = typeof duration !== "number" || !PRESETS.includes(duration);
  const typed = typeof duration === "number" ? asTyped(duration) : duration;
  return (
    <Section label="Duration">
      <ChipRow>
        {PRESETS.map((minutes) => (
          <Chip
            key={minutes}
            label={showDuration(minutes)}
            selected={duration === minutes}
            onPress={() => onChange(minutes)}
          />
        ))}
        <Chip
          label="Custom"
          selected={isCustom}
          onPress={() => onChange(typed)}
        />
      </ChipRow>
      {isCustom && (
        <View style={styles.parts}>
          {DURATION_PARTS.map((part) => (
            <View key={part} style={styles.part}>
              <TextField
                label={LABELS[part]}
                keyboardType="number-pad"
                returnKeyType="done"
                selectTextOnFocus
                maxLength={5}
                value={typed[part]}
                onChangeText={(text) => onChange({ ...typed, [part]: text })}
              />
            </View>
          ))}
        </View>
      )}
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: "row", gap: SPACE.sm },
  part: { flex: 1 },
});
