import pLimit from "p-limit";
import { lanes } from "../batching";
import { isLockTimeout } from "../db/failures";
import { ApiError } from "../errors";

/** After this long, a request that waits for a battle gets 503. */
const PATIENCE_MS = 5000;
/** Of the pool's connections, this many may be waiting for a lock at one time. */
const WAITING_CONNECTIONS = 4;

/** Another transaction holds these battles. */
export class BattlesBusy extends Error {
  constructor(readonly ids: readonly string[]) {
    super("Another transaction holds a battle.");
  }
}

/**
 * Say that a frozen process holds one battle's lock while twenty people log in
 * it. If each request waited inside PostgreSQL, they would take every connection
 * and stop all other battles. So they wait here, and only the first in line for
 * each battle waits in the database, briefly, before the next has a turn.
 */
export class LockQueues {
  private readonly inQueueOf = lanes(() => pLimit(1));
  private readonly connections = pLimit(WAITING_CONNECTIONS);

  /** Repeats `attempt` while it finds battles busy, telling it which ones to wait for first. */
  async untilFree<Result>(
    attempt: (awaitedIds: readonly string[]) => Promise<Result>,
  ): Promise<Result> {
    const giveUpAt = performance.now() + PATIENCE_MS;
    let awaitedIds: readonly string[] = [];
    for (;;) {
      const lastId = awaitedIds.at(-1);
      try {
        if (lastId === undefined) return await attempt(awaitedIds);
        return await this.inQueueOf(lastId, (inTurn) =>
          inTurn(() => {
            if (performance.now() > giveUpAt) throw new ApiError("battle_busy");
            return this.connections(attempt, awaitedIds);
          }),
        );
      } catch (error) {
        if (error instanceof BattlesBusy)
          awaitedIds = [...awaitedIds, ...error.ids];
        else if (isLockTimeout(error) && lastId !== undefined) awaitedIds = [];
        else throw error;
      }
    }
  }
}
