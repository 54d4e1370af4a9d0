import { type BattleEvent } from "@workout-battle/core/rules";
import { type BattlesApi } from "@/api/battles";
import { isRefusal, messageOf } from "@/api/errors";
import { type Feed, openFeed, type Socket } from "@/api/socket";
import { type BattleCache } from "./battleCache";
import { type Clock } from "./clock";
import { coalesce } from "./coalesce";

/** A heartbeat this far from our clock means that the device's time was changed. */
const CLOCK_DRIFT_MS = 3000;

interface Options {
  userId: string;
  api: BattlesApi;
  cache: BattleCache;
  clock: Clock;
  signal: AbortSignal;
  openSocket(battleId: string): Socket;
  hasUnsent(battleId: string): boolean;
  onConnected(): void;
}

/** Keeps the battles on screen current: one socket each, and a fetch wherever it may have missed something. */
export class BattleWatcher {
  private readonly watched = new Map<
    string,
    { feed: Feed; watchers: number }
  >();
  private readonly fetchers = new Map<string, () => Promise<void>>();

  constructor(private readonly options: Options) {
    options.signal.addEventListener("abort", () => {
      this.watched.forEach(({ feed }) => feed.close());
      this.watched.clear();
    });
  }

  watch(battleId: string): () => void {
    const entry = this.watched.get(battleId) ?? {
      feed: this.openFeed(battleId),
      watchers: 0,
    };
    entry.watchers++;
    this.watched.set(battleId, entry);
    void this.refresh(battleId);
    return () => {
      if (--entry.watchers > 0) return;
      entry.feed.close();
      this.watched.delete(battleId);
      this.options.cache.setOffline(battleId, false);
    };
  }

  /** Never throws: trouble shows in the store. */
  refresh(battleId: string): Promise<void> {
    const fetcher =
      this.fetchers.get(battleId) ?? coalesce(() => this.fetch(battleId));
    this.fetchers.set(battleId, fetcher);
    return fetcher();
  }

  /** A failed request shows a dead link sooner than missed heartbeats do. The next event clears it. */
  noteUnreachable(battleId: string): void {
    if (this.watched.has(battleId))
      this.options.cache.setOffline(battleId, true);
  }

  wake(): void {
    this.watched.forEach(({ feed }, battleId) => {
      feed.retryNow();
      void this.refresh(battleId);
    });
  }

  private async fetch(battleId: string): Promise<void> {
    const { api, cache } = this.options;
    try {
      await cache.takeDetail(await api.get(battleId));
      cache.setError(battleId, undefined);
    } catch (error) {
      cache.setError(battleId, messageOf(error));
      const feed = this.watched.get(battleId)?.feed;
      if (feed && !feed.isConnected() && !isRefusal(error))
        cache.setOffline(battleId, true);
    }
  }

  private openFeed(battleId: string): Feed {
    const { cache, openSocket, onConnected } = this.options;
    return openFeed({
      open: () => openSocket(battleId),
      onEvent: (event) => {
        cache.takeEvent(battleId, event);
        if (event.type === "leaderboard") cache.setOffline(battleId, false);
        if (this.needsFetch(battleId, event)) void this.refresh(battleId);
      },
      onConnected: () => {
        void this.refresh(battleId);
        onConnected();
      },
      // A refused socket gives no reason; the fetch finds an ended session.
      onDropped: () => {
        cache.setOffline(battleId, true);
        void this.refresh(battleId);
      },
    });
  }

  private needsFetch(battleId: string, event: BattleEvent): boolean {
    const { cache, clock } = this.options;
    if (event.type === "leaderboard")
      return this.hasSetsFromElsewhere(battleId);
    if (event.type !== "heartbeat") return false;
    const { errors, offline } = cache.store.getState();
    if (offline[battleId]) cache.setOffline(battleId, false);
    return (
      battleId in errors ||
      Math.abs(Date.parse(event.now) - clock.now()) > CLOCK_DRIFT_MS
    );
  }

  /** The user's reps on the leaderboard show when another tab or phone logged or deleted a set. */
  private hasSetsFromElsewhere(battleId: string): boolean {
    const { cache, userId, hasUnsent } = this.options;
    const cached = cache.get(battleId);
    const own = cached?.leaderboard.find((row) => row.userId === userId);
    if (!cached || !own || hasUnsent(battleId)) return false;
    return own.reps !== cached.sets.reduce((sum, { reps }) => sum + reps, 0);
  }
}
