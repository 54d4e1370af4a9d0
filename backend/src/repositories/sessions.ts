import { inChunks } from "../batching";
import { type Db, type SessionRow } from "../db/tables";

export async function insertSession(
  trx: Db,
  session: SessionRow,
): Promise<void> {
  await trx.insertInto("sessions").values(session).execute();
}

/** Signed-out sessions are left out. */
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
        .where("signed_out", "=", 0)
        .execute()),
    );
  }
  return sessions;
}

/** Signed-out sessions are included. */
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

export async function markSignedOut(
  db: Db,
  tokenHash: string,
  deviceId: string,
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ signed_out: 1, device_id: deviceId })
    .where("token_hash", "=", tokenHash)
    .execute();
}

export async function removeSessions(
  db: Db,
  tokenHashes: readonly string[],
): Promise<void> {
  for (const chunk of inChunks(tokenHashes)) {
    await db.deleteFrom("sessions").where("token_hash", "in", chunk).execute();
  }
}

export async function removeSessionsUnusedSince(
  db: Db,
  time: number,
): Promise<void> {
  await db.deleteFrom("sessions").where("last_used_at", "<", time).execute();
}
