import { toQuanta } from "@workout-battle/core";
import { type Kysely, sql } from "kysely";

const BATTLES_PER_PAGE = 200;

interface Seat {
  battle_id: string;
  user_id: string;
  tally: string;
  mode: string;
  exercise_ids: string;
}

/** One participant's surviving sets of one exercise at one weight. */
interface Lifts {
  battle_id: string;
  user_id: string;
  exercise_id: string;
  weight_kg: number;
  reps: number;
  after_end: number;
  last_at: number;
}

interface ReleasedTally {
  points: string;
  reps: number;
  marks: Record<string, { points: number }[]>;
}

function total(values: bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

/**
 * The tally with a subtotal for each exercise. Its score and times stay as they
 * are, so no result can change. A deleted account has no sets left to go by:
 * its tally is split as far as the tally itself tells.
 */
function split(seat: Seat, lifts: Lifts[]): string {
  const tally = JSON.parse(seat.tally) as ReleasedTally;
  const exerciseIds = JSON.parse(seat.exercise_ids) as string[];
  const byExercise: Record<string, { points: string; reps: number }> = {};
  for (const exerciseId of exerciseIds) {
    const own = lifts.filter((lift) => lift.exercise_id === exerciseId);
    const points = total(
      seat.mode === "max_volume"
        ? own.map(
            (lift) => BigInt(toQuanta(lift.weight_kg)) * BigInt(lift.reps),
          )
        : (tally.marks[exerciseId] ?? []).map((mark) => BigInt(mark.points)),
    );
    const subtotal =
      exerciseIds.length === 1
        ? { points: tally.points, reps: tally.reps }
        : {
            points: String(points),
            reps: own.reduce((sum, { reps }) => sum + reps, 0),
          };
    if (subtotal.reps > 0 || subtotal.points !== "0")
      byExercise[exerciseId] = subtotal;
  }
  return JSON.stringify({ ...tally, byExercise });
}

async function splitPage(
  db: Kysely<unknown>,
  battleIds: string[],
): Promise<void> {
  const seats = await sql<Seat>`
    select battle_id, user_id, tally, mode, exercise_ids
    from participants join battles on id = battle_id
    where battle_id in (${sql.join(battleIds)})`.execute(db);
  const lifts = await sql<Lifts>`
    select battle_id, user_id, exercise_id, weight_kg, sum(reps) as reps,
      count(*) filter (where received_at > end_at) as after_end, max(received_at) as last_at
    from sets join battles on battles.id = battle_id
    where battle_id in (${sql.join(battleIds)}) and deleted = 0
    group by battle_id, user_id, exercise_id, weight_kg`.execute(db);

  const liftsBySeat = new Map<string, Lifts[]>();
  for (const lift of lifts.rows) {
    const key = lift.battle_id + lift.user_id;
    liftsBySeat.set(key, [...(liftsBySeat.get(key) ?? []), lift]);
  }
  for (const seat of seats.rows) {
    const own = liftsBySeat.get(seat.battle_id + seat.user_id) ?? [];
    await sql`update participants
      set tally = ${split(seat, own)},
        sets_after_end = ${own.reduce((sum, lift) => sum + lift.after_end, 0)},
        last_set_at = ${Math.max(0, ...own.map((lift) => lift.last_at))}
      where battle_id = ${seat.battle_id} and user_id = ${seat.user_id}`.execute(
      db,
    );
  }
}

/** Gives every participant their figures by exercise, and their count of sets that arrived after the end. */
export async function splitTallies(db: Kysely<unknown>): Promise<void> {
  let lastId: string | undefined = "";
  while (lastId !== undefined) {
    const { rows } = await sql<{ id: string }>`
      select id from battles where id > ${lastId} order by id limit ${BATTLES_PER_PAGE}`.execute(
      db,
    );
    const ids: string[] = rows.map(({ id }) => id);
    if (ids.length > 0) await splitPage(db, ids);
    lastId = ids.at(-1);
  }
}
