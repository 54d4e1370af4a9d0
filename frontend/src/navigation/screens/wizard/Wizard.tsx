import { type StaticScreenProps } from "@react-navigation/native";
import { type Battle } from "@workout-battle/core/rules";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { Waiting } from "@/components/Waiting";
import { useBattleState } from "@/hooks/useBattleState";
import { useGoBack } from "@/hooks/useGoBack";
import { type Routes } from "@/navigation/routes";
import { newId } from "@/platform/ids";
import {
  createBattle,
  editBattle,
  refreshBattle,
  showToast,
  useBattle,
  useBattleError,
  useUser,
  watchBattle,
} from "@/state";
import { draftOf, newDraft } from "./draft";
import { useShowBattle } from "./useShowBattle";
import { WizardSteps } from "./WizardSteps";

const NO_EDITING = {
  lobby: "Only the host can change this battle",
  live: "The battle has started",
  finished: "The battle is over",
  cancelled: "The battle was cancelled",
};

/** A new battle, from a blank draft or from the plan of `model`. */
function CreateBattle({ model }: { model?: Battle }): ReactElement {
  const { unit } = useUser();
  // Made once, so that a retried Create cannot make a second battle.
  const [id] = useState(newId);
  return (
    <WizardSteps
      purpose={model ? "again" : "new"}
      initial={model ? draftOf(model, unit) : newDraft(unit)}
      submit={(plan) => createBattle({ ...plan, id })}
    />
  );
}

function EditBattle({ battle }: { battle: Battle }): ReactElement {
  const user = useUser();
  const state = useBattleState(battle);
  const showBattle = useShowBattle();

  if (state !== "lobby" || battle.hostId !== user.id)
    return (
      <Screen>
        <EmptyState
          title={NO_EDITING[state]}
          hint={
            state === "lobby" ? undefined : "Its plan can no longer be changed."
          }
        >
          <Button
            label="Open the battle"
            onPress={() => showBattle(battle.id)}
          />
        </EmptyState>
      </Screen>
    );
  return (
    <WizardSteps
      purpose="edit"
      initial={{
        ...draftOf(battle, user.unit),
        startAt: Date.parse(battle.startAt),
      }}
      submit={async (plan) => {
        await editBattle(battle.id, plan);
        showToast("Changes saved");
        return battle.id;
      }}
    />
  );
}

type FilledProps = { battleId: string; isEdit: boolean };

/** Loads the battle itself, since a reloaded page opens the wizard with no screen under it. */
function FilledWizard({ battleId, isEdit }: FilledProps): ReactElement {
  const battle = useBattle(battleId);
  const error = useBattleError(battleId);
  const goBack = useGoBack();
  useEffect(() => watchBattle(battleId), [battleId]);

  if (!battle)
    return (
      <Screen onBack={goBack}>
        <Waiting error={error} onRetry={() => void refreshBattle(battleId)} />
      </Screen>
    );
  return isEdit ? (
    <EditBattle battle={battle} />
  ) : (
    <CreateBattle model={battle} />
  );
}

export function Wizard({
  route,
}: StaticScreenProps<Routes["Wizard"]>): ReactElement {
  const { edit, again } = route.params ?? {};
  const battleId = edit ?? again;
  if (!battleId) return <CreateBattle />;
  return <FilledWizard battleId={battleId} isEdit={edit !== undefined} />;
}
