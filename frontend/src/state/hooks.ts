import {
  type Battle,
  type Participant,
  type Tally,
  type User,
  withDistinctNames,
} from "@workout-battle/core/rules";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { type AccountState, EMPTY_ACCOUNT } from "./account";
import { listBattles, type ListedBattle } from "./battles/list";
import { type OwnSet, ownSets, ownStanding } from "./battles/sets";
import { session } from "./instance";
import { type Preferences } from "./preferences";
import { countUnsent, type QueuedDelete } from "./queue/entries";
import { type SessionState } from "./session";
import { toastStore } from "./toast";

const SIGNED_OUT = createStore(() => EMPTY_ACCOUNT);

export function useSession<Value>(
  select: (state: SessionState) => Value,
): Value {
  return useStore(session.store, select);
}

function useAccount<Value>(select: (state: AccountState) => Value): Value {
  return useStore(
    useSession(({ account }) => account?.store ?? SIGNED_OUT),
    select,
  );
}

export function useToast<Value>(
  select: (state: { message: string | null }) => Value,
): Value {
  return useStore(toastStore, select);
}

export function useUser(): User {
  const user = useSession((state) => state.user);
  // Signed-in screens render once more after a sign-out, on their way out.
  const [firstUser] = useState(user);
  const shown = user ?? firstUser;
  if (!shown) throw new Error("This screen needs a signed-in user.");
  return shown;
}

export function useReconnects(): number {
  return useSession(({ reconnects }) => reconnects);
}

export function usePreferences<Value>(
  select: (preferences: Preferences) => Value,
): Value {
  return useAccount(({ preferences }) => select(preferences));
}

/** `battles` is null until the list is first known. */
export function useBattleList(): {
  battles: ListedBattle[] | null;
  hasMore: boolean;
  error: string | null;
} {
  const { id } = useUser();
  const { isListKnown, listCursor, listError, ...held } = useAccount(
    useShallow(
      ({ battles, summaries, isListKnown, listCursor, listError }) => ({
        battles,
        summaries,
        isListKnown,
        listCursor,
        listError,
      }),
    ),
  );
  const battles = listBattles(held, id);
  return {
    battles: isListKnown || battles.length > 0 ? battles : null,
    hasMore: Boolean(listCursor),
    error: listError,
  };
}

export function useBattle(battleId: string): Battle | undefined {
  return useAccount(({ battles }) => battles[battleId]?.battle);
}

export function useBattleError(battleId: string): string | undefined {
  return useAccount(({ battleErrors }) => battleErrors[battleId]);
}

export function useBattleVersion(battleId: string): number | undefined {
  return useAccount(({ battles }) => battles[battleId]?.version);
}

/** When the server was last heard from, while it can't be reached. */
export function useOfflineSince(battleId: string): number | undefined {
  return useAccount(({ battles }) =>
    battles[battleId]?.isOffline ? battles[battleId].updatedAt : undefined,
  );
}

/** Why the user is no longer in this battle. */
export function useRemoval(battleId: string): string | undefined {
  return useAccount(({ battles }) => battles[battleId]?.removal);
}

/** The server has heard that this device has sent everything for the ended battle. */
export function useHasReported(battleId: string): boolean {
  return useAccount(({ reported }) => reported[battleId] ?? false);
}

/** With names as they are shown: no two alike, and the user's own as it is now. */
export function useLeaderboard(battleId: string): Participant[] {
  const { id, displayName } = useUser();
  const leaderboard = useAccount(
    ({ battles }) => battles[battleId]?.leaderboard,
  );
  return withDistinctNames(
    (leaderboard ?? []).map((row) =>
      row.userId === id ? { ...row, displayName } : row,
    ),
  );
}

/** Redraws only when one of these rows changes. */
export function useOwnSets(battleId: string, exerciseId?: string): OwnSet[] {
  return useAccount(
    useShallow((state) => ownSets(state, battleId, exerciseId)),
  );
}

/** The user's standing once everything waiting is sent. */
export function useOwnTally(battle: Battle): Tally {
  return useAccount((state) => ownStanding(state, battle.id).tally);
}

export function useUnsentCount(battleId?: string): number {
  return useAccount(({ entries, battles }) =>
    battleId && battles[battleId]?.removal ? 0 : countUnsent(entries, battleId),
  );
}

export function useRefusedCount(battleId: string): number {
  return useAccount((state) =>
    state.entries.some((entry) => entry.battleId === battleId)
      ? ownSets(state, battleId).filter(({ reason }) => reason).length
      : 0,
  );
}

export type UndoableDelete = Pick<
  QueuedDelete,
  "setId" | "exerciseId" | "weightKg" | "reps"
>;

export function useUndoableDeletes(battleId: string): UndoableDelete[] {
  return useAccount(
    useShallow(({ undoable }) =>
      undoable.filter((entry) => entry.battleId === battleId),
    ),
  );
}
