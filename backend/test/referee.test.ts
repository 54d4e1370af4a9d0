import { type NewSet, scoreOf, type ScoringRules } from "@workout-battle/core";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { refereeStandings, type TypedSet } from "../../core/test/battle/oracle";
import {
  EXERCISE_IDS,
  KINDS,
  versionsOf,
} from "../../core/test/battle/randomBattles";
import { at, liveDuel, testServer } from "./support/server";

const SEEDED = { seed: 2027, numRuns: 12, endOnFailure: true };

/** The generated times are minutes into the battle. */
function stamp(minute: number): string {
  return at(`18:${String(minute).padStart(2, "0")}`);
}

/** A set and its corrections, each naming the one before. */
function requestsFor(set: TypedSet): NewSet[] {
  let replaces: string | undefined;
  return versionsOf(set).map((version) => {
    const request = {
      ...version,
      id: randomUUID(),
      loggedAt: stamp(version.loggedAt),
      replaces,
    };
    replaces = request.id;
    return request;
  });
}

test.each(KINDS)(
  "$name: sets and corrections sent all at once give a referee's standings",
  async ({ rules, typedSets }) => {
    const server = await testServer();
    const sets = fc.array(typedSets, { maxLength: 8, size: "max" });

    async function play(
      plan: ScoringRules,
      annSets: TypedSet[],
      boSets: TypedSet[],
    ): Promise<void> {
      server.setTime(at("17:50"));
      const { ann, bo, id } = await liveDuel(
        { ...plan, exerciseIds: [...EXERCISE_IDS] },
        server,
      );
      // After the end, so that no finish cuts the race short.
      server.setTime(at("19:00"));
      const lifters = [
        { player: ann, userId: ann.id, joinedAt: 0, sets: annSets },
        { player: bo, userId: bo.id, joinedAt: 1, sets: boSets },
      ];
      await Promise.all(
        lifters.flatMap(({ player, sets }) =>
          sets.map(async (set) => {
            for (const request of requestsFor(set))
              expect((await player.tryLog(id, request)).status).toBe(201);
          }),
        ),
      );

      const result = await ann.read(id);
      expect(result.leaderboard).toMatchObject(
        refereeStandings(plan, lifters).map(
          ({ userId, points, reps, finishedAt, byExercise }) => ({
            userId,
            score: scoreOf(plan.mode, points),
            reps,
            finishedAt: finishedAt === null ? null : stamp(finishedAt),
            byExercise: Object.fromEntries(
              Object.entries(byExercise).map(([exerciseId, own]) => [
                exerciseId,
                { score: scoreOf(plan.mode, own.points), reps: own.reps },
              ]),
            ),
          }),
        ),
      );
      expect(result.sets.map(({ placedAt }) => placedAt)).toEqual(
        annSets.map(({ loggedAt }) => stamp(loggedAt)).sort(),
      );
    }

    await fc.assert(fc.asyncProperty(rules, sets, sets, play), SEEDED);
  },
);
