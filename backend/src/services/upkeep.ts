import { isOutage } from "../db/failures";
import { logFailure } from "../errors";
import { findDueBattleIds } from "../repositories/battles";
import { type Context } from "./context";
import { catchUpSockets, closeSignedOutSockets } from "./sockets";

const SWEEP_MS = 500;
const SWEEP_BATCH = 100;
const CATCH_UP_MS = 2000;

/** For work that nobody awaits. An outage is left to the requests to report. */
export function inBackground(name: string, task: Promise<void>): Promise<void> {
  return task.catch((error: unknown) => {
    if (!isOutage(error)) logFailure(name, error);
  });
}

/** Starts and ends the battles that nobody is asking about. */
async function sweep({ db, store, clock }: Context): Promise<void> {
  let due: string[];
  do {
    due = await findDueBattleIds(db, clock(), SWEEP_BATCH);
    await store.advance(due);
  } while (due.length === SWEEP_BATCH);
}

/** Runs never overlap. Gives the function that stops it. */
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
  const stops = [
    repeat("The sweep", SWEEP_MS, () => sweep(context)),
    repeat("Catching sockets up", CATCH_UP_MS, () => catchUpSockets(context)),
    repeat("Checking sockets' sessions", heartbeatMs, () =>
      closeSignedOutSockets(context),
    ),
  ];
  return async () => {
    clearInterval(heartbeat);
    await Promise.all(stops.map((stop) => stop()));
  };
}
