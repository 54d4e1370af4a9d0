import {
  type Progress,
  scoreOf,
  type SetEntry,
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

function perBattle(groups: WeightGroup[]): Progress["battles"] {
  const battles = new Map<string, { heaviest: WeightGroup; volume: bigint }>();
  for (const group of groups) {
    const battle = battles.get(group.battleId) ?? {
      heaviest: group,
      volume: 0n,
    };
    battle.volume += BigInt(toQuanta(group.weightKg)) * BigInt(group.totalReps);
    battles.set(group.battleId, battle);
  }
  return [...battles.values()].map(({ heaviest, volume }) => ({
    battleId: heaviest.battleId,
    name: heaviest.name,
    startAt: isoTime(heaviest.startAt),
    bestWeightKg: heaviest.weightKg,
    bestReps: heaviest.bestReps,
    volumeKg: scoreOf("max_volume", volume),
  }));
}

export async function readProgress(
  { db }: Context,
  userId: string,
  exerciseId: string,
): Promise<Progress> {
  const [groups, lastSet] = await Promise.all([
    findWeightGroups(db, userId, exerciseId),
    findLastSet(db, userId, exerciseId),
  ]);
  const battles = perBattle(groups);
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
