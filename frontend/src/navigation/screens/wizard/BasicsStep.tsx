import { prepareSearch } from "@workout-battle/core";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Dimensions, StyleSheet, type TextInput, View } from "react-native";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { TextField } from "@/components/TextField";
import { serverNow } from "@/state";
import { SPACE } from "@/theme/metrics";
import { useTextScale } from "@/theme/useTextScale";
import { DurationField } from "./DurationField";
import { ModeField } from "./ModeField";
import { readDraft } from "./readDraft";
import { StartField } from "./StartField";
import { StepFrame, type StepProps } from "./StepFrame";

/** Lets the screen slide in before the search index takes the thread. */
const PREPARE_SEARCH_AFTER_MS = 400;
/** With less height, the title goes and the modes share a row, to keep Start and Duration in view. */
const ROOMY_HEIGHT = 820;

type Props = StepProps & { title: string };

export function BasicsStep({
  title,
  draft,
  errors,
  onChange,
  onBack,
  next,
  failure,
}: Props): ReactElement {
  const nameField = useRef<TextInput>(null);
  // Read once, since a browser's window shrinks when the keyboard opens.
  const [height] = useState(() => Dimensions.get("window").height);
  const isShort = height < ROOMY_HEIGHT * useTextScale();

  useEffect(() => {
    // Left to run if the step closes first, since the next step needs the index.
    setTimeout(prepareSearch, PREPARE_SEARCH_AFTER_MS);
  }, []);

  function goOn(): void {
    // Focus scrolls the field and its error into view.
    if (readDraft(draft, serverNow()).errors.name) nameField.current?.focus();
    next.onPress();
  }

  const hasErrorBelow =
    !errors.name && Boolean(errors.start ?? errors.duration);
  return (
    <StepFrame
      step="Basics"
      onBack={onBack}
      failure={failure}
      footer={
        <>
          {hasErrorBelow && (
            <FieldError
              message={`Check the ${errors.start ? "start time" : "duration"} to go on.`}
            />
          )}
          <Button {...next} onPress={goOn} />
        </>
      }
    >
      <View style={isShort ? styles.tight : styles.roomy}>
        {!isShort && <Heading title={title} />}
        <TextField
          ref={nameField}
          label="Battle name"
          placeholder="e.g. Friday push day"
          returnKeyType="done"
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => onChange({ name })}
        />
        <ModeField
          compact={isShort}
          mode={draft.mode}
          onChange={(mode) => onChange({ mode })}
        />
        <StartField
          startAt={draft.startAt}
          error={errors.start}
          onChange={(startAt) => onChange({ startAt })}
        />
        <DurationField
          duration={draft.duration}
          error={errors.duration}
          onChange={(duration) => onChange({ duration })}
        />
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  roomy: { gap: SPACE.xl },
  tight: { gap: SPACE.md },
});
