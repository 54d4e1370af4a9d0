import {
  type Battle,
  LOBBY_MINUTES,
  MINUTE_MS,
} from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Dock } from "@/components/Dock";
import { FieldError } from "@/components/FieldError";
import { showDuration, showMoment } from "@/format/time";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useClockValue";
import { serverNow, startBattle } from "@/state";
import { CancelBattle } from "@/navigation/screens/battle/CancelBattle";

/** True when the start is further off than a lobby opened for "now" would put it. */
function isPlannedForLater({ startAt, createdAt }: Battle): boolean {
  // On a slow link the app's clock can lag the moment at which the lobby was made.
  const now = Math.max(serverNow(), Date.parse(createdAt));
  return Date.parse(startAt) - now > LOBBY_MINUTES * MINUTE_MS;
}

type Props = { battle: Battle };

export function HostActions({ battle }: Props): ReactElement {
  const today = useToday();
  const [isAsking, setAsking] = useState(false);
  const start = useAction(() => startBattle(battle.id));

  return (
    <>
      <FieldError message={start.error} />
      <Dock>
        <CancelBattle battleId={battle.id} />
        <Button
          label="Start now"
          busy={start.busy}
          onPress={() =>
            isPlannedForLater(battle) ? setAsking(true) : start.run()
          }
        />
      </Dock>
      <ConfirmSheet
        visible={isAsking}
        title="Start early?"
        message={`It is planned for ${showMoment(battle.startAt, today)}. If you start now, its ${showDuration(battle.durationMinutes)} will run from now for everyone.`}
        confirmLabel="Yes, start now"
        confirmKind="primary"
        cancelLabel="Keep waiting"
        whenInterrupted="The lobby closed before you answered."
        onConfirm={() => {
          setAsking(false);
          start.run();
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
