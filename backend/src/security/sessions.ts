import {
  DAY_MS,
  LIMITS,
  MINUTE_MS,
  type SignOutRequest,
  SYNC_WINDOW_MS,
} from "@workout-battle/core";
import { createHash, randomBytes } from "node:crypto";
import { batched } from "../batching";
import { isDiskFailure } from "../db/failures";
import { type Db, type SessionRow } from "../db/tables";
import { ApiError } from "../errors";
import {
  findSessions,
  findSessionsOf,
  insertSession,
  markSignedOut,
  removeSessions,
  removeSessionsUnusedSince,
  touchSessions,
} from "../repositories/sessions";

const SESSION_LIFE_MS = 30 * DAY_MS;
/** From the last use of a device to the close of any battle that it can have known of. */
const DEVICE_MEMORY_MS =
  LIMITS.maxStartDelayDays * DAY_MS +
  LIMITS.durationMinutes.max * MINUTE_MS +
  SYNC_WINDOW_MS;
/** A session's last use is written at most this often. */
const TOUCH_EVERY_MS = MINUTE_MS;

export interface Caller {
  userId: string;
  tokenHash: string;
  deviceId: string;
}

export type Authenticate = (token: string | undefined) => Promise<Caller>;

/** Tokens and device keys are long and random, so a fast hash is enough. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}

function deviceOf(session: SessionRow): string {
  return session.device_id ?? session.token_hash;
}

export async function openSession(
  trx: Db,
  { userId, deviceId }: { userId: string; deviceId: string | undefined },
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await insertSession(trx, {
    token_hash: hashSecret(token),
    user_id: userId,
    device_id: deviceId ?? null,
    created_at: now,
    last_used_at: now,
    signed_out: 0,
  });
  return token;
}

/** The token stops working. The session's row stays for as long as sets may wait on its device. */
export async function endSession(
  trx: Db,
  caller: Caller,
  { idle, deviceId = caller.deviceId }: SignOutRequest,
): Promise<void> {
  await markSignedOut(trx, caller.tokenHash, deviceId);
  if (!idle) return;
  const sessions = await findSessionsOf(trx, caller.userId);
  const ending = sessions.find(
    ({ token_hash }) => token_hash === caller.tokenHash,
  );
  // A sign-out made offline may arrive after the device's next session, of which it says nothing.
  const spent = sessions.filter(
    (session) =>
      session.signed_out === 1 &&
      deviceOf(session) === deviceId &&
      session.created_at <= (ending?.created_at ?? -1),
  );
  await removeSessions(
    trx,
    spent.map(({ token_hash }) => token_hash),
  );
}

export function forgetOldSessions(db: Db, now: number): Promise<void> {
  return removeSessionsUnusedSince(
    db,
    now - Math.max(SESSION_LIFE_MS, DEVICE_MEMORY_MS),
  );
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

/** The user's devices, signed in or out, that were signed in by `until` and may have been used since `from`. */
export async function findDevicesInUse(
  db: Db,
  userId: string,
  { from, until }: { from: number; until: number },
): Promise<string[]> {
  return (await findSessionsOf(db, userId))
    .filter(
      (session) =>
        session.created_at <= until &&
        session.last_used_at + TOUCH_EVERY_MS > from,
    )
    .map(deviceOf);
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
    ).catch((error: unknown) => {
      // People can still read while the disk is full.
      if (!isDiskFailure(error)) throw error;
    });
    return tokenHashes.map((tokenHash) => {
      const session = live.get(tokenHash);
      return session
        ? { userId: session.user_id, tokenHash, deviceId: deviceOf(session) }
        : new ApiError("signed_out");
    });
  });
  return (token) =>
    token
      ? lookUp(hashSecret(token))
      : Promise.reject(new ApiError("signed_out"));
}
