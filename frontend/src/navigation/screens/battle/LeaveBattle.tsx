import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useBattleState } from "@/hooks/useBattleState";
import { useGoBack } from "@/hooks/useGoBack";
import { useToastAction } from "@/hooks/useToastAction";
import { leaveBattle, showToast } from "@/state";

type Props = { battle: Battle };

/** A guest's way out of a lobby or a live battle. */
export function LeaveBattle({ battle }: Props): ReactElement {
  const isLobby = useBattleState(battle) === "lobby";
  const goBack = useGoBack();
  const [isAsking, setAsking] = useState(false);
  const leave = useToastAction(async () => {
    await leaveBattle(battle.id);
    showToast("You left the battle");
    goBack();
  });
  const message = isLobby
    ? `Your seat is freed. You can join again with the code ${battle.code}.`
    : `You come off the leaderboard and your seat is freed. Your sets count again if you rejoin with the code ${battle.code}.`;

  return (
    <>
      <Button
        kind="quiet"
        label="Leave battle"
        busy={leave.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        leavesScreen
        visible={isAsking}
        title="Leave this battle?"
        message={message}
        confirmLabel="Yes, leave"
        cancelLabel="Stay"
        whenInterrupted={`The ${isLobby ? "lobby closed" : "battle ended"} before you answered, so you didn't leave.`}
        onConfirm={leave.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
