import { type Battle, type BattleSummary } from "@workout-battle/core/rules";
import { type BattlesApi } from "../api/battles";
import { isRefusal } from "../api/errors";
import { type BattleCache } from "./battleCache";
import { type Clock } from "./clock";
import { countUnsent } from "./queueEntries";
import { type QueueStorage } from "./queueStorage";

/** Time for a set tapped at the last moment, in any tab, to reach the device's storage. */
export const LAST_TAP_GRACE_MS = 1000;

interface Options {
  userId: string;
  api: BattlesApi;
  queue: QueueStorage;
  cache: BattleCache;
  clock: Clock;
  listed(): BattleSummary[];
}

/** Tells the server when an ended battle has nothing more coming from this device. */
export class FinishReporter {
  constructor(private readonly options: Options) {}

  /** Reports what is due, and gives the time until the next battle ends. */
  async reportDue(): Promise<number> {
    const { queue, clock } = this.options;
    let waitMs = Infinity;
    for (const battle of this.unreported()) {
      // Until our own clock is past the end, a tap still makes a set that counts.
      const dueInMs =
        Date.parse(battle.endAt) + LAST_TAP_GRACE_MS - clock.now();
      if (dueInMs > 0) {
        waitMs = Math.min(waitMs, dueInMs);
        continue;
      }
      await queue.reload();
      if (countUnsent(queue.entries, battle.id) > 0) continue;
      waitMs = Math.min(waitMs, await this.report(battle));
    }
    return waitMs;
  }

  private async report({ id, state }: Battle): Promise<number> {
    const { api, cache } = this.options;
    try {
      // Where only the device's clock says that it ended, the fetch checks that clock too.
      if (state !== "finished" || !cache.get(id)) {
        await cache.takeDetail(await api.get(id));
        return LAST_TAP_GRACE_MS;
      }
      await cache.takeStandings(await api.reportSynced(id));
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    return Infinity;
  }

  private unreported(): Battle[] {
    const { cache, listed, userId } = this.options;
    const newest = new Map<
      string,
      Battle & Pick<BattleSummary, "synced" | "version">
    >(listed().map((summary) => [summary.id, summary]));
    for (const { battle, leaderboard, version } of Object.values(
      cache.store.getState().byId,
    )) {
      if (version < (newest.get(battle.id)?.version ?? 0)) continue;
      const synced = leaderboard.some(
        (row) => row.userId === userId && row.synced,
      );
      newest.set(battle.id, { ...battle, synced, version });
    }
    return [...newest.values()].filter(
      ({ final, synced }) => !final && !synced,
    );
  }
}
