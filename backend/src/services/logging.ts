import { type SavedSet } from "@workout-battle/core";
import { batched } from "../batching";
import { accepted, ApiError } from "../errors";
import { seatIn, type SetRecord } from "../model/battle";
import { setEntryOf, standingsOf } from "../model/views";
import { findSets, insertSets } from "../repositories/sets";
import { type Work } from "./battleStore";
import { type Context, type Outcome } from "./context";
import { withdrawSet } from "./deleting";
import { requireOwnRepeat, type SetRequest, takeSet } from "./setRules";

export type LogSet = (request: SetRequest) => Promise<Outcome<SavedSet>>;

interface Staged {
  created: boolean;
  set: SetRecord;
}

function stage(
  work: Work,
  known: Map<string, SetRecord>,
  request: SetRequest,
): Staged {
  const seat = seatIn(work.get(request.battleId), request.userId);
  const earlier = known.get(request.set.id);
  if (earlier) {
    requireOwnRepeat(earlier, request);
    return { created: false, set: earlier };
  }
  const { set, battle } = accepted(takeSet(seat, request.set, work.now));
  work.put(battle);
  known.set(set.id, set);
  return { created: true, set };
}

async function logTogether(
  work: Work,
  requests: SetRequest[],
): Promise<(Outcome<SavedSet> | ApiError)[]> {
  await work.lock(requests.map(({ battleId }) => battleId));
  const stored = await findSets(
    work.trx,
    requests.map(({ set }) => set.id),
  );
  const known = new Map(stored.map((set) => [set.id, set]));

  const results = requests.map((request) => {
    try {
      return stage(work, known, request);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });
  await insertSets(work.trx, [...known.values()].slice(stored.length));

  // Answers are made last: a version must stand for one leaderboard only.
  return results.map((result) => {
    if (result instanceof ApiError) return result;
    const { created, set } = result;
    const { battle } = seatIn(work.get(set.battleId), set.userId);
    return {
      created,
      answer: { ...standingsOf(battle, work.now), set: setEntryOf(set) },
    };
  });
}

/** Sets that wait together share one transaction, and each is answered only after its commit. */
export function createSetLogger(context: Context): LogSet {
  const log = batched<SetRequest, Outcome<SavedSet>>((requests) =>
    context.store.transact((work) => logTogether(work, requests)),
  );
  return (request) =>
    request.set.deletedAt === undefined
      ? log(request)
      : withdrawSet(context, request);
}
