import {
  type ProfileChange,
  type Unit,
  type User,
} from "@workout-battle/core/rules";
import { type MeApi } from "../api/me";
import { coalesce } from "./coalesce";
import { type Habits } from "./habits";

interface Options {
  api: MeApi;
  habits: Habits;
  user(): User | null;
  setUser(user: User): void;
}

/** Keeps the stored user and the server's in step. */
export class Profile {
  /** Never throws: without signal the stored user serves. */
  readonly refresh = coalesce(() => this.exchange().catch(() => undefined));

  constructor(private readonly options: Options) {}

  get unsentUnit(): Unit | null {
    return this.options.habits.store.getState().unsentUnit;
  }

  async update(change: ProfileChange): Promise<void> {
    const { api, habits, setUser } = this.options;
    const user = await api.update(change);
    if (change.unit) habits.update({ unitAsked: true, unsentUnit: null });
    setUser({ ...user, unit: this.unsentUnit ?? user.unit });
  }

  /** Takes effect at once, since the first set may be logged without signal. */
  chooseUnit(unit: Unit): void {
    const { habits, user, setUser } = this.options;
    const current = user();
    if (!current) return;
    habits.update({ unitAsked: true, unsentUnit: unit });
    setUser({ ...current, unit });
    void this.refresh();
  }

  private async exchange(): Promise<void> {
    const { api, habits, user, setUser } = this.options;
    const before = user();
    const unit = this.unsentUnit;
    const answer = await (unit ? api.update({ unit }) : api.get());
    // A change made meanwhile is newer than this answer.
    if (user() !== before || this.unsentUnit !== unit) return;
    habits.update({ unsentUnit: null });
    setUser(answer);
  }
}
