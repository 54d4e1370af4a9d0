import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { isOpen } from "@workout-battle/core/rules";
import { type ReactElement } from "react";
import { Button } from "@/components/Button";
import { Dock } from "@/components/Dock";
import { EmptyState } from "@/components/EmptyState";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Waiting } from "@/components/Waiting";
import { useAction } from "@/hooks/useAction";
import {
  loadMoreBattles,
  refreshBattleList,
  useBattleList,
  useUser,
} from "@/state";
import { BattleRow } from "./BattleRow";
import { useNewBattle } from "./wizard/useNewBattle";

function refresh(): void {
  void refreshBattleList();
}

export function Battles(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const { battles, hasMore, error } = useBattleList();
  const openWizard = useNewBattle();
  const more = useAction(loadMoreBattles);
  useFocusEffect(refresh);

  const active = battles?.filter(({ state }) => isOpen(state)) ?? [];
  const ended = battles?.filter(({ state }) => !isOpen(state)) ?? [];

  return (
    <Screen
      footer={
        <Dock>
          <Button
            kind="quiet"
            label="Join"
            onPress={() => navigation.navigate("Join")}
          />
          <Button label="New battle" onPress={() => openWizard()} />
        </Dock>
      }
    >
      <Heading label={user.displayName} title="Battles" />
      {battles === null && <Waiting error={error} onRetry={refresh} />}
      {battles?.length === 0 && (
        <EmptyState
          icon="barbell-outline"
          title="No battles yet. Start one or join with a code."
        />
      )}
      {Object.entries({ Active: active, Finished: ended }).map(
        ([label, group]) =>
          group.length > 0 && (
            <Section key={label} label={label}>
              {group.map((battle) => (
                <BattleRow key={battle.id} battle={battle} unit={user.unit} />
              ))}
            </Section>
          ),
      )}
      {hasMore && (
        <Button
          kind="secondary"
          label="Show older battles"
          busy={more.busy}
          onPress={more.run}
        />
      )}
      {battles && <FieldError message={error} />}
    </Screen>
  );
}
