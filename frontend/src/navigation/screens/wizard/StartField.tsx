import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  LOBBY_MINUTES,
} from "@workout-battle/core/rules";
import { startOfHour } from "date-fns/startOfHour";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { FieldError } from "@/components/FieldError";
import { Pill } from "@/components/Pill";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { showMoment } from "@/format/time";
import { StartTimePicker } from "@/platform/StartTimePicker";
import { serverNow } from "@/state";

type Props = {
  startAt: number | null;
  error?: string;
  onChange: (startAt: number | null) => void;
};

export function StartField({ startAt, error, onChange }: Props): ReactElement {
  /** When the picker was opened, while it is. */
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const [shownAt] = useState(serverNow);

  function openPicker(): void {
    Keyboard.dismiss();
    setOpenedAt(serverNow());
  }

  function close(): void {
    setOpenedAt(null);
  }

  function confirm(moment: number): void {
    close();
    onChange(moment);
  }

  return (
    <Section label="Start">
      <ChipRow>
        <Chip
          label="Now"
          selected={startAt === null}
          onPress={() => onChange(null)}
        />
        <Chip label="Later" selected={startAt !== null} onPress={openPicker} />
        {startAt !== null && (
          <Pill
            label={showMoment(startAt, shownAt)}
            actionLabel={`Change start time, ${showMoment(startAt, shownAt)}`}
            icon="chevron-down"
            solid={false}
            onPress={openPicker}
          />
        )}
      </ChipRow>
      {startAt === null && (
        <Text variant="caption" tone="muted">
          {`The lobby opens now. The battle starts in ${LOBBY_MINUTES} minutes, or sooner if you say.`}
        </Text>
      )}
      <FieldError message={error} />
      {openedAt !== null && (
        <StartTimePicker
          initial={startAt ?? startOfHour(openedAt + 2 * HOUR_MS).getTime()}
          earliest={openedAt}
          latest={openedAt + LIMITS.maxStartDelayDays * DAY_MS}
          onConfirm={confirm}
          onClose={close}
          renderFrame={(control, moment) => (
            <Sheet visible title="Start time" onClose={close}>
              {control}
              {moment === null ? (
                <FieldError message="Enter a date and a time." />
              ) : (
                <Button label="Done" onPress={() => confirm(moment)} />
              )}
            </Sheet>
          )}
        />
      )}
    </Section>
  );
}
