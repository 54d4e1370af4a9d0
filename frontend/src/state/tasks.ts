/** Background work by name, none of which starts after the signal aborts. */
export class Tasks {
  private readonly running = new Map<string, Promise<void>>();
  private readonly following = new Map<string, Promise<void>>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly signal: AbortSignal) {
    signal.addEventListener("abort", () =>
      this.timers.forEach((timer) => clearTimeout(timer)),
    );
  }

  /** One run at a time. Calls made during a run share one further run, so each caller gets a run that began after its call. */
  run(name: string, task: () => Promise<void>): Promise<void> {
    const start = (): Promise<void> => {
      this.following.delete(name);
      if (this.signal.aborted) return Promise.resolve();
      const started = task().finally(() => this.running.delete(name));
      this.running.set(name, started);
      return started;
    };
    const following =
      this.following.get(name) ?? this.running.get(name)?.then(start, start);
    if (!following) return start();
    this.following.set(name, following);
    return following;
  }

  /** Replaces any timer of that name. */
  after(name: string, delayMs: number, task: () => unknown): void {
    clearTimeout(this.timers.get(name));
    if (this.signal.aborted) return;
    const fire = (): void => {
      this.timers.delete(name);
      task();
    };
    this.timers.set(name, setTimeout(fire, delayMs));
  }

  /** Leaves a timer of that name to run its course. */
  within(name: string, delayMs: number, task: () => unknown): void {
    if (!this.timers.has(name)) this.after(name, delayMs, task);
  }
}
