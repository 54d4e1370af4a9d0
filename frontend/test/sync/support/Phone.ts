import { scoreOf, type Standings } from "@workout-battle/core";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished } from "vitest";
import { type Account } from "@/state/account";
import { refreshBattle } from "@/state/battles/fetch";
import {
  listBattles,
  type ListedBattle,
  refreshBattleList,
} from "@/state/battles/list";
import { watchBattle } from "@/state/battles/live";
import { type OwnSet, ownSets, ownStanding } from "@/state/battles/sets";
import { type HeldBattle } from "@/state/battles/store";
import {
  correctSet,
  deleteSet,
  logSet,
  undoDelete,
} from "@/state/queue/actions";
import { countUnsent } from "@/state/queue/entries";
import { sendQueue } from "@/state/queue/send";
import { Session } from "@/state/session";
import { Disk } from "./Disk";
import { type Link } from "./Link";

export interface PhoneOptions {
  link: Link;
  trueTime(): number;
  disk?: Disk;
  /** The secret of its local account. */
  deviceKey?: string;
  clockErrorMs?: number;
}

/** The app's real data layer, on storage and a network that a test controls. */
export class Phone {
  readonly link: Link;
  readonly disk: Disk;
  readonly messages: string[] = [];
  clockErrorMs: number;
  session: Session;
  private process = new AbortController();

  constructor(private readonly options: PhoneOptions) {
    this.link = options.link;
    this.disk = options.disk ?? new Disk();
    this.clockErrorMs = options.clockErrorMs ?? 0;
    this.session = this.launch();
    onTestFinished(() => this.kill());
  }

  get account(): Account {
    return this.session.account;
  }

  get unsent(): number {
    return countUnsent(this.account.state.entries);
  }

  battle(battleId: string): HeldBattle {
    const cached = this.account.state.battles[battleId];
    if (!cached) throw new Error("The phone does not know that battle.");
    return cached;
  }

  leaderboard(battleId: string): Standings["leaderboard"] {
    return this.battle(battleId).leaderboard;
  }

  sets(battleId: string): OwnSet[] {
    return ownSets(this.account.state, battleId);
  }

  /** The score once everything waiting is sent. */
  expectedScore(battleId: string): number {
    return scoreOf(
      this.battle(battleId).battle.mode,
      ownStanding(this.account.state, battleId).tally.points,
    );
  }

  /** Its sets as lines like "100x5 pending". */
  rows(battleId: string): string[] {
    return this.sets(battleId).map(
      ({ weightKg, reps, status }) => `${weightKg}x${reps} ${status}`,
    );
  }

  /** Gives the new set's id once it is on the device. */
  async log(
    battleId: string,
    weightKg: number,
    reps: number,
    exerciseId = "bench_press",
  ): Promise<string> {
    return this.idOf(
      logSet(this.account, { battleId, exerciseId, weightKg, reps }),
    );
  }

  correct(
    battleId: string,
    setId: string,
    weightKg: number,
    reps: number,
  ): Promise<string> {
    return this.idOf(
      correctSet(this.account, battleId, setId, { weightKg, reps }),
    );
  }

  private async idOf(written: Promise<void>): Promise<string> {
    const shown = this.account.state.entries.at(-1);
    await written;
    if (!shown) throw new Error("The set did not show at once.");
    return shown.setId;
  }

  swipe(battleId: string, setId: string): Promise<void> {
    return deleteSet(this.account, battleId, setId);
  }

  undo(setId: string): Promise<void> {
    return undoDelete(this.account, setId);
  }

  watch(battleId: string): () => void {
    return watchBattle(this.account, battleId);
  }

  refresh(battleId: string): Promise<void> {
    return refreshBattle(this.account, battleId);
  }

  refreshList(): Promise<void> {
    return refreshBattleList(this.account);
  }

  get list(): ListedBattle[] {
    return listBattles(this.account.state, this.account.userId);
  }

  /** One whole attempt at sending, begun after this call. */
  trySending(): Promise<void> {
    return sendQueue(this.account);
  }

  async sendAll(): Promise<void> {
    await this.trySending();
    await expect.poll(() => this.unsent).toBe(0);
  }

  async regainSignal(): Promise<void> {
    this.link.mend();
    this.session.wake();
    await this.sendAll();
  }

  async signInAgain(): Promise<void> {
    await this.session.signInLocally("Ignored");
  }

  kill(): void {
    this.process.abort();
    this.session.close();
  }

  async restart(): Promise<void> {
    this.kill();
    this.process = new AbortController();
    this.session = this.launch();
    await this.session.start();
  }

  private launch(): Session {
    const { link, trueTime, deviceKey = randomUUID() } = this.options;
    const tab = this.process.signal;
    const storage = this.disk.open(tab);
    return new Session({
      serverUrl: link.url,
      storage,
      secureStorage: storage,
      now: () => trueTime() + this.clockErrorMs,
      uptime: trueTime,
      watchOtherTabs: (listener, until) =>
        this.disk.watch(tab, listener, until),
      newId: randomUUID,
      newSecret: () => deviceKey,
      openSocket: (url, token) => link.openSocket(url, token),
      tellUser: (message) => this.messages.push(message),
    });
  }
}
