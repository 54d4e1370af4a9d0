import {
  type Battle,
  isSyncedLate,
  type Participant,
} from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { describeExercise } from "@/components/exercises/describeExercise";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { Waiting } from "@/components/Waiting";
import { useRemote } from "@/hooks/useRemote";
import { api, useUser } from "@/state";
import { SetLine } from "./SetLine";

const PAGE = 50;

type Props = { battle: Battle; rival: Participant; onClose: () => void };

export function RivalSheet({ battle, rival, onClose }: Props): ReactElement {
  const { unit } = useUser();
  const [shownCount, setShownCount] = useState(PAGE);
  const {
    data: sets,
    error,
    reload,
  } = useRemote(
    () => api.battles.setsOf(battle.id, rival.userId),
    rival.userId,
    rival.reps,
  );
  const newestFirst = sets?.slice(-shownCount).reverse() ?? [];

  return (
    <Sheet visible title={`${rival.displayName}'s sets`} onClose={onClose}>
      {!sets && <Waiting error={error} onRetry={reload} />}
      {sets?.length === 0 && <Text tone="muted">No sets to show.</Text>}
      {battle.exerciseIds.map((exerciseId) => {
        const ofExercise = newestFirst.filter(
          (set) => set.exerciseId === exerciseId,
        );
        return (
          ofExercise.length > 0 && (
            <Section key={exerciseId} label={describeExercise(exerciseId).name}>
              {ofExercise.map((set) => {
                const loggedAt = Date.parse(set.loggedAt);
                const isLate = isSyncedLate(
                  loggedAt,
                  Date.parse(set.receivedAt),
                );
                return (
                  <SetLine
                    key={set.id}
                    set={{ ...set, loggedAt }}
                    unit={unit}
                    badge={isLate ? "synced late" : undefined}
                  />
                );
              })}
            </Section>
          )
        );
      })}
      {sets && sets.length > shownCount && (
        <Button
          kind="quiet"
          label="Show earlier sets"
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
    </Sheet>
  );
}
