import { MINUTE_MS } from "@workout-battle/core";
import { setTimeout as pause } from "node:timers/promises";
import { inChunks } from "../batching";
import { isOutage } from "../db/failures";
import { logFailure } from "../errors";
import { findDueBattleIds } from "../repositories/battles";
import { removeCodeMissesBefore } from "../repositories/codeMisses";
import { MISS_WINDOW_MS } from "../security/addresses";
import { forgetOldSessions } from "../security/sessions";
import { type Context } from "./context";
import { catchUpSockets, closeSignedOutSockets } from "./sockets";

const SWEEP_MS = 500;
// Thousands of battles may end in one second. The sweep takes a few at a time,
// and pauses long enough for the sets that arrived meanwhile to be logged.
const SWEEP_BATCH = 20;
const SWEEP_PAUSE_MS = 2;
const CATCH_UP_MS = 2000;
const PURGE_EVERY_MS = 10 * MINUTE_MS;

/** Logs the failure of work that no request waits for. An outage is already logged by the requests that meet it. */
export async function inBackground(
  name: string,
  task: Promise<unknown>,
): Promise<void> {
  try {
    await task;
  } catch (error) {
    if (!isOutage(error)) logFailure(name, error);
  }
}

/** Starts and ends the battles that nobody is asking about, those with open sockets first. */
async function sweep(
  { db, store, rooms, clock }: Context,
  stopping: AbortSignal,
): Promise<void> {
  const due = await findDueBattleIds(db, clock());
  const watched = new Set(due.length > 0 ? rooms.watchedBattleIds() : []);
  due.sort((a, b) => Number(watched.has(b)) - Number(watched.has(a)));
  for (const ids of inChunks(due, SWEEP_BATCH)) {
    if (stopping.aborted) return;
    await store.advance(ids).catch(async (error: unknown) => {
      if (isOutage(error)) throw error;
      // One battle that can't be saved must not hold back those beside it.
      for (const id of ids)
        await inBackground("The sweep", store.advance([id]));
    });
    await pause(SWEEP_PAUSE_MS);
  }
}

/** Gives the task that removes old sessions and code misses, whenever the server's clock has moved on enough. */
function purger({ db, clock }: Context): () => Promise<void> {
  let purgedAt = -Infinity;
  return async () => {
    const now = clock();
    if (Math.abs(now - purgedAt) < PURGE_EVERY_MS) return;
    await forgetOldSessions(db, now);
    await removeCodeMissesBefore(db, now - MISS_WINDOW_MS);
    purgedAt = now;
  };
}

/** Repeats a task, skipping a turn while its last run goes on. Gives the function that stops it. */
function repeat(
  name: string,
  everyMs: number,
  task: () => Promise<void>,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= inBackground(name, task()).finally(() => (running = undefined));
  }, everyMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}

/** Everything that the server does unasked. Gives the function that stops it. */
export function startUpkeep(
  context: Context,
  heartbeatMs: number,
): () => Promise<void> {
  const heartbeat = setInterval(
    () => context.rooms.beat(context.clock()),
    heartbeatMs,
  );
  const stopping = new AbortController();
  const stops = [
    repeat("The sweep", SWEEP_MS, () => sweep(context, stopping.signal)),
    repeat("The purge", SWEEP_MS, purger(context)),
    repeat("Catching sockets up", CATCH_UP_MS, () => catchUpSockets(context)),
    repeat("Checking sockets' sessions", heartbeatMs, () =>
      closeSignedOutSockets(context),
    ),
  ];
  return async () => {
    stopping.abort();
    clearInterval(heartbeat);
    await Promise.all(stops.map((stop) => stop()));
  };
}
