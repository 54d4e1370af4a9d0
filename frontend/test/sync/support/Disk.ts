import { type ListableStore } from "@/state/device";

/** A device's storage, which outlives the apps and tabs that open it. */
export class Disk {
  readonly values: Map<string, string>;
  isFull = false;
  private readonly watchers = new Map<(key: string) => void, AbortSignal>();
  /** Awaited before each operation, to slow it down. */
  pause: (operation: string, key: string) => Promise<unknown> | void = () =>
    undefined;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  get queueKeys(): string[] {
    return [...this.values.keys()].filter((key) => key.includes("/queue/"));
  }

  /** As a browser's storage event: a tab hears of every change but its own. */
  watch(
    tab: AbortSignal,
    listener: (key: string) => void,
    until: AbortSignal,
  ): void {
    this.watchers.set(listener, tab);
    until.addEventListener("abort", () => this.watchers.delete(listener));
  }

  private announce(key: string, writer: AbortSignal): void {
    this.watchers.forEach((tab, listener) => tab !== writer && listener(key));
  }

  /** After `killed`, operations neither happen nor return, as in a process that is gone. */
  open(killed: AbortSignal): ListableStore {
    const run = async <Result>(
      operation: string,
      key: string,
      act: () => Result,
    ): Promise<Result> => {
      await this.pause(operation, key);
      return killed.aborted ? new Promise(() => undefined) : act();
    };
    return {
      getItem: (key) => run("read", key, () => this.values.get(key) ?? null),
      getAllKeys: () => run("list", "", () => [...this.values.keys()].sort()),
      removeItem: (key) =>
        run("remove", key, () => {
          this.values.delete(key);
          this.announce(key, killed);
        }),
      setItem: (key, value) =>
        run("write", key, () => {
          if (this.isFull) throw new Error("The disk is full.");
          this.values.set(key, value);
          this.announce(key, killed);
        }),
    };
  }
}
