import {
  type Battle,
  isOpen,
  type Participant,
} from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { isolate } from "@/format/names";
import { useBattleState } from "@/hooks/useBattleState";
import { useToastAction } from "@/hooks/useToastAction";
import { removeParticipant, useUser } from "@/state";

type Props = {
  battle: Battle;
  participant: Participant;
  /** A small control beside the name, in place of a button. */
  inRow?: boolean;
};

/** Shown only to the host of an open battle, for a guest who has no sets. */
export function RemoveParticipant({
  battle,
  participant,
  inRow = false,
}: Props): ReactElement | null {
  const user = useUser();
  const state = useBattleState(battle);
  const [isAsking, setAsking] = useState(false);
  const { userId, displayName, reps } = participant;
  const remove = useToastAction(() => removeParticipant(battle.id, userId));
  const label = `Remove ${isolate(displayName)}`;

  if (battle.hostId !== user.id || userId === user.id) return null;
  if (!isOpen(state) || reps > 0) {
    // Or the question would come back by itself if they deleted their set.
    if (isAsking) setAsking(false);
    return null;
  }
  return (
    <>
      {inRow ? (
        <Touchable
          aria-label={label}
          disabled={remove.busy}
          onPress={() => setAsking(true)}
          style={styles.small}
        >
          <Text variant="fieldLabel" tone="muted">
            Remove
          </Text>
        </Touchable>
      ) : (
        <Button
          kind="quiet"
          label={label}
          busy={remove.busy}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        leavesScreen
        visible={isAsking}
        title={`${label}?`}
        message="Their seat is freed and they are told. They can join again with the code."
        confirmLabel="Yes, remove"
        cancelLabel="Keep them"
        whenInterrupted="The battle changed before you answered, so you removed nobody."
        onConfirm={remove.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  small: { alignItems: "flex-end", justifyContent: "center" },
});
