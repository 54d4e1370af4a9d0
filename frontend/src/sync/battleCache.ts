import {
  type Battle,
  type BattleDetail,
  type BattleEvent,
  type Participant,
  type SetEntry,
  type Standings,
} from "@workout-battle/core/rules";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  battleSlots,
  type StandingsParts,
  storedBattleIds,
} from "./battleStorage";
import { type Clock } from "./clock";
import {
  type Change,
  type ConfirmedSets,
  NO_SETS,
  survivingSets,
  withChange,
  withSnapshot,
} from "./confirmedSets";
import { type ListableStore } from "./device";
import { keepIfEqual } from "./identity";

const FINAL_BATTLES_KEPT = 10;
/** Rivals' sets change a leaderboard many times a second; those writes are merged. */
const SAVE_DELAY_MS = 1000;

export interface CachedBattle {
  version: number;
  battle: Battle;
  leaderboard: Participant[];
  /** The user's own sets that the server has confirmed, oldest first. */
  sets: SetEntry[];
  /** When the server was last heard from about this battle. */
  updatedAt: number;
}

export interface BattlesState {
  byId: Record<string, CachedBattle>;
  offline: Record<string, boolean>;
  errors: Record<string, string>;
}

export const NO_BATTLES: BattlesState = { byId: {}, offline: {}, errors: {} };

interface Known extends Partial<StandingsParts> {
  own: ConfirmedSets;
}

interface Options {
  storage: ListableStore;
  clock: Clock;
  signal: AbortSignal;
  onChange(cached: CachedBattle, previous: CachedBattle | undefined): void;
}

function newer<Part extends { version: number }>(
  known: Part | undefined,
  heard: Part | undefined,
): Part | undefined {
  return heard && (!known || heard.version >= known.version) ? heard : known;
}

/** What the device knows of each battle. Nothing older replaces anything newer. */
export class BattleCache {
  readonly store: StoreApi<BattlesState> = createStore(() => NO_BATTLES);
  private readonly known = new Map<string, Known>();
  private readonly saveTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();

  constructor(private readonly options: Options) {
    options.signal.addEventListener("abort", () =>
      this.saveTimers.forEach((timer) => clearTimeout(timer)),
    );
  }

  get(battleId: string): CachedBattle | undefined {
    return this.store.getState().byId[battleId];
  }

  async restore(): Promise<void> {
    const { storage } = this.options;
    const ids = await storedBattleIds(storage);
    await Promise.all(ids.map((id) => this.readStored(id)));
    const surplus = Object.values(this.store.getState().byId)
      .filter(({ battle }) => battle.final)
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .slice(FINAL_BATTLES_KEPT);
    for (const { battle } of surplus) {
      const slots = Object.values(battleSlots(storage, battle.id));
      await Promise.all(slots.map((slot) => slot.clear()));
    }
  }

  /** Merges in what is on the device, which another browser tab may have written. */
  async readStored(battleId: string): Promise<void> {
    const slots = battleSlots(this.options.storage, battleId);
    const [parts, snapshot, changes] = await Promise.all([
      slots.standings.read(),
      slots.snapshot.read(),
      slots.changes.read(),
    ]);
    this.merge(battleId, parts ?? {}, (own) =>
      (changes ?? []).reduce(
        withChange,
        snapshot ? withSnapshot(own, snapshot) : own,
      ),
    );
  }

  takeStandings(standings: Standings): Promise<void> {
    this.mergeStandings(standings);
    return this.saveStandings(standings.battle.id);
  }

  async takeDetail(detail: BattleDetail): Promise<void> {
    const { version, sets, battle } = detail;
    const before = this.ownSets(battle.id);
    this.mergeStandings(detail, (own) => withSnapshot(own, { version, sets }));
    const { snapshot } = this.ownSets(battle.id);
    if (snapshot !== before.snapshot && !this.options.signal.aborted) {
      await battleSlots(this.options.storage, battle.id).snapshot.write(
        snapshot,
      );
    }
    await this.saveChanges(battle.id);
  }

  /** Resolves once the change is on the device too. */
  takeSetChange(
    standings: Standings,
    change: Omit<Change, "version">,
  ): Promise<void> {
    this.mergeStandings(standings, (own) =>
      withChange(own, { ...change, version: standings.version }),
    );
    return this.saveChanges(standings.battle.id);
  }

  takeEvent(battleId: string, event: BattleEvent): void {
    this.merge(battleId, {
      state: event.type === "state" ? event : undefined,
      ranking: event.type === "leaderboard" ? event : undefined,
      updatedAt: this.options.clock.now(),
    });
    if (event.type === "state") {
      void this.saveStandings(battleId);
    } else if (!this.saveTimers.has(battleId)) {
      this.saveTimers.set(
        battleId,
        setTimeout(() => void this.saveStandings(battleId), SAVE_DELAY_MS),
      );
    }
  }

  setOffline(battleId: string, isOffline: boolean): void {
    const { offline } = this.store.getState();
    if ((offline[battleId] ?? false) === isOffline) return;
    this.store.setState({ offline: { ...offline, [battleId]: isOffline } });
  }

  setError(battleId: string, message: string | undefined): void {
    const errors = { ...this.store.getState().errors };
    if (errors[battleId] === message) return;
    if (message === undefined) delete errors[battleId];
    else errors[battleId] = message;
    this.store.setState({ errors });
  }

  private ownSets(battleId: string): ConfirmedSets {
    return this.known.get(battleId)?.own ?? NO_SETS;
  }

  private mergeStandings(
    { version, battle, leaderboard }: Standings,
    changeSets?: (own: ConfirmedSets) => ConfirmedSets,
  ): void {
    const parts = {
      state: { version, battle },
      ranking: { version, leaderboard },
      updatedAt: this.options.clock.now(),
    };
    this.merge(battle.id, parts, changeSets);
  }

  private merge(
    battleId: string,
    heard: Partial<StandingsParts>,
    changeSets = (own: ConfirmedSets): ConfirmedSets => own,
  ): void {
    const before = this.known.get(battleId) ?? { own: NO_SETS };
    const state = newer(before.state, heard.state);
    const ranking = newer(before.ranking, heard.ranking);
    const updatedAt = Math.max(before.updatedAt ?? 0, heard.updatedAt ?? 0);
    const own = changeSets(before.own);
    this.known.set(battleId, { state, ranking, updatedAt, own });
    if (!state || !ranking) return;

    const previous = this.get(battleId);
    const cached = {
      version: Math.max(state.version, ranking.version),
      battle: keepIfEqual(previous?.battle, state.battle),
      leaderboard: keepIfEqual(previous?.leaderboard, ranking.leaderboard),
      sets:
        previous && own === before.own
          ? previous.sets
          : survivingSets(own, previous?.sets),
      updatedAt,
    };
    this.store.setState(({ byId }) => ({
      byId: { ...byId, [battleId]: cached },
    }));
    this.options.onChange(cached, previous);
  }

  private async saveChanges(battleId: string): Promise<void> {
    if (this.options.signal.aborted) return;
    const { changes } = battleSlots(this.options.storage, battleId);
    await Promise.all([
      changes.write(this.ownSets(battleId).changes),
      this.saveStandings(battleId),
    ]);
  }

  private async saveStandings(battleId: string): Promise<void> {
    clearTimeout(this.saveTimers.get(battleId));
    this.saveTimers.delete(battleId);
    const { state, ranking, updatedAt = 0 } = this.known.get(battleId) ?? {};
    if (!state || !ranking || this.options.signal.aborted) return;
    const { standings } = battleSlots(this.options.storage, battleId);
    await standings.write({ state, ranking, updatedAt });
  }
}
