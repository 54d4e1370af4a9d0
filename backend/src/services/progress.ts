import {
  type Progress,
  scoreOf,
  type SetEntry,
  stateAt,
  toQuanta,
} from "@workout-battle/core";
import { isoTime, setEntryOf } from "../model/views";
import {
  findLastSet,
  findLastSets,
  findWeightGroups,
  type WeightGroup,
} from "../repositories/sets";
import { type Context } from "./context";

function perBattle(groups: WeightGroup[], now: number): Progress["battles"] {
  const battles = new Map<
    string,
    { heaviest: WeightGroup; volume: bigint; reps: number }
  >();
  for (const group of groups) {
    const battle = battles.get(group.battleId) ?? {
      heaviest: group,
      volume: 0n,
      reps: 0,
    };
    battle.volume += BigInt(toQuanta(group.weightKg)) * BigInt(group.totalReps);
    battle.reps += group.totalReps;
    battles.set(group.battleId, battle);
  }
  return [...battles.values()].map(({ heaviest, volume, reps }) => ({
    battleId: heaviest.battleId,
    name: heaviest.name,
    state: stateAt(heaviest, now),
    startAt: isoTime(heaviest.startAt),
    endAt: isoTime(heaviest.endAt),
    totalReps: reps,
    bestWeightKg: heaviest.weightKg,
    bestReps: heaviest.bestReps,
    volumeKg: scoreOf("max_volume", volume),
  }));
}

export async function readProgress(
  { db, clock }: Context,
  userId: string,
  exerciseId: string,
): Promise<Progress> {
  const [groups, lastSet] = await Promise.all([
    findWeightGroups(db, userId, exerciseId),
    findLastSet(db, userId, exerciseId),
  ]);
  const battles = perBattle(groups, clock());
  const [best] = battles.toSorted(
    (a, b) => b.bestWeightKg - a.bestWeightKg || b.bestReps - a.bestReps,
  );
  return {
    bestWeightKg: best?.bestWeightKg ?? null,
    bestReps: best?.bestReps ?? null,
    lastSet: lastSet ? setEntryOf(lastSet) : null,
    battles,
  };
}

export async function readLastSets(
  { db }: Context,
  userId: string,
): Promise<SetEntry[]> {
  return (await findLastSets(db, userId)).map(setEntryOf);
}
