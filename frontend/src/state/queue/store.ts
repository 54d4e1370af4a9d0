import { type Account } from "@/state/account";
import { readBattle } from "@/state/battles/store";
import { type ListableStore } from "@/state/device";
import { decode, encode, folder } from "@/state/storage";
import {
  isDelete,
  keyOf,
  type QueuedDelete,
  type QueueEntry,
  queueEntrySchema,
  undoTimeLeft,
} from "./entries";

export interface QueueState {
  /** In the order made, those still being written included. */
  entries: QueueEntry[];
  /** The deletes inside their undo window. */
  undoable: QueuedDelete[];
}

export const EMPTY_QUEUE: QueueState = { entries: [], undoable: [] };

/** Keeps one user's queue on the device, a key per entry, in step with `entries`. */
export class QueueStore {
  /** The device may hold other entries than memory does. */
  isStale = true;
  /** Passes in a row that failed to send something. */
  failures = 0;
  /** The battles with a request under way. */
  readonly sending = new Set<string>();
  /** Entries being written, which may fail, or removed, as by an undo. They must not be sent. */
  readonly unsettled = new Set<QueueEntry>();
  private readonly storage: ListableStore;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly account: Account) {
    const { device, tasks, signal, userId } = account;
    this.storage = folder(account.storage, "queue/");
    device.watchOtherTabs((key) => {
      if (!key.startsWith(`user/${userId}/queue/`)) return;
      this.isStale = true;
      tasks.run("reload", () => this.reload()).catch(() => undefined);
    }, signal);
  }

  /** Shows at once. If the device refuses the write, the entry goes and this rejects. */
  add(entry: QueueEntry): Promise<void> {
    this.unsettled.add(entry);
    this.publish([...this.others(entry), entry]);
    return this.inTurn(async () => {
      try {
        await this.storage.setItem(keyOf(entry), encode(entry));
      } catch (error) {
        this.publish(this.others(entry));
        throw error;
      } finally {
        this.unsettled.delete(entry);
      }
    });
  }

  /** One by one, in the order given. */
  remove(...entries: QueueEntry[]): Promise<void> {
    for (const entry of entries) this.unsettled.add(entry);
    return this.inTurn(async () => {
      try {
        for (const entry of entries) {
          await this.storage.removeItem(keyOf(entry));
          this.publish(this.others(entry));
        }
      } finally {
        for (const entry of entries) this.unsettled.delete(entry);
      }
    });
  }

  /** Catches up with the device. An entry that this release cannot read is left there untouched. */
  reload(): Promise<void> {
    const { storage, account } = this;
    return this.inTurn(async () => {
      this.isStale = false;
      const keys = new Set(await storage.getAllKeys());
      const known = new Set(account.state.entries.map(keyOf));
      const texts = await Promise.all(
        [...keys]
          .filter((key) => !known.has(key))
          .map((key) => storage.getItem(key)),
      );
      const gone = account.state.entries.filter(
        (entry) => !keys.has(keyOf(entry)) && !this.unsettled.has(entry),
      );
      // What another tab has sent stays in view until its outcome has been read.
      await Promise.all(
        [...new Set(gone.map(({ battleId }) => battleId))].map((id) =>
          readBattle(account, id),
        ),
      );
      const added = texts.flatMap(
        (text) => decode(queueEntrySchema, text) ?? [],
      );
      if (added.length + gone.length > 0)
        this.publish([...this.others(...gone, ...added), ...added]);
    }).catch((error: unknown) => {
      this.isStale = true;
      throw error;
    });
  }

  private others(...entries: QueueEntry[]): QueueEntry[] {
    const keys = new Set(entries.map(keyOf));
    return this.account.state.entries.filter(
      (entry) => !keys.has(keyOf(entry)),
    );
  }

  /** One operation at a time, so that a reload never sees half of another. */
  private inTurn(operation: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(operation);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private publish(entries = [...this.account.state.entries]): void {
    const { store, clock, tasks } = this.account;
    const now = clock.now();
    entries.sort((a, b) => a.order - b.order);
    const undoable = entries
      .filter(isDelete)
      .filter((entry) => undoTimeLeft(entry, now) > 0);
    store.setState({ entries, undoable });
    if (undoable[0])
      tasks.after("undo", undoTimeLeft(undoable[0], now), () => this.publish());
  }
}
