import { judgeSet, type SavedSet } from "@workout-battle/core";
import { batched, lanes } from "../batching";
import { isOutage } from "../db/failures";
import { accepted, ApiError } from "../errors";
import { seatIn, type SetRecord } from "../model/battle";
import { occasionOf } from "../model/timing";
import { savedSetOf } from "../model/views";
import { findSets, insertSets } from "../repositories/sets";
import { type Work } from "./battleStore";
import { type Context, type Outcome } from "./context";
import { reviseSet } from "./revising";
import {
  newSetRecord,
  requireFittingExercise,
  requireOwnRepeat,
  type SetRequest,
  stampOf,
  withSet,
  writerOf,
} from "./setRules";

export type LogSet = (request: SetRequest) => Promise<Outcome<SavedSet>>;

interface Taken {
  created: boolean;
  set: SetRecord;
}

/** Judges one set and counts it. `known` holds the stored sets and those taken before it. */
function take(
  work: Work,
  known: Map<string, SetRecord>,
  { caller, battleId, set: request }: SetRequest,
): Taken {
  const seat = seatIn(work.get(battleId), caller.userId);
  const earlier = known.get(request.id);
  if (earlier) {
    requireOwnRepeat(earlier, seat);
    return { created: false, set: earlier };
  }
  requireFittingExercise(seat.battle, request);
  const occasion = occasionOf(seat.battle, work.now);
  const stampedAt = stampOf(request.loggedAt, occasion.now);
  const { loggedAt } = accepted(
    judgeSet(occasion, writerOf(seat, caller), stampedAt),
  );
  const set = newSetRecord(seat, request, {
    loggedAt,
    receivedAt: occasion.now,
  });
  work.put(withSet(seat, set));
  known.set(set.id, set);
  return { created: true, set };
}

/** Logs sets whose battles are locked. A refusal is that set's own result. */
async function logTogether(
  work: Work,
  requests: SetRequest[],
): Promise<(Outcome<SavedSet> | ApiError)[]> {
  const stored = await findSets(
    work.trx,
    requests.map(({ set }) => set.id),
  );
  const known = new Map(stored.map((set) => [set.id, set]));

  const results = requests.map((request) => {
    try {
      return take(work, known, request);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });
  await insertSets(work.trx, [...known.values()].slice(stored.length));

  // The commit raises each version once, so every answer must show all of the batch's sets.
  return results.map((result) => {
    if (result instanceof ApiError) return result;
    const { created, set } = result;
    const { battle } = seatIn(work.get(set.battleId), set.userId);
    return { created, answer: savedSetOf(battle, set, work.now) };
  });
}

/** An outage or a busy battle would fail each set alone too. Any other failure may be one set's. */
function failsAll(error: unknown): boolean {
  return isOutage(error) || error instanceof ApiError;
}

/**
 * Sets that wait together share one transaction, whatever their battle, and each
 * is answered only after its commit. That transaction waits for no lock: the sets
 * of a battle that something else holds move to a lane of their own.
 */
export function createSetLogger(context: Context): LogSet {
  const { store } = context;

  const logInSharedLane = batched<SetRequest, Outcome<SavedSet> | undefined>(
    (requests) =>
      store.transact(async (work) => {
        const { busyIds } = await work.lockFree(
          requests.map(({ battleId }) => battleId),
        );
        const free = requests.filter(
          ({ battleId }) => !busyIds.includes(battleId),
        );
        const results = await logTogether(work, free);
        const byRequest = new Map(
          free.map((request, index) => [request, results[index]]),
        );
        return requests.map((request) => byRequest.get(request));
      }),
    failsAll,
  );

  const inOwnLane = lanes((battleId) =>
    batched<SetRequest, Outcome<SavedSet>>(
      (requests) =>
        store.transact(async (work) => {
          await work.lock([battleId]);
          return logTogether(work, requests);
        }),
      failsAll,
    ),
  );

  return async (request) => {
    const { replaces, deletedAt } = request.set;
    if (replaces || deletedAt) return reviseSet(context, request);
    return (
      (await logInSharedLane(request)) ??
      inOwnLane(request.battleId, (log) => log(request))
    );
  };
}
