import { useEffect, useRef } from "react";
import { successHaptic } from "@/platform/haptics";
import {
  useLeaderboard,
  useOfflineSince,
  useUnsentCount,
  useUser,
} from "@/state";

/**
 * Celebrates the server's word that the user took first place. Only a set logged
 * on this connection arms it, so catching up after opening or reconnecting is silent.
 */
export function useLeadHaptic(battleId: string): void {
  const user = useUser();
  const isOffline = useOfflineSince(battleId) !== undefined;
  const unsentCount = useUnsentCount(battleId);
  const [leader] = useLeaderboard(battleId);
  const isLeading = leader?.userId === user.id && leader.reps > 0;
  const lastUnsentCount = useRef(unsentCount);
  const isArmed = useRef(false);

  useEffect(() => {
    if (unsentCount > lastUnsentCount.current) isArmed.current = true;
    if (isOffline) isArmed.current = false;
    lastUnsentCount.current = unsentCount;
  }, [isOffline, unsentCount]);

  useEffect(() => {
    if (isLeading && isArmed.current) successHaptic();
  }, [isLeading]);
}
