import { type Battle, isOpen } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Dock } from "@/components/Dock";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { useAction } from "@/hooks/useAction";
import { useBattleState } from "@/hooks/useBattleState";
import { useGoBack } from "@/hooks/useGoBack";
import { useToastAction } from "@/hooks/useToastAction";
import { forgetBattle, joinBattle, useRefusedCount } from "@/state";
import { SPACE } from "@/theme/metrics";
import { UncountedSets } from "./UncountedSets";

type Props = {
  battle: Battle;
  /** Why the user is no longer in the battle. */
  reason: string;
};

/** What someone sees of a battle that they left or were removed from. */
export function Removed({ battle, reason }: Props): ReactElement {
  const goBack = useGoBack();
  const canRejoin = isOpen(useBattleState(battle));
  const offersRejoin = useRefusedCount(battle.id) > 0 && canRejoin;
  const wayBack = offersRejoin
    ? "These sets had not been sent. They count if you join again, and are lost if you dismiss this."
    : `You can join again with the code ${battle.code}.`;
  const rejoin = useAction(() => joinBattle(battle.code));

  const dismiss = useToastAction(async () => {
    await forgetBattle(battle.id);
    goBack();
  });

  return (
    <Screen
      onBack={goBack}
      footer={
        <>
          <FieldError message={rejoin.error} />
          <Dock>
            <Button
              kind={offersRejoin ? "quiet" : "primary"}
              label="Dismiss"
              onPress={dismiss.run}
            />
            {offersRejoin && (
              <Button
                label="Join again"
                busy={rejoin.busy}
                onPress={rejoin.run}
              />
            )}
          </Dock>
        </>
      }
    >
      <View style={styles.body}>
        <Heading
          serif
          label={battle.name}
          title={reason}
          hint={canRejoin ? wayBack : "The battle has ended since."}
        />
        <UncountedSets battleId={battle.id} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Centred, clear of the toast that brings the same news.
  body: { flexGrow: 1, justifyContent: "center", gap: SPACE.xl },
});
