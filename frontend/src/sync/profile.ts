import { type Unit, type User } from "@workout-battle/core/rules";
import { type MeApi } from "@/api/me";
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

  async rename(displayName: string): Promise<void> {
    const { api, setUser } = this.options;
    const user = await api.update({ displayName });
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

  /** While "kg or lb?" is open this answers it, or the next exercise's pounds would score as kilos. */
  chooseExerciseUnit(exerciseId: string, unit: Unit): void {
    const { habits, user } = this.options;
    if (!habits.store.getState().unitAsked) this.chooseUnit(unit);
    habits.setExerciseUnit(exerciseId, unit === user()?.unit ? null : unit);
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
