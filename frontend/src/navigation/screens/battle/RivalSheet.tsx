import {
  type Battle,
  isSyncedLate,
  type Participant,
  type SetEntry,
} from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { Sheet } from "@/components/Sheet";
import { StaleNote } from "@/components/StaleNote";
import { Waiting } from "@/components/Waiting";
import { isolate } from "@/format/names";
import { useRemote } from "@/hooks/useRemote";
import {
  api,
  type OwnSet,
  useBattleVersion,
  useOwnSets,
  useUser,
  willCount,
} from "@/state";
import { RemoveParticipant } from "./RemoveParticipant";
import { type ListedSet, SetsByExercise } from "./SetsByExercise";

type Props = { battle: Battle; participant: Participant; onClose: () => void };

function listedRivalSet(set: SetEntry): ListedSet {
  const isLate = isSyncedLate(
    Date.parse(set.loggedAt),
    Date.parse(set.receivedAt),
  );
  return {
    ...set,
    loggedAt: Date.parse(set.loggedAt),
    marks: [set.replaces !== null && "edited", isLate && "synced late"].filter(
      (mark) => mark !== false,
    ),
  };
}

function listedOwnSet(set: OwnSet): ListedSet {
  return {
    ...set,
    marks: [
      set.isEdited && "edited",
      set.status === "pending" && "pending",
    ].filter((mark) => mark !== false),
  };
}

/** From the device, so that it opens without a signal. */
function OwnSets({ battle }: Pick<Props, "battle">): ReactElement {
  const sets = useOwnSets(battle.id).filter(willCount);
  return <SetsByExercise battle={battle} sets={sets.map(listedOwnSet)} />;
}

function RivalSets({
  battle,
  participant,
}: Omit<Props, "onClose">): ReactElement {
  // The version, because a set can be replaced without moving its owner's score or reps.
  const version = useBattleVersion(battle.id);
  const { data, error, reload } = useRemote(
    () => api.battles.setsOf(battle.id, participant.userId),
    participant.userId,
    version,
  );
  if (!data) return <Waiting error={error} onRetry={reload} />;
  return (
    <>
      <StaleNote error={error} what="sets" />
      <SetsByExercise battle={battle} sets={data.map(listedRivalSet)} />
    </>
  );
}

/** The sets of whoever was tapped on the leaderboard, the user included. */
export function RivalSheet({
  battle,
  participant,
  onClose,
}: Props): ReactElement {
  const user = useUser();
  return (
    <Sheet
      visible
      title={`${isolate(participant.displayName)}'s sets`}
      onClose={onClose}
    >
      {participant.userId === user.id ? (
        <OwnSets battle={battle} />
      ) : (
        <RivalSets battle={battle} participant={participant} />
      )}
      <RemoveParticipant battle={battle} participant={participant} />
    </Sheet>
  );
}
