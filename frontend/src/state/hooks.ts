import { NavigationContext } from "@react-navigation/native";
import {
  type Battle,
  type Lift,
  type Participant,
  type Tally,
  type User,
} from "@workout-battle/core/rules";
import { useContext, useState, useSyncExternalStore } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { type AccountState, EMPTY_ACCOUNT } from "./account";
import { listBattles, type ListedBattle } from "./battles/list";
import { shownLeaderboard } from "./battles/names";
import { liftHistory, type OwnSet, ownSets, ownStanding } from "./battles/sets";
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

/** A screen that is out of sight, such as Battles under a live battle, is not redrawn until it is back. */
function useAccount<Value>(select: (state: AccountState) => Value): Value {
  const store = useSession(({ account }) => account?.store ?? SIGNED_OUT);
  const screen = useContext(NavigationContext);
  const subscribe = (redraw: () => void): (() => void) => {
    const stopOnFocus = screen?.addListener("focus", redraw);
    const stopOnChange = store.subscribe(() => {
      if (screen?.isFocused() !== false) redraw();
    });
    return () => {
      stopOnFocus?.();
      stopOnChange();
    };
  };
  return useSyncExternalStore(subscribe, () => select(store.getState()));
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

export function useLeaderboard(battleId: string): Participant[] {
  const user = useUser();
  return useAccount(({ battles }) =>
    shownLeaderboard(battles[battleId]?.leaderboard, user),
  );
}

/** Redraws only when one of these rows changes. */
export function useOwnSets(battleId: string, exerciseId?: string): OwnSet[] {
  return useAccount((state) => ownSets(state, battleId, exerciseId));
}

export function useLastLift(
  battleId: string,
  exerciseId: string,
): Lift | undefined {
  return useAccount(
    useShallow((state) => {
      const last = liftHistory(state, battleId, exerciseId).at(-1);
      return last && { weightKg: last.weightKg, reps: last.reps };
    }),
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
