import { type StaticScreenProps } from "@react-navigation/native";
import { type Battle as BattleRecord } from "@workout-battle/core/rules";
import { type ReactElement, useEffect } from "react";
import { Screen } from "@/components/Screen";
import { Waiting } from "@/components/Waiting";
import { useBattleState } from "@/hooks/useBattleState";
import { useGoBack } from "@/hooks/useGoBack";
import {
  refreshBattle,
  useBattle,
  useBattleError,
  useRemoval,
  watchBattle,
} from "@/state";
import { LastingSheetHost } from "./LastingSheet";
import { Live } from "./live/Live";
import { Lobby } from "./Lobby";
import { Removed } from "./Removed";
import { Result } from "./Result";
import { useLeadHaptic } from "./useLeadHaptic";

type Props = StaticScreenProps<{ battleId: string }>;

function CurrentPhase({ battle }: { battle: BattleRecord }): ReactElement {
  const state = useBattleState(battle);
  const removal = useRemoval(battle.id);
  useLeadHaptic(battle.id);
  if (removal !== undefined)
    return <Removed battle={battle} reason={removal} />;
  if (state === "lobby") return <Lobby battle={battle} />;
  if (state === "live") return <Live battle={battle} />;
  return <Result battle={battle} />;
}

/** One route for a battle's whole life, so that it moves from Lobby to Live to Result by itself. */
export function Battle({ route }: Props): ReactElement {
  const { battleId } = route.params;
  const goBack = useGoBack();
  const battle = useBattle(battleId);
  const error = useBattleError(battleId);
  useEffect(() => watchBattle(battleId), [battleId]);

  if (battle)
    return (
      <LastingSheetHost key={battleId}>
        <CurrentPhase battle={battle} />
      </LastingSheetHost>
    );
  return (
    <Screen onBack={goBack}>
      <Waiting error={error} onRetry={() => void refreshBattle(battleId)} />
    </Screen>
  );
}
