import { type ComponentProps, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Screen } from "@/components/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Text } from "@/components/Text";
import { useTheme } from "@/theme/ThemeProvider";
import { RADIUS, SPACE } from "@/theme/metrics";
import { type ChangeDraft, type Draft } from "./draft";
import { type DraftErrors } from "./readDraft";
import { type Step, STEPS } from "./steps";

/** What the wizard hands to each step. */
export type StepProps = {
  draft: Draft;
  /** Empty until the host has tried to go on. */
  errors: DraftErrors;
  onChange: ChangeDraft;
  onBack: () => void;
  /** The main button. */
  next: { label: string; busy: boolean; onPress: () => void };
  /** Why the server did not take the plan. */
  failure: string | null;
};

type Props = Omit<ComponentProps<typeof Screen>, "headerAccessory"> & {
  step: Step;
  failure: StepProps["failure"];
};

export function StepFrame({
  step,
  failure,
  footer,
  ...screen
}: Props): ReactElement {
  const { ground } = useTheme();
  const position = STEPS.indexOf(step);
  const place = `Step ${position + 1} of ${STEPS.length} · ${step}`;
  useAnnouncement(place);
  return (
    <Screen
      {...screen}
      footer={
        <View style={styles.footer}>
          <FieldError message={failure} />
          {footer}
        </View>
      }
      headerAccessory={
        <View style={styles.progress}>
          <Text variant="label" aria-live="polite">
            {place}
          </Text>
          <View style={styles.track}>
            {STEPS.map((name, index) => (
              <View
                key={name}
                style={[
                  styles.segment,
                  index <= position ? ground.text : ground.track,
                ]}
              />
            ))}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Lines the buttons up with the content above.
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  progress: { gap: SPACE.sm, paddingRight: SPACE.xs },
  track: { flexDirection: "row", gap: SPACE.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
