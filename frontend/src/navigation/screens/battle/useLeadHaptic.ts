import { useEffect, useRef } from "react";
import { successHaptic } from "@/platform/haptics";
import { useLeaderboard, useOfflineSince, useUser } from "@/state";

/**
 * Celebrates the server's word that the user took first place. Only a set logged
 * on this connection arms it, so catching up after opening or reconnecting is silent.
 * Returns the function to call when a set is logged.
 */
export function useLeadHaptic(battleId: string): () => void {
  const user = useUser();
  const isOffline = useOfflineSince(battleId) !== undefined;
  const isArmed = useRef(false);
  const [leader] = useLeaderboard(battleId);
  const isLeading = leader?.userId === user.id && leader.reps > 0;

  useEffect(() => {
    isArmed.current = false;
  }, [isOffline]);

  useEffect(() => {
    if (isLeading && isArmed.current) successHaptic();
  }, [isLeading]);

  return () => {
    isArmed.current = !isOffline;
  };
}
