import { type Standings, tallySets, scoreOf } from "@workout-battle/core/rules";
import { hasCode, isRefusal, messageOf } from "@/api/errors";
import { type Account } from "@/state/account";
import {
  changeBattle,
  dropBattle,
  saveSets,
  saveStandings,
  setReported,
  takeSets,
  takeStandings,
  trimBattles,
} from "./store";

export function meansRemoval(error: unknown): boolean {
  return hasCode(
    error,
    "battle_not_found",
    "left_battle",
    "removed_from_battle",
  );
}

/** Makes a request about a battle, and takes the standings in its answer. */
export async function askAbout<Answer extends Standings>(
  account: Account,
  battleId: string,
  request: () => Promise<Answer>,
): Promise<Answer> {
  const before = account.state.battles[battleId];
  const versionAsked = before?.version ?? 0;
  const answer = await request().catch(async (error: unknown) => {
    if (meansRemoval(error))
      await takeRemoval(account, battleId, error, versionAsked);
    throw error;
  });
  // An answer may be overtaken on its way, but it is never older than what was
  // known before asking, unless the server has been restored from a backup.
  if (answer.version < versionAsked) {
    changeBattle(account, battleId, {
      version: answer.version,
      setsVersion: -1,
    });
    setReported(account, battleId, false);
    void refreshBattle(account, battleId);
  }
  takeStandings(account, answer);
  if (before?.removal) changeBattle(account, battleId, { removal: undefined });
  if (!before || before.removal) account.feeds.get(battleId)?.feed.retryNow();
  await saveStandings(account, battleId);
  return answer;
}

/** The battle stays listed, with the reason, if the user did not choose this or has sets waiting in it. */
async function takeRemoval(
  account: Account,
  battleId: string,
  error: unknown,
  versionAsked: number,
): Promise<void> {
  const { battles, entries } = account.state;
  const held = battles[battleId];
  // This refusal may have crossed the answer to joining again.
  if (held && held.version > versionAsked)
    return void refreshBattle(account, battleId);
  // The server would refuse every new socket.
  account.feeds.get(battleId)?.feed.close();
  const wasRemoved = hasCode(error, "removed_from_battle");
  if (
    !held ||
    !(wasRemoved || entries.some((entry) => entry.battleId === battleId))
  )
    return dropBattle(account, battleId);
  if (held.removal) return;
  if (wasRemoved)
    account.device.tellUser(`The host removed you from ${held.battle.name}.`);
  changeBattle(account, battleId, { removal: messageOf(error) });
  await saveStandings(account, battleId);
}

function setError(
  { store, state }: Account,
  battleId: string,
  message?: string,
): void {
  if (state.battleErrors[battleId] !== message)
    store.setState({
      battleErrors: { ...state.battleErrors, [battleId]: message },
    });
}

export function setOffline(
  account: Account,
  battleId: string,
  isOffline: boolean,
): void {
  if (isOffline && !account.feeds.has(battleId)) return;
  if (isOffline !== (account.state.battles[battleId]?.isOffline ?? false))
    changeBattle(account, battleId, { isOffline });
}

/** Never throws: trouble shows in `battleErrors`. */
export function refreshBattle(
  account: Account,
  battleId: string,
): Promise<void> {
  return account.tasks.run(`battle ${battleId}`, async () => {
    try {
      const { version, sets } = await askAbout(account, battleId, () =>
        account.api.battles.get(battleId),
      );
      if (takeSets(account, battleId, version, sets))
        await saveSets(account, battleId);
      else checkOwnSets(account, battleId);
      setError(account, battleId);
      await trimBattles(account);
    } catch (error) {
      setError(account, battleId, messageOf(error));
      if (!isRefusal(error) && !account.feeds.get(battleId)?.feed.isConnected())
        setOffline(account, battleId, true);
    }
  });
}

/** Own sets that don't add up to the user's row were changed on another device, or their answer was lost. */
export function checkOwnSets(account: Account, battleId: string): void {
  const held = account.state.battles[battleId];
  const own = held?.leaderboard.find(({ userId }) => userId === account.userId);
  if (!held || !own) return;
  const { reps, points } = tallySets(
    held.battle,
    held.sets.map((set) => ({ ...set, loggedAt: 0 })),
  );
  if (own.reps !== reps || own.score !== scoreOf(held.battle.mode, points))
    void refreshBattle(account, battleId);
}
