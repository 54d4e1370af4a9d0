import { inChunks } from "../batching";
import { type Db, type SessionRow } from "../db/tables";

export async function insertSession(
  trx: Db,
  session: SessionRow,
): Promise<void> {
  await trx.insertInto("sessions").values(session).execute();
}

export async function findSessions(
  db: Db,
  tokenHashes: readonly string[],
): Promise<SessionRow[]> {
  const sessions: SessionRow[] = [];
  for (const chunk of inChunks([...new Set(tokenHashes)])) {
    sessions.push(
      ...(await db
        .selectFrom("sessions")
        .selectAll()
        .where("token_hash", "in", chunk)
        .execute()),
    );
  }
  return sessions;
}

export function findSessionsOf(db: Db, userId: string): Promise<SessionRow[]> {
  return db
    .selectFrom("sessions")
    .selectAll()
    .where("user_id", "=", userId)
    .execute();
}

export async function touchSessions(
  db: Db,
  tokenHashes: readonly string[],
  now: number,
): Promise<void> {
  for (const chunk of inChunks(tokenHashes)) {
    await db
      .updateTable("sessions")
      .set({ last_used_at: now })
      .where("token_hash", "in", chunk)
      .execute();
  }
}

export async function removeSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();
}

export async function removeSessionsUnusedSince(
  trx: Db,
  userId: string,
  time: number,
): Promise<void> {
  await trx
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .where("last_used_at", "<", time)
    .execute();
}
