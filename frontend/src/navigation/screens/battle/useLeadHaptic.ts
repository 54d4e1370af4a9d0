import { useCallback, useEffect, useRef } from "react";
import { successHaptic } from "../../../platform/haptics";
import { useBattles } from "../../../stores/battles";
import { useUser } from "../../../stores/session";
import { type StandingsProps } from "./standingsProps";

/**
 * Celebrates the server's word that the user took first place. Only a set logged
 * on this connection arms it, so catching up after opening or reconnecting is silent.
 * Returns the function to call when a set is logged.
 */
export function useLeadHaptic({
  battle,
  leaderboard,
}: StandingsProps): () => void {
  const user = useUser();
  const isOffline = useBattles(({ offline }) => offline[battle.id] ?? false);
  const isArmed = useRef(false);
  const [leader] = leaderboard;
  const isLeading = leader?.userId === user.id && leader.reps > 0;

  useEffect(() => {
    isArmed.current = false;
  }, [isOffline]);

  useEffect(() => {
    if (isLeading && isArmed.current) successHaptic();
  }, [isLeading]);

  return useCallback(() => {
    isArmed.current = !isOffline;
  }, [isOffline]);
}
