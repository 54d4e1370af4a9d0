import { type Db } from "../db/tables";
import { OPEN_POSITIONS_FROM } from "./battleRows";

export interface ListPlace {
  position: number;
  battleId: string;
}

export interface OpenBattle {
  id: string;
  hostId: string;
  dueAt: number | null;
}

/** The battles that are stored as open. Some may have run out of time since. */
export function findOpenBattles(db: Db, userId: string): Promise<OpenBattle[]> {
  return db
    .selectFrom("participants")
    .innerJoin("battles", "battles.id", "participants.battle_id")
    .select(["battles.id", "host_id as hostId", "due_at as dueAt"])
    .where("user_id", "=", userId)
    .where("list_position", ">=", OPEN_POSITIONS_FROM)
    .where("departure", "is", null)
    .execute();
}

/** Battles that ended after `since`, and that the user has not yet reported on from every device. */
export async function findUnreportedBattleIds(
  db: Db,
  userId: string,
  since: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom("participants")
    .select("battle_id")
    .where("user_id", "=", userId)
    .where("list_position", ">", since)
    .where("list_position", "<", OPEN_POSITIONS_FROM)
    .where("departure", "is", null)
    .where("synced", "=", 0)
    .execute();
  return rows.map((row) => row.battle_id);
}

/** Those that the user has left are included. */
export async function findAllBattleIds(
  db: Db,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("participants")
    .select("battle_id")
    .where("user_id", "=", userId)
    .execute();
  return rows.map((row) => row.battle_id);
}

/** Live battles, newest first; lobbies, the next to start first; then ended ones, newest first. */
export function findListPlaces(
  db: Db,
  userId: string,
  after: ListPlace | undefined,
  limit: number,
): Promise<ListPlace[]> {
  const query = db
    .selectFrom("participants")
    .select(["list_position as position", "battle_id as battleId"])
    .where("user_id", "=", userId)
    .where("departure", "is", null)
    .orderBy("list_position", "desc")
    .orderBy("battle_id", "desc")
    .limit(limit);
  if (!after) return query.execute();
  return query
    .where((eb) =>
      eb(
        eb.refTuple("list_position", "battle_id"),
        "<",
        eb.tuple(after.position, after.battleId),
      ),
    )
    .execute();
}
