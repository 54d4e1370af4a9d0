import {
  type Battle,
  type BattleDetail,
  type NewSet,
  type SavedSet,
  type Session,
  type SetEntry,
} from "@workout-battle/core/rules";
import { randomUUID } from "node:crypto";
import { call } from "./backend";
import { FakeSocket } from "./FakeSocket";

export function signUp(displayName: string, deviceKey = randomUUID()): Session {
  return call(undefined, "POST", "/auth/local", { deviceKey, displayName });
}

/** One battle on the server, and the people in it, whom a test moves. Its changes are announced on the fake socket. */
export class TestBattle {
  private readonly tokens = new Map<string, string>();
  private announcedVersion = 0;

  constructor(
    readonly id: string,
    private readonly host: Session,
  ) {
    this.tokens.set(host.user.id, host.token);
  }

  get standings(): BattleDetail {
    return this.as(this.host.user.id, "GET", "");
  }

  get battle(): Battle {
    return this.standings.battle;
  }

  /** Everyone's sets that stand. */
  get sets(): SetEntry[] {
    return this.standings.leaderboard.flatMap(({ userId }) =>
      this.setsOf(userId),
    );
  }

  setsOf(userId: string): SetEntry[] {
    return this.as<BattleDetail>(
      this.host.user.id,
      "GET",
      `/sets?userId=${userId}`,
    ).sets;
  }

  /** Gives their user id. */
  join(person: string | Session): string {
    const { token, user } =
      typeof person === "string" ? signUp(person) : person;
    this.tokens.set(user.id, token);
    call(token, "POST", "/battles/join", { code: this.battle.code });
    this.announce();
    return user.id;
  }

  log(userId: string, set: Omit<NewSet, "id"> & { id?: string }): SetEntry {
    return this.as<SavedSet>(userId, "POST", "/sets", {
      id: randomUUID(),
      ...set,
    }).set;
  }

  start(): void {
    this.as(this.host.user.id, "POST", "/start", {});
  }

  /** Moves the clock past the end, and has the test's own sessions report. */
  finish(): void {
    jest.setSystemTime(
      Math.max(Date.now(), Date.parse(this.battle.endAt) + 2000),
    );
    for (const userId of this.tokens.keys())
      this.as(userId, "POST", "/synced", {});
  }

  /** Any request about this battle, such as `as(hostId, "DELETE", "/participants/…")`. */
  as<Body>(userId: string, method: string, path: string, body?: object): Body {
    const answer = call<Body>(
      this.tokens.get(userId),
      method,
      `/battles/${this.id}${path}`,
      body,
    );
    if (method !== "GET") this.announce();
    return answer;
  }

  announce(): void {
    if (FakeSocket.open.length === 0) return;
    const { version, battle, leaderboard } = this.standings;
    if (version === this.announcedVersion) return;
    this.announcedVersion = version;
    FakeSocket.emit({ type: "leaderboard", version, leaderboard });
    FakeSocket.emit({ type: "state", version, battle });
  }
}
