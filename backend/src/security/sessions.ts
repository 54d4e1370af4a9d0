import { DAY_MS, MINUTE_MS } from "@workout-battle/core";
import { createHash, randomBytes } from "node:crypto";
import { batched } from "../batching";
import { type Db, type SessionRow } from "../db/tables";
import { ApiError } from "../errors";
import {
  findSessions,
  findSessionsOf,
  insertSession,
  removeSessionsUnusedSince,
  touchSessions,
} from "../repositories/sessions";

const SESSION_LIFE_MS = 30 * DAY_MS;
/** A session's last use is written at most this often. */
const TOUCH_EVERY_MS = MINUTE_MS;

export interface Caller {
  userId: string;
  tokenHash: string;
}

export type Authenticate = (token: string | undefined) => Promise<Caller>;

/** Tokens and device keys are long and random, so a fast hash is enough. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}

export function signedOut(): ApiError {
  return new ApiError(401, "Sign in to continue.");
}

export async function openSession(
  trx: Db,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await removeSessionsUnusedSince(trx, userId, now - SESSION_LIFE_MS);
  await insertSession(trx, {
    token_hash: hashSecret(token),
    user_id: userId,
    last_used_at: now,
  });
  return token;
}

export async function findLiveSessions(
  db: Db,
  tokenHashes: readonly string[],
  now: number,
): Promise<Map<string, SessionRow>> {
  const sessions = await findSessions(db, tokenHashes);
  const live = sessions.filter(
    (session) => now - session.last_used_at <= SESSION_LIFE_MS,
  );
  return new Map(live.map((session) => [session.token_hash, session]));
}

/** Whether another of the caller's sessions may have been used since then. */
export async function wasUsedElsewhere(
  db: Db,
  { userId, tokenHash }: Caller,
  since: number,
): Promise<boolean> {
  return (await findSessionsOf(db, userId)).some(
    (session) =>
      session.token_hash !== tokenHash &&
      session.last_used_at + TOUCH_EVERY_MS > since,
  );
}

/**
 * Nothing is cached, so no session outlives its sign-out in any process.
 * Requests that wait together share one query instead.
 */
export function createAuthenticator(db: Db, clock: () => number): Authenticate {
  const lookUp = batched<string, Caller>(async (tokenHashes) => {
    const now = clock();
    const live = await findLiveSessions(db, tokenHashes, now);
    const stale = [...live.values()].filter(
      (session) => now - session.last_used_at >= TOUCH_EVERY_MS,
    );
    await touchSessions(
      db,
      stale.map((session) => session.token_hash),
      now,
    );
    return tokenHashes.map((tokenHash) => {
      const session = live.get(tokenHash);
      return session ? { userId: session.user_id, tokenHash } : signedOut();
    });
  });
  return (token) =>
    token ? lookUp(hashSecret(token)) : Promise.reject(signedOut());
}
