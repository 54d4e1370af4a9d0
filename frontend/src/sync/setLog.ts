import { ExplainedError } from "@/api/errors";
import { type BattleCache } from "./battleCache";
import { type Clock } from "./clock";
import { type Device } from "./device";
import { type QueuedSet, undoTimeLeft } from "./queueEntries";
import { type QueueStorage } from "./queueStorage";

const SET_NOT_SAVED =
  "Couldn't save the set on this device. Free some space and try again.";
const CHANGE_NOT_SAVED =
  "Couldn't save the change on this device. Free some space and try again.";

export type SetToLog = Pick<
  QueuedSet,
  "battleId" | "exerciseId" | "weightKg" | "reps"
>;

interface Options {
  queue: QueueStorage;
  cache: BattleCache;
  clock: Clock;
  device: Pick<Device, "now" | "newId">;
  onChanged(): void;
}

/** What the user does with sets. Each action only writes to the queue, online or not. */
export class SetLog {
  constructor(private readonly options: Options) {}

  log({ battleId, exerciseId, weightKg, reps }: SetToLog): Promise<void> {
    const { queue, clock, device } = this.options;
    const written = queue.add({
      kind: "set",
      setId: device.newId(),
      battleId,
      exerciseId,
      weightKg,
      reps,
      loggedAt: clock.now(),
      ...this.nextPlace(),
    });
    return this.finish(written, SET_NOT_SAVED);
  }

  async delete(battleId: string, setId: string): Promise<void> {
    const { queue, cache, clock } = this.options;
    if (queue.find("delete", setId)) return;
    const saved = cache.get(battleId)?.sets.find(({ id }) => id === setId);
    const set = saved
      ? { ...saved, loggedAt: Date.parse(saved.loggedAt) }
      : queue.find("set", setId);
    if (!set) return this.dismissRefused(setId);
    const { exerciseId, weightKg, reps, loggedAt } = set;
    const written = queue.add({
      kind: "delete",
      setId,
      battleId,
      exerciseId,
      weightKg,
      reps,
      loggedAt,
      deletedAt: clock.now(),
      ...this.nextPlace(),
    });
    await this.finish(written, CHANGE_NOT_SAVED);
  }

  /** Does nothing once the window has closed, since the delete may be on its way. */
  async undoDelete(setId: string): Promise<void> {
    const { queue, device } = this.options;
    const entry = queue.find("delete", setId);
    if (!entry || undoTimeLeft(entry, device.now()) === 0) return;
    await this.finish(queue.remove(entry), CHANGE_NOT_SAVED);
  }

  async dismissRefused(setId: string): Promise<void> {
    const { queue } = this.options;
    const entry = queue.find("refused", setId);
    if (entry) await this.finish(queue.remove(entry), CHANGE_NOT_SAVED);
  }

  private nextPlace(): Pick<QueuedSet, "queuedAt" | "order"> {
    const queuedAt = this.options.device.now();
    const lastOrder = this.options.queue.entries.at(-1)?.order ?? 0;
    return { queuedAt, order: Math.max(queuedAt, lastOrder + 1) };
  }

  private async finish(write: Promise<void>, failure: string): Promise<void> {
    try {
      await write;
    } catch (cause) {
      throw new ExplainedError(failure, { cause });
    } finally {
      this.options.onChanged();
    }
  }
}
