import { type Standings } from "@workout-battle/core";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished } from "vitest";
import { type Account } from "@/sync/account";
import { type CachedBattle } from "@/sync/battleCache";
import { Client } from "@/sync/client";
import { type OwnSet, selectOwnSets } from "@/sync/ownSets";
import { countUnsent } from "@/sync/queueEntries";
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
  client: Client;
  private process = new AbortController();

  constructor(private readonly options: PhoneOptions) {
    this.link = options.link;
    this.disk = options.disk ?? new Disk();
    this.clockErrorMs = options.clockErrorMs ?? 0;
    this.client = this.launch();
    onTestFinished(() => this.kill());
  }

  get account(): Account {
    return this.client.account;
  }

  get unsent(): number {
    return countUnsent(this.account.queue.entries);
  }

  battle(battleId: string): CachedBattle {
    const cached = this.account.cache.get(battleId);
    if (!cached) throw new Error("The phone does not know that battle.");
    return cached;
  }

  leaderboard(battleId: string): Standings["leaderboard"] {
    return this.battle(battleId).leaderboard;
  }

  sets(battleId: string): OwnSet[] {
    const { cache, queue } = this.account;
    return selectOwnSets(battleId)(cache.get(battleId)?.sets, queue.entries);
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
    const { sets, queue } = this.account;
    const written = sets.log({ battleId, exerciseId, weightKg, reps });
    const shown = queue.entries.at(-1);
    await written;
    if (!shown) throw new Error("The set did not show at once.");
    return shown.setId;
  }

  swipe(battleId: string, setId: string): Promise<void> {
    return this.account.sets.delete(battleId, setId);
  }

  /** One whole attempt at sending, begun after this call. */
  trySending(): Promise<void> {
    return this.account.sender.flush();
  }

  async sendAll(): Promise<void> {
    await this.trySending();
    await expect.poll(() => this.unsent).toBe(0);
  }

  async regainSignal(): Promise<void> {
    this.link.mend();
    this.client.wake();
    await this.sendAll();
  }

  kill(): void {
    this.process.abort();
    this.client.close();
  }

  async restart(): Promise<void> {
    this.kill();
    this.process = new AbortController();
    this.client = this.launch();
    await this.client.start();
  }

  private launch(): Client {
    const { link, trueTime, deviceKey = randomUUID() } = this.options;
    const storage = this.disk.open(this.process.signal);
    return new Client({
      serverUrl: link.url,
      storage,
      secureStorage: storage,
      now: () => trueTime() + this.clockErrorMs,
      newId: randomUUID,
      newSecret: () => deviceKey,
      openSocket: (url, token) => link.openSocket(url, token),
      tellUser: (message) => this.messages.push(message),
    });
  }
}
