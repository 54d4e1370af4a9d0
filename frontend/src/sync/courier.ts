import {
  type NewSet,
  REASONS,
  type SetEntry,
} from "@workout-battle/core/rules";
import { type BattlesApi } from "@/api/battles";
import { ApiError, isRefusal } from "@/api/errors";
import { type BattleCache } from "./battleCache";
import { type QueuedDelete, type QueuedSet } from "./queueEntries";
import { type QueueStorage } from "./queueStorage";

const NOT_FOUND = 404;

interface Options {
  api: BattlesApi;
  queue: QueueStorage;
  cache: BattleCache;
  tellUser(message: string): void;
  onSaved(set: SetEntry): void;
  onDeleted(entry: QueuedDelete): void;
  onRefused(battleId: string): void;
  onUnreachable(battleId: string): void;
}

function toIso(time: number): string {
  return new Date(time).toISOString();
}

function toRequest({
  setId,
  exerciseId,
  weightKg,
  reps,
  loggedAt,
}: QueuedSet): NewSet {
  return { id: setId, exerciseId, weightKg, reps, loggedAt: toIso(loggedAt) };
}

/** "Not started" passes: the device's clock ran a moment ahead of the server's. */
function isFinalRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && error.reason !== REASONS.notStarted;
}

/**
 * Takes one entry to the server. It leaves the queue only after its outcome is
 * on the device; on any other trouble the call throws and the entry stays.
 */
export class Courier {
  constructor(private readonly options: Options) {}

  async sendSet(entry: QueuedSet): Promise<void> {
    const { api, queue, cache, tellUser, onSaved, onRefused } = this.options;
    try {
      const answer = await api.saveSet(entry.battleId, toRequest(entry));
      const set = answer.set.deleted ? null : answer.set;
      await cache.takeSetChange(answer, { setId: entry.setId, set });
      if (set) onSaved(set);
    } catch (error) {
      if (!(error instanceof ApiError))
        this.options.onUnreachable(entry.battleId);
      if (!isFinalRefusal(error)) throw error;
      await queue.add({ ...entry, kind: "refused", reason: error.reason });
      tellUser(`Set not counted. ${error.reason}`);
      onRefused(entry.battleId);
    }
    await queue.remove(entry);
  }

  /** A set that is still queued is withdrawn, since an earlier attempt may have arrived or may yet. */
  async sendDelete(entry: QueuedDelete): Promise<void> {
    const { api, queue, cache, tellUser, onDeleted, onRefused } = this.options;
    const { setId, battleId } = entry;
    const deletedAt = toIso(entry.deletedAt);
    const unconfirmed = queue.find("set", setId);
    try {
      const standings = await (unconfirmed
        ? api.saveSet(battleId, { ...toRequest(unconfirmed), deletedAt })
        : api.deleteSet(setId, deletedAt));
      await cache.takeSetChange(standings, { setId, set: null });
      onDeleted(entry);
    } catch (error) {
      if (!isFinalRefusal(error)) throw error;
      if (error.status !== NOT_FOUND) {
        // The set stands. If it is still queued, sending it confirms that.
        tellUser(`Set not deleted. ${error.reason}`);
        onRefused(battleId);
        return queue.remove(entry);
      }
    }
    // The delete goes last, so that a crash in between cannot leave a set that counts.
    for (const settled of [unconfirmed, queue.find("refused", setId), entry]) {
      if (settled) await queue.remove(settled);
    }
  }
}
