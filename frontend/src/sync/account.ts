import {
  type BattleSummary,
  isOpen,
  type NewBattle,
  type Session,
  type User,
} from "@workout-battle/core/rules";
import { type Api, createApi } from "@/api/client";
import { socketUrl } from "@/api/socket";
import { BattleCache, type CachedBattle } from "./battleCache";
import { BattleList } from "./battleList";
import { EARLIER_PLAN_STANDS, followsPlan } from "./battlePlan";
import { BattleWatcher } from "./battleWatcher";
import { type Clock } from "./clock";
import { Courier } from "./courier";
import { type Device, type ListableStore } from "./device";
import { FinishReporter } from "./finishReporter";
import { Habits } from "./habits";
import { Profile } from "./profile";
import { countUnsent } from "./queueEntries";
import { QueueStorage } from "./queueStorage";
import { Sender } from "./sender";
import { SetLog } from "./setLog";
import { empty, folder } from "./stored";

/** Off the battle's own screen, only the list shows that it started or ended early. */
const LIST_POLL_MS = 30_000;

interface Options {
  session: Session;
  device: Device;
  clock: Clock;
  user(): User | null;
  setUser(user: User): void;
  onSessionEnded(token: string): void;
  onServerReached(): void;
}

/**
 * Everything that belongs to one sign-in, wired together. It has its own token
 * and its own folder on the device, so no other account sees or sends its sets.
 */
export class Account {
  readonly api: Api;
  readonly cache: BattleCache;
  readonly list: BattleList;
  readonly watcher: BattleWatcher;
  readonly queue: QueueStorage;
  readonly sender: Sender;
  readonly sets: SetLog;
  readonly habits: Habits;
  readonly profile: Profile;
  private readonly storage: ListableStore;
  private readonly lifetime = new AbortController();
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: Options) {
    const { session, device, clock, user, setUser, onSessionEnded } = options;
    const { serverUrl, tellUser, now: deviceNow } = device;
    const { signal } = this.lifetime;
    const userId = session.user.id;
    const storage = folder(device.storage, `user/${userId}/`);
    // A turn later, so that the new row is painted before its request is built.
    const flush = (): void => void setTimeout(this.sender.flush);

    this.storage = storage;
    this.api = createApi({
      serverUrl,
      signal,
      onSessionEnded,
      token: () => session.token,
      measureClock: clock.measure,
    });
    const api = this.api.battles;
    const habits = new Habits({ api: this.api.progress, storage, signal });
    const cache = new BattleCache({
      storage,
      clock,
      signal,
      onChange: (cached, previous) => this.onBattleChanged(cached, previous),
    });
    const queue = new QueueStorage({
      storage: folder(storage, "queue/"),
      deviceNow,
      signal,
      onSettledElsewhere: (id) => cache.readStored(id),
    });
    const courier = new Courier({
      api,
      queue,
      cache,
      tellUser,
      onSaved: (set) => habits.noteSaved(set),
      onDeleted: (entry) => habits.noteDeleted(entry),
      onRefused: (id) => void this.watcher.refresh(id),
      onUnreachable: (id) => this.watcher.noteUnreachable(id),
    });
    const reporter = new FinishReporter({
      userId,
      api,
      storage,
      queue,
      cache,
      clock,
      listed: () => this.list.battles,
    });

    this.habits = habits;
    this.cache = cache;
    this.queue = queue;
    this.profile = new Profile({ api: this.api.me, habits, user, setUser });
    this.sender = new Sender({ queue, courier, reporter, deviceNow, signal });
    this.sets = new SetLog({ queue, cache, clock, device, onChanged: flush });
    this.list = new BattleList({
      userId,
      api,
      storage,
      signal,
      cachedBattle: (id) => cache.get(id),
      onFetched: (battles) => this.onListFetched(battles),
    });
    this.watcher = new BattleWatcher({
      userId,
      api,
      cache,
      clock,
      signal,
      openSocket: (id) =>
        device.openSocket(socketUrl(serverUrl, id), session.token),
      hasUnsent: (id) => countUnsent(queue.entries, id) > 0,
      onConnected: () => this.sendUnsent(),
    });
  }

  get session(): Session {
    return this.options.session;
  }

  /** Reads the device only, so it is as quick without signal. */
  async restore(): Promise<void> {
    await Promise.all([
      this.habits.restore(),
      this.list.restore().then(() => this.cache.restore()),
      // The sender reads the queue again until it can.
      this.queue.reload().catch(() => undefined),
    ]);
  }

  start(): void {
    this.pollTimer = setInterval(() => this.poll(), LIST_POLL_MS);
    this.wake();
  }

  /** The network may be back, or the app in front again. */
  wake(): void {
    void this.sender.flush();
    void this.catchUp();
    this.watcher.wake();
  }

  watchBattle(battleId: string): () => void {
    void this.habits.refresh();
    return this.watcher.watch(battleId);
  }

  async createBattle(battle: NewBattle): Promise<string> {
    const standings = await this.api.battles.create(battle);
    if (!followsPlan(standings.battle, battle))
      this.options.device.tellUser(EARLIER_PLAN_STANDS);
    await this.cache.takeStandings(standings);
    return standings.battle.id;
  }

  async joinBattle(code: string): Promise<string> {
    const standings = await this.api.battles.join(code);
    await this.cache.takeStandings(standings);
    return standings.battle.id;
  }

  async startBattle(battleId: string): Promise<void> {
    await this.cache.takeStandings(await this.api.battles.start(battleId));
  }

  async cancelBattle(battleId: string): Promise<void> {
    await this.cache.takeStandings(await this.api.battles.cancel(battleId));
  }

  /** Stops all requests, sockets and timers. The queue stays on the device. */
  close(): void {
    clearInterval(this.pollTimer);
    this.lifetime.abort();
  }

  erase(): Promise<void> {
    return empty(this.storage);
  }

  /**
   * The list goes first and alone. A browser has six connections to a server,
   * and on a dead link more would keep the app's own files from loading.
   */
  private async catchUp(): Promise<void> {
    await this.list.refresh();
    if (this.list.store.getState().error) return;
    void this.profile.refresh();
    void this.habits.refresh();
    this.options.onServerReached();
  }

  private sendUnsent(): void {
    void this.sender.flush();
    if (this.profile.unsentUnit) void this.profile.refresh();
  }

  private poll(): void {
    if (this.list.store.getState().error) {
      void this.catchUp();
    } else if (this.list.battles.some(({ final }) => !final)) {
      void this.list.refresh();
    }
  }

  private onBattleChanged(
    cached: CachedBattle,
    previous: CachedBattle | undefined,
  ): void {
    this.list.takeBattle(cached);
    const isStarted = this.pollTimer !== undefined;
    if (isStarted && cached.battle !== previous?.battle)
      void this.sender.flush();
  }

  /** Open battles are fetched ahead, so that they open in a gym without signal. */
  private onListFetched(battles: BattleSummary[]): void {
    for (const { id, state } of battles) {
      const cachedState = this.cache.get(id)?.battle.state;
      if (cachedState ? cachedState !== state : isOpen(state))
        void this.watcher.refresh(id);
    }
    this.sendUnsent();
  }
}
