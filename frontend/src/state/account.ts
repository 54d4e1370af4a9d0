import { createStore, type StoreApi } from "zustand/vanilla";
import { type Api } from "@/api/client";
import { type Feed } from "@/api/socket";
import { listBattles, refreshBattleList } from "./battles/list";
import { reconnectFeeds } from "./battles/live";
import { type BattlesState, NO_BATTLES, restoreBattles } from "./battles/store";
import { type Clock } from "./clock";
import { type Device, type ListableStore } from "./device";
import {
  NO_PREFERENCES,
  type Preferences,
  refreshLastSets,
  refreshUser,
  restorePreferences,
} from "./preferences";
import { sendQueue, sendQueueSoon } from "./queue/send";
import { EMPTY_QUEUE, QueueStore, type QueueState } from "./queue/store";
import { type Session } from "./session";
import { folder } from "./storage";
import { Tasks } from "./tasks";

/** Off the battle's own screen, only the list shows that it started or ended early. */
const LIST_POLL_MS = 30_000;

export type AccountState = BattlesState &
  QueueState & { preferences: Preferences };

export const EMPTY_ACCOUNT: AccountState = {
  ...NO_BATTLES,
  ...EMPTY_QUEUE,
  preferences: NO_PREFERENCES,
};

/**
 * What belongs to one sign-in. It has its own token and its own folder on the
 * device, so no other account sees or sends its sets.
 */
export class Account {
  readonly store: StoreApi<AccountState> = createStore(() => EMPTY_ACCOUNT);
  private readonly lifetime = new AbortController();
  readonly signal = this.lifetime.signal;
  readonly tasks = new Tasks(this.signal);
  /** The sockets of the battles on screen. */
  readonly feeds = new Map<string, { feed: Feed; watchers: number }>();
  /** The battles with a set that waits for the user's answer to a question. */
  readonly undecided = new Set<{ battleId: string }>();
  readonly device: Device;
  readonly clock: Clock;
  readonly api: Api;
  readonly storage: ListableStore;
  readonly queue: QueueStore;

  constructor(
    readonly session: Session,
    readonly userId: string,
    readonly token: string,
  ) {
    this.device = session.device;
    this.clock = session.clock;
    this.api = session.apiWith(() => token, this.signal);
    this.storage = folder(this.device.storage, `user/${userId}/`);
    this.queue = new QueueStore(this);
  }

  get state(): AccountState {
    return this.store.getState();
  }

  /** Reads the device only, so it is as quick without signal. */
  async restore(): Promise<void> {
    await Promise.all([
      restorePreferences(this),
      // The sender reads the queue again until it can.
      this.queue
        .reload()
        .catch(() => undefined)
        .then(() => restoreBattles(this)),
    ]);
  }

  start(): void {
    // A battle that starts or ends may let sets go, or be due its report.
    this.store.subscribe(({ battles }, previous) => {
      if (
        battles !== previous.battles &&
        Object.entries(battles).some(
          ([id, { battle }]) => battle !== previous.battles[id]?.battle,
        )
      )
        sendQueueSoon(this);
    });
    this.poll();
  }

  /** The network may be back, or the app in front again. */
  async wake(): Promise<void> {
    this.queue.isStale = true;
    void sendQueue(this);
    reconnectFeeds(this);
    // The list goes first and alone. A browser has six connections to a server,
    // and on a dead link more would keep the app's own files from loading.
    await refreshBattleList(this);
    if (this.state.listError) return;
    await Promise.allSettled([
      refreshUser(this),
      refreshLastSets(this),
      this.api.auth.health(),
      this.session.loadConfig(),
    ]);
    // The answers may have put the clock right, and so brought a battle's end forward.
    await sendQueue(this);
  }

  /** Stops all requests, sockets and timers. The queue stays on the device. */
  close(): void {
    this.lifetime.abort();
    this.feeds.forEach(({ feed }) => feed.close());
  }

  private poll(): void {
    this.tasks.after("poll", LIST_POLL_MS, () => {
      this.poll();
      const listed = listBattles(this.state, this.userId);
      if (listed.some(({ final }) => !final)) void refreshBattleList(this);
    });
  }
}
