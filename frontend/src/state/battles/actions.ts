import {
  type Battle,
  type BattlePlan,
  LOBBY_MINUTES,
  MINUTE_MS,
  type NewBattle,
} from "@workout-battle/core/rules";
import { isRefusal } from "@/api/errors";
import { type Account } from "@/state/account";
import { undoTimeLeft } from "@/state/queue/entries";
import { sendQueue } from "@/state/queue/send";
import { askAbout, meansRemoval, refreshBattle } from "./fetch";
import { refreshBattleList } from "./list";
import { dropBattle } from "./store";

export const EARLIER_PLAN_STANDS =
  "Your first try had already gone through and started, without your later changes.";

function planText({
  name,
  mode,
  durationMinutes,
  exerciseIds,
  targets,
  repsOnly = false,
}: BattlePlan): string {
  const lifts = exerciseIds.map((id) => {
    const target = targets?.[id];
    return [id, target?.sets, target?.minReps, target?.minWeightKg];
  });
  return JSON.stringify([name, mode, durationMinutes, lifts, repsOnly]);
}

function followsPlan(battle: Battle, plan: BattlePlan): boolean {
  const startAt = plan.startAt
    ? Date.parse(plan.startAt)
    : Date.parse(battle.createdAt) + LOBBY_MINUTES * MINUTE_MS;
  return (
    planText(battle) === planText(plan) &&
    Date.parse(battle.startAt) === startAt
  );
}

export async function createBattle(
  account: Account,
  { id, ...plan }: NewBattle,
): Promise<string> {
  const { battle } = await askAbout(account, id, () =>
    account.api.battles.create({ id, ...plan }),
  );
  // An earlier Create had arrived and only its answer was lost, and the host has changed the plan since.
  if (!followsPlan(battle, plan)) {
    await editBattle(account, id, plan).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      account.device.tellUser(EARLIER_PLAN_STANDS);
    });
  }
  return id;
}

export async function editBattle(
  account: Account,
  battleId: string,
  plan: BattlePlan,
): Promise<void> {
  await askAbout(account, battleId, () =>
    account.api.battles.edit(battleId, plan),
  );
}

export async function startBattle(
  account: Account,
  battleId: string,
): Promise<void> {
  await askAbout(account, battleId, () => account.api.battles.start(battleId));
}

export async function cancelBattle(
  account: Account,
  battleId: string,
): Promise<void> {
  await askAbout(account, battleId, () => account.api.battles.cancel(battleId));
}

export async function joinBattle(
  account: Account,
  code: string,
): Promise<string> {
  const standings = await account.api.battles.join(code);
  const { id } = standings.battle;
  await askAbout(account, id, async () => standings);
  // Sets that waited while the user was out of this battle can go now.
  void sendQueue(account);
  return id;
}

export async function leaveBattle(
  account: Account,
  battleId: string,
): Promise<void> {
  // The server keeps the sets that it has for a return, so waiting sets and deletes go first.
  const undos = account.state.undoable.filter(
    (entry) => entry.battleId === battleId,
  );
  for (const entry of undos)
    await new Promise((resolve) =>
      setTimeout(resolve, undoTimeLeft(entry, account.clock.now())),
    );
  await sendQueue(account);
  await account.api.battles
    .removeParticipant(battleId, account.userId)
    .catch((error: unknown) => {
      if (!meansRemoval(error)) throw error;
    });
  if (account.state.entries.some((entry) => entry.battleId === battleId))
    await refreshBattle(account, battleId);
  else await forgetBattle(account, battleId);
}

export async function removeParticipant(
  account: Account,
  battleId: string,
  userId: string,
): Promise<void> {
  await account.api.battles.removeParticipant(battleId, userId);
  await refreshBattle(account, battleId);
}

/** Dismisses a battle that the user is no longer in, with whatever waited to be sent to it. */
export async function forgetBattle(
  account: Account,
  battleId: string,
): Promise<void> {
  await account.queue.remove(
    ...account.state.entries.filter((entry) => entry.battleId === battleId),
  );
  await dropBattle(account, battleId);
  void refreshBattleList(account);
}
