// Deletes, withdrawals and corrections: the writes that take a set back, and so count the rest afresh.
import {
  earliestStamp,
  judgeCorrection,
  judgeDelete,
  judgeSet,
  type NewSet,
  type Occasion,
  type SavedSet,
  type Standings,
  type Writer,
} from "@workout-battle/core";
import { accepted, ApiError, invalidField } from "../errors";
import {
  type BattleRecord,
  type Seat,
  seatIn,
  type SetRecord,
} from "../model/battle";
import { occasionOf } from "../model/timing";
import { savedSetOf, standingsOf } from "../model/views";
import {
  findSets,
  findSurvivingSets,
  insertSets,
  markSetDeleted,
} from "../repositories/sets";
import { type Caller } from "../security/sessions";
import { type Work } from "./battleStore";
import { type Context, type Outcome } from "./context";
import {
  belongsTo,
  newSetRecord,
  recounted,
  requireFittingExercise,
  requireOwnRepeat,
  type SetRequest,
  stampOf,
  withSet,
  writerOf,
} from "./setRules";

/** One participant's changes to their sets in a locked battle. Nothing shows until `finish`. */
class Revision {
  readonly occasion: Occasion;
  readonly writer: Writer;
  private needsRecount = false;

  private constructor(
    private readonly work: Work,
    public seat: Seat,
    caller: Caller,
  ) {
    this.occasion = occasionOf(seat.battle, work.now);
    this.writer = writerOf(seat, caller);
  }

  static async begin(
    work: Work,
    caller: Caller,
    battleId: string,
  ): Promise<Revision> {
    const [battle] = await work.lock([battleId]);
    return new Revision(work, seatIn(battle, caller.userId), caller);
  }

  async find(setId: string): Promise<SetRecord | undefined> {
    return (await findSets(this.work.trx, [setId]))[0];
  }

  stampOf(time: string | undefined): number {
    return stampOf(time, this.occasion.now);
  }

  record(request: NewSet, loggedAt: number): SetRecord {
    return newSetRecord(this.seat, request, {
      loggedAt,
      receivedAt: this.occasion.now,
    });
  }

  async store(set: SetRecord): Promise<SetRecord> {
    this.seat = seatIn(withSet(this.seat, set), set.userId);
    await insertSets(this.work.trx, [set]);
    return set;
  }

  async strikeOut(set: SetRecord): Promise<void> {
    await markSetDeleted(this.work.trx, set.id);
    this.needsRecount = true;
  }

  /** Strikes the set out, if a delete made at that time is allowed. A repeat changes nothing. */
  async delete(set: SetRecord, stamp: string | undefined): Promise<void> {
    if (set.deleted) return;
    const stamps = { loggedAt: set.loggedAt, deletedAt: this.stampOf(stamp) };
    accepted(judgeDelete(this.occasion, this.writer, stamps));
    await this.strikeOut(set);
  }

  async finish(): Promise<BattleRecord> {
    const { work, seat } = this;
    if (!this.needsRecount) return work.put(seat.battle);
    const surviving = await findSurvivingSets(
      work.trx,
      seat.battle.id,
      seat.member.userId,
    );
    return work.put(recounted(seat, surviving));
  }
}

export function deleteSet(
  { store }: Context,
  caller: Caller,
  setId: string,
  deletedAt?: string,
): Promise<Standings> {
  return store.transact(async (work) => {
    const [found] = await findSets(work.trx, [setId]);
    if (found?.userId !== caller.userId) throw new ApiError("set_not_found");
    const revision = await Revision.begin(work, caller, found.battleId);
    // Read again: a repeat of this request may have deleted it before we had the lock.
    await revision.delete((await revision.find(setId)) ?? found, deletedAt);
    return standingsOf(await revision.finish(), work.now);
  });
}

/** A set that was taken back before it arrived is stored as deleted, so that a delayed attempt can't count. */
function withdraw(revision: Revision, request: NewSet): Promise<SetRecord> {
  const { occasion, writer } = revision;
  const verdict = judgeSet(
    occasion,
    writer,
    revision.stampOf(request.loggedAt),
  );
  if (verdict.ok)
    return revision.store(revision.record(request, verdict.loggedAt));
  throw new ApiError(
    occasion.state === "lobby" ? "not_started" : "set_not_found",
  );
}

/** The same for a set that was corrected before it arrived. Only its id and time are known. */
function storeUnseenOriginal(
  revision: Revision,
  correction: NewSet,
  id: string,
  correctedAt: number,
): Promise<SetRecord> {
  const loggedAt = Math.max(
    earliestStamp(revision.occasion, revision.writer),
    Math.min(revision.stampOf(correction.replacesLoggedAt), correctedAt),
  );
  return revision.store({
    ...revision.record(correction, loggedAt),
    id,
    deleted: true,
  });
}

/** Puts the new set in the old one's place. With `deletedAt`, neither is left. */
async function correct(
  revision: Revision,
  request: NewSet,
  replaces: string,
): Promise<SetRecord> {
  const known = await revision.find(replaces);
  if (known ? !belongsTo(known, revision.seat) : !request.replacesLoggedAt)
    throw new ApiError("set_not_found");
  if (known && known.exerciseId !== request.exerciseId)
    throw invalidField("replaces", "A correction keeps the set's exercise.");

  const isWithdrawn = request.deletedAt !== undefined;
  if (known && isWithdrawn) await revision.delete(known, request.deletedAt);
  const { loggedAt } = accepted(
    judgeCorrection(revision.occasion, revision.writer, {
      loggedAt: known?.loggedAt ?? -Infinity,
      correctedAt: revision.stampOf(request.loggedAt),
    }),
  );
  if (known && !isWithdrawn) {
    // Two devices corrected the same set. If both went through, it would count twice.
    if (known.deleted) throw new ApiError("set_gone");
    await revision.strikeOut(known);
  }
  const { placedAt, ordinal } =
    known ?? (await storeUnseenOriginal(revision, request, replaces, loggedAt));
  return revision.store({
    ...revision.record(request, loggedAt),
    replaces,
    placedAt,
    ordinal,
  });
}

/** A posted set that has `replaces`, `deletedAt` or both. */
export function reviseSet(
  { store }: Context,
  { caller, battleId, set: request }: SetRequest,
): Promise<Outcome<SavedSet>> {
  return store.transact(async (work) => {
    const revision = await Revision.begin(work, caller, battleId);
    const known = await revision.find(request.id);
    let set: SetRecord;
    if (known) {
      requireOwnRepeat(known, revision.seat);
      if (request.deletedAt) await revision.delete(known, request.deletedAt);
      set = request.deletedAt ? { ...known, deleted: true } : known;
    } else {
      requireFittingExercise(revision.seat.battle, request);
      set = request.replaces
        ? await correct(revision, request, request.replaces)
        : await withdraw(revision, request);
    }
    return {
      created: !known,
      answer: savedSetOf(await revision.finish(), set, work.now),
    };
  });
}
