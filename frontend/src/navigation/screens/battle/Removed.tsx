import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Dock } from "@/components/Dock";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { useAction } from "@/hooks/useAction";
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
  const hasUnsentSets = useRefusedCount(battle.id) > 0;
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
              kind={hasUnsentSets ? "quiet" : "primary"}
              label="Dismiss"
              onPress={dismiss.run}
            />
            {hasUnsentSets && (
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
          hint={
            hasUnsentSets
              ? "These sets had not been sent. They count if you join again, and are lost if you dismiss this."
              : `You can join again with the code ${battle.code}.`
          }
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
