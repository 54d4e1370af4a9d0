import { createStore, type StoreApi } from "zustand/vanilla";
import { type ListableStore } from "./device";
import { keepIfSameItems } from "./identity";
import {
  keyOf,
  type QueuedDelete,
  type QueueEntry,
  queueEntrySchema,
  undoTimeLeft,
} from "./queueEntries";
import { decode, encode } from "./stored";

export interface QueueState {
  /** In sending order, those still being written included. */
  entries: QueueEntry[];
  /** The deletes inside their undo window. */
  undoable: QueuedDelete[];
}

export const EMPTY_QUEUE: QueueState = { entries: [], undoable: [] };

interface Options {
  storage: ListableStore;
  deviceNow(): number;
  signal: AbortSignal;
  /** Another tab settled entries of this battle; they stay in view until this resolves. */
  onSettledElsewhere(battleId: string): Promise<void>;
}

/** One user's queue on the device, a key per entry, and its copy in memory. */
export class QueueStorage {
  readonly store: StoreApi<QueueState> = createStore(() => EMPTY_QUEUE);
  private readonly stored = new Map<string, QueueEntry>();
  private readonly beingWritten = new Map<string, QueueEntry>();
  private readonly beingRemoved = new Set<string>();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private undoTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: Options) {
    options.signal.addEventListener("abort", () =>
      clearTimeout(this.undoTimer),
    );
  }

  get entries(): QueueEntry[] {
    return this.store.getState().entries;
  }

  /** False while it is being written, which may fail, or removed, as by an undo. */
  isStored(entry: QueueEntry): boolean {
    const key = keyOf(entry);
    return this.stored.has(key) && !this.beingRemoved.has(key);
  }

  find<Kind extends QueueEntry["kind"]>(
    kind: Kind,
    setId: string,
  ): Extract<QueueEntry, { kind: Kind }> | undefined {
    return this.entries.find(
      (entry): entry is Extract<QueueEntry, { kind: Kind }> =>
        entry.kind === kind && entry.setId === setId,
    );
  }

  /** Shows at once. If the device refuses the write, the entry goes and this rejects. */
  add(entry: QueueEntry): Promise<void> {
    const key = keyOf(entry);
    this.beingWritten.set(key, entry);
    this.publish();
    return this.inTurn(async () => {
      try {
        await this.options.storage.setItem(key, encode(entry));
        this.stored.set(key, entry);
      } finally {
        this.beingWritten.delete(key);
        this.publish();
      }
    });
  }

  remove(entry: QueueEntry): Promise<void> {
    const key = keyOf(entry);
    this.beingRemoved.add(key);
    return this.inTurn(async () => {
      try {
        await this.options.storage.removeItem(key);
        this.stored.delete(key);
      } finally {
        this.beingRemoved.delete(key);
        this.publish();
      }
    });
  }

  /** Catches up with the device. An entry that this release cannot read is left there untouched. */
  reload(): Promise<void> {
    const { storage, onSettledElsewhere } = this.options;
    return this.inTurn(async () => {
      const keys = new Set(await storage.getAllKeys());
      const added = [...keys].filter((key) => !this.stored.has(key));
      const texts = await Promise.all(added.map((key) => storage.getItem(key)));
      const gone = [...this.stored].filter(([key]) => !keys.has(key));
      const battleIds = new Set(gone.map(([, entry]) => entry.battleId));
      await Promise.all([...battleIds].map(onSettledElsewhere));

      for (const [key] of gone) this.stored.delete(key);
      for (const text of texts) {
        const entry = decode(queueEntrySchema, text);
        if (entry) this.stored.set(keyOf(entry), entry);
      }
      this.publish();
    });
  }

  /** One operation at a time, so that a reload never sees half of another. */
  private inTurn(operation: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(operation);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private publish(): void {
    const previous = this.store.getState();
    const now = this.options.deviceNow();
    const entries = keepIfSameItems(
      previous.entries,
      [...new Map([...this.stored, ...this.beingWritten]).values()].sort(
        (a, b) => a.order - b.order,
      ),
    );
    const undoable = keepIfSameItems(
      previous.undoable,
      entries.filter(
        (entry): entry is QueuedDelete =>
          entry.kind === "delete" && undoTimeLeft(entry, now) > 0,
      ),
    );
    if (entries !== previous.entries || undoable !== previous.undoable) {
      this.store.setState({ entries, undoable });
    }

    clearTimeout(this.undoTimer);
    const [closingNext] = undoable;
    if (closingNext && !this.options.signal.aborted) {
      this.undoTimer = setTimeout(
        () => this.publish(),
        undoTimeLeft(closingNext, now),
      );
    }
  }
}
