import {
  type Battle,
  type NewBattle,
  type Participant,
} from "@workout-battle/core/rules";
import { useDeferredValue } from "react";
import { NO_BATTLES } from "@/sync/battleCache";
import { client, currentAccount, followAccount } from "./client";

export const useBattles = followAccount(({ cache }) => cache.store, NO_BATTLES);

const NOBODY: Participant[] = [];

/** Read where it is shown, so that a rival's set redraws nothing else, and yields to a tap. */
export function useLeaderboard(battleId: string): Participant[] {
  return useDeferredValue(
    useBattles(({ byId }) => byId[battleId]?.leaderboard ?? NOBODY),
  );
}

/** Keeps a battle current until the result is called. */
export function watchBattle(battleId: string): () => void {
  return currentAccount()?.watchBattle(battleId) ?? (() => undefined);
}

/** Never throws: trouble shows in `errors`. */
export async function refreshBattle(battleId: string): Promise<void> {
  await currentAccount()?.watcher.refresh(battleId);
}

export async function createBattle(battle: NewBattle): Promise<string> {
  return client.account.createBattle(battle);
}

export async function joinBattle(code: string): Promise<string> {
  return client.account.joinBattle(code);
}

export async function startBattle(battleId: string): Promise<void> {
  await client.account.startBattle(battleId);
}

export async function cancelBattle(battleId: string): Promise<void> {
  await client.account.cancelBattle(battleId);
}

export const useBattle = (id: string): Battle | undefined =>
  useBattles(({ byId }) => byId[id]?.battle);
export const useBattleError = (id: string): string | undefined =>
  useBattles(({ errors }) => errors[id]);
export const useBattleVersion = (id: string): number | undefined =>
  useBattles(({ byId }) => byId[id]?.version);
export const useOfflineSince = (id: string): number | undefined =>
  useBattles(({ offline, byId }) =>
    offline[id] ? byId[id]?.updatedAt : undefined,
  );
