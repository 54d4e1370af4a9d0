import {
  type Battle,
  type BattleState,
  type BattleSummary,
  FREE_PLAN,
  LOBBY_MINUTES,
  MINUTE_MS,
  type NewBattle,
  type NewSet,
  type Participant,
  rank,
  scoreOf,
  type SetEntry,
  type Standings,
  tallySets,
  type User,
} from "@workout-battle/core/rules";
import { randomUUID } from "node:crypto";
import { FakeSocket } from "./FakeSocket";

type Person = Pick<User, "id" | "displayName">;

const iso = (moment: number): string => new Date(moment).toISOString();

/** One battle on the stand-in server: scored by the real rules, and announced on the fake socket. */
export class FakeBattle {
  battle: Battle;
  readonly sets: SetEntry[] = [];
  private version = 1;
  private readonly people: Person[];

  constructor(
    request: NewBattle,
    private readonly host: Person,
    state: BattleState = "lobby",
  ) {
    const wait = state === "lobby" ? LOBBY_MINUTES * MINUTE_MS : -MINUTE_MS;
    const startAt = request.startAt
      ? Date.parse(request.startAt)
      : Date.now() + wait;
    this.people = [host];
    this.battle = {
      ...request,
      code: "K7M2QX",
      hostId: host.id,
      state,
      startAt: iso(startAt),
      endAt: iso(startAt + request.durationMinutes * MINUTE_MS),
      targets: request.targets ?? {},
      maxParticipants: FREE_PLAN.participants,
      winnerId: null,
      createdAt: iso(Date.now()),
      final: false,
      syncUntil: null,
    };
  }

  get standings(): Standings {
    const { version, battle, leaderboard } = this;
    return { now: iso(Date.now()), version, battle, leaderboard };
  }

  get summary(): BattleSummary {
    const { battle, version, people } = this;
    return {
      ...battle,
      ...this.participant(this.host.id),
      version,
      participantCount: people.length,
    };
  }

  setsOf(userId: string): SetEntry[] {
    return this.sets.filter((set) => set.userId === userId && !set.deleted);
  }

  join(displayName: string): string {
    const id = randomUUID();
    this.people.push({ id, displayName });
    FakeSocket.emit({
      type: "participant_joined",
      version: ++this.version,
      participant: this.participant(id),
    });
    return id;
  }

  log(
    userId: string,
    {
      id = randomUUID(),
      loggedAt,
      deletedAt,
      ...lift
    }: Omit<NewSet, "id"> & { id?: string },
  ): SetEntry {
    const now = iso(Date.now());
    const stored = this.sets.find((set) => set.id === id);
    const set = stored ?? {
      ...lift,
      id,
      userId,
      battleId: this.battle.id,
      loggedAt: loggedAt ?? now,
      receivedAt: now,
      deleted: false,
    };
    if (!stored) this.sets.push(set);
    set.deleted ||= deletedAt !== undefined;
    this.announceLeaderboard();
    return set;
  }

  delete(setId: string): void {
    for (const set of this.sets) set.deleted ||= set.id === setId;
    this.announceLeaderboard();
  }

  start(): void {
    this.announceState({ state: "live", startAt: iso(Date.now()) });
  }

  finish(): void {
    this.announceState({
      state: "finished",
      final: true,
      endAt: iso(Date.now()),
      winnerId: this.leaderboard[0]?.userId ?? null,
    });
  }

  private get leaderboard(): Participant[] {
    const { battle } = this;
    const contenders = this.people.map(({ id, displayName }, joinedAt) => ({
      userId: id,
      displayName,
      joinedAt,
      tally: tallySets(
        battle,
        this.setsOf(id).map((set) => ({
          ...set,
          loggedAt: Date.parse(set.loggedAt),
        })),
      ),
    }));
    return rank(contenders).map(({ userId, displayName, tally }, position) => ({
      battleId: battle.id,
      userId,
      displayName,
      joinedAt: battle.createdAt,
      score: scoreOf(battle.mode, tally.points),
      finishedAt: null,
      rank: position + 1,
      reps: tally.reps,
      synced: battle.final,
    }));
  }

  private participant(userId: string): Participant {
    const found = this.leaderboard.find((row) => row.userId === userId);
    if (!found) throw new Error(`${userId} is not in the battle.`);
    return found;
  }

  private announceLeaderboard(): void {
    FakeSocket.emit({
      type: "leaderboard",
      version: ++this.version,
      leaderboard: this.leaderboard,
    });
  }

  private announceState(change: Partial<Battle>): void {
    this.battle = { ...this.battle, ...change };
    FakeSocket.emit({
      type: "state",
      version: ++this.version,
      battle: this.battle,
    });
  }
}
