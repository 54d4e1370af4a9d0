import { type StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { Screen } from "../../../components/Screen";
import { Waiting } from "../../../components/Waiting";
import { useBattleState } from "../../../hooks/useBattleState";
import { useGoBack } from "../../../hooks/useGoBack";
import {
  refreshBattle,
  useBattles,
  watchBattle,
} from "../../../stores/battles";
import { Live } from "./live/Live";
import { Lobby } from "./Lobby";
import { Result } from "./Result";
import { type StandingsProps } from "./standingsProps";
import { useLeadHaptic } from "./useLeadHaptic";

type Props = StaticScreenProps<{ battleId: string }>;

function CurrentPhase(standings: StandingsProps): ReactElement {
  const state = useBattleState(standings.battle);
  const onSetLogged = useLeadHaptic(standings);
  if (state === "lobby") return <Lobby {...standings} />;
  if (state === "live")
    return <Live {...standings} onSetLogged={onSetLogged} />;
  return <Result {...standings} />;
}

/** One route for a battle's whole life, so that it moves from Lobby to Live to Result by itself. */
export function Battle({ route }: Props): ReactElement {
  const { battleId } = route.params;
  const goBack = useGoBack();
  const known = useBattles(({ byId }) => byId[battleId]);
  const error = useBattles(({ errors }) => errors[battleId]);
  useEffect(() => watchBattle(battleId), [battleId]);

  if (known)
    return (
      <CurrentPhase
        key={battleId}
        battle={known.battle}
        leaderboard={known.leaderboard}
      />
    );
  return (
    <Screen onBack={goBack}>
      <Waiting error={error} onRetry={() => void refreshBattle(battleId)} />
    </Screen>
  );
}
