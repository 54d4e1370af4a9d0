import { MODES, prepareSearch } from "@workout-battle/core";
import { type ReactElement, useEffect, useRef } from "react";
import { type TextInput } from "react-native";
import { Button } from "@/components/Button";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { OptionCard } from "@/components/OptionCard";
import { Section } from "@/components/Section";
import { TextField } from "@/components/TextField";
import { MODE_INFO } from "@/format/modes";
import { serverNow } from "@/state";
import { DurationField } from "./DurationField";
import { readDraft } from "./readDraft";
import { StartField } from "./StartField";
import { StepFrame, type StepProps } from "./StepFrame";

/** Lets the screen slide in before the search index takes the thread. */
const PREPARE_SEARCH_AFTER_MS = 400;

export function BasicsStep({
  draft,
  errors,
  onChange,
  onBack,
  onNext,
}: StepProps): ReactElement {
  const nameField = useRef<TextInput>(null);

  useEffect(() => {
    // Left to run if the step closes first, since the next step needs the index.
    setTimeout(prepareSearch, PREPARE_SEARCH_AFTER_MS);
  }, []);

  function next(): void {
    // Focus scrolls the field and its error into view.
    if (readDraft(draft, serverNow()).errors.name) nameField.current?.focus();
    onNext();
  }

  const hasErrorBelow =
    !errors.name && Boolean(errors.start ?? errors.duration);
  return (
    <StepFrame
      step="Basics"
      onBack={onBack}
      footer={
        <>
          {hasErrorBelow && (
            <FieldError
              message={`Check the ${errors.start ? "start time" : "duration"} to go on.`}
            />
          )}
          <Button label="Next" onPress={next} />
        </>
      }
    >
      <Heading title="New battle" />
      <TextField
        ref={nameField}
        label="Battle name"
        placeholder="e.g. Friday push day"
        returnKeyType="done"
        value={draft.name}
        error={errors.name}
        onChangeText={(name) => onChange({ name })}
      />
      <Section label="Mode">
        {MODES.map((mode) => (
          <OptionCard
            key={mode}
            title={MODE_INFO[mode].name}
            hint={MODE_INFO[mode].howToWin}
            icon={MODE_INFO[mode].icon}
            selected={draft.mode === mode}
            onPress={() => onChange({ mode })}
          />
        ))}
      </Section>
      <DurationField
        duration={draft.duration}
        error={errors.duration}
        onChange={(duration) => onChange({ duration })}
      />
      <StartField
        startAt={draft.startAt}
        error={errors.start}
        onChange={(startAt) => onChange({ startAt })}
      />
    </StepFrame>
  );
}
