import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { isOpen, planOf } from "@workout-battle/core/rules";
import { type ReactElement, useCallback } from "react";
import { Button } from "@/components/Button";
import { Dock } from "@/components/Dock";
import { EmptyState } from "@/components/EmptyState";
import { FieldError } from "@/components/FieldError";
import { Heading } from "@/components/Heading";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { Waiting } from "@/components/Waiting";
import { AT_PREMIUM_LIMIT } from "@/format/limits";
import { useAction } from "@/hooks/useAction";
import {
  loadMoreBattles,
  refreshBattleList,
  serverNow,
  showToast,
  useBattleList,
  useUser,
} from "@/state";
import { BattleRow } from "./BattleRow";

export function Battles(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const { battles, hasMore, error } = useBattleList();
  const more = useAction(loadMoreBattles);
  const refresh = useCallback(() => void refreshBattleList(), []);
  useFocusEffect(refresh);

  const active = ["live", "lobby"].flatMap(
    (wanted) => battles?.filter(({ state }) => state === wanted) ?? [],
  );
  const ended = battles?.filter(({ state }) => !isOpen(state)) ?? [];

  function startNewBattle(): void {
    const { openBattles } = planOf(user.isPremium);
    const hosted = active.filter(
      ({ hostId, endAt }) =>
        hostId === user.id && Date.parse(endAt) > serverNow(),
    );
    if (hosted.length < openBattles) navigation.navigate("Wizard");
    else if (!user.isPremium) navigation.navigate("Paywall");
    else showToast(AT_PREMIUM_LIMIT);
  }

  return (
    <Screen
      footer={
        <Dock>
          <Button
            kind="quiet"
            label="Join"
            onPress={() => navigation.navigate("Join")}
          />
          <Button label="New battle" onPress={startNewBattle} />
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
