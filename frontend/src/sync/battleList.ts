import {
  type BattleSummary,
  battleSummarySchema,
  isOpen,
  LIMITS,
  summaryFor,
} from "@workout-battle/core/rules";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type BattlesApi } from "@/api/battles";
import { messageOf } from "@/api/errors";
import { type CachedBattle } from "./battleCache";
import { coalesce } from "./coalesce";
import { type KeyValueStore } from "./device";
import { keepIfSameItems } from "./identity";
import { type Slot, slot } from "./stored";

export interface BattleListState {
  /** Null until first known. */
  battles: BattleSummary[] | null;
  hasMore: boolean;
  error: string | null;
}

export const NO_LIST: BattleListState = {
  battles: null,
  hasMore: false,
  error: null,
};

interface Options {
  userId: string;
  api: BattlesApi;
  storage: KeyValueStore;
  signal: AbortSignal;
  cachedBattle(battleId: string): CachedBattle | undefined;
  onFetched(battles: BattleSummary[]): void;
}

function readsAlike(a: BattleSummary, b: BattleSummary): boolean {
  return (
    JSON.stringify({ ...a, version: 0 }) ===
    JSON.stringify({ ...b, version: 0 })
  );
}

/** The user's battles. Nobody leaves a battle, so answers only ever add to the list or update it. */
export class BattleList {
  readonly store: StoreApi<BattleListState> = createStore(() => NO_LIST);
  /** Never throws: trouble shows in the store. */
  readonly refresh = coalesce(() => this.fetchPage());
  private readonly stored: Slot<BattleSummary[]>;
  private cursor: string | null = null;
  private isPastFirstPage = false;

  constructor(private readonly options: Options) {
    this.stored = slot(options.storage, "list", z.array(battleSummarySchema));
  }

  get battles(): BattleSummary[] {
    return this.store.getState().battles ?? [];
  }

  async restore(): Promise<void> {
    const battles = await this.stored.read();
    if (battles) this.store.setState({ battles });
  }

  /** Never throws: trouble shows in the store. */
  async loadMore(): Promise<void> {
    if (this.cursor !== null) await this.fetchPage(this.cursor);
  }

  takeBattle(cached: CachedBattle): void {
    const summary = summaryFor(cached, this.options.userId);
    if (!summary) return;
    const listed = this.battles.find(({ id }) => id === summary.id);
    if (!listed) {
      // An ended battle may belong on a page that is not loaded.
      if (isOpen(summary.state)) this.publish([summary, ...this.battles]);
    } else if (
      summary.version >= listed.version &&
      !readsAlike(summary, listed)
    ) {
      this.publish([...this.battles, summary]);
    }
  }

  private async fetchPage(cursor?: string): Promise<void> {
    const { api, cachedBattle, userId, onFetched } = this.options;
    try {
      const page = await api.list(cursor);
      const cached = page.battles.flatMap(({ id }) => {
        const battle = cachedBattle(id);
        return (battle && summaryFor(battle, userId)) ?? [];
      });
      const isFirstPage = cursor === undefined;
      if (!isFirstPage) this.isPastFirstPage = true;
      if (!isFirstPage || !this.isPastFirstPage) this.cursor = page.cursor;
      this.publish(
        isFirstPage
          ? [...page.battles, ...this.battles, ...cached]
          : [...this.battles, ...page.battles, ...cached],
      );
      this.store.setState({ hasMore: this.cursor !== null, error: null });
      onFetched(page.battles);
    } catch (error) {
      this.store.setState({ error: messageOf(error) });
    }
  }

  /** Each battle takes the place of its first mention and the content of its newest. */
  private publish(mentions: BattleSummary[]): void {
    const newest = new Map<string, BattleSummary>();
    for (const summary of mentions) {
      const known = newest.get(summary.id);
      if (!known || summary.version >= known.version)
        newest.set(summary.id, summary);
    }
    const previous = this.store.getState().battles ?? undefined;
    const battles = keepIfSameItems(
      previous,
      [...newest.values()].sort(
        (a, b) => Number(isOpen(b.state)) - Number(isOpen(a.state)),
      ),
    );
    if (battles === previous || this.options.signal.aborted) return;
    this.store.setState({ battles });
    void this.stored.write(battles.slice(0, LIMITS.battlesPerPage));
  }
}
