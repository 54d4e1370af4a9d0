import { backoffMs } from "@/api/backoff";
import { coalesce } from "./coalesce";
import { type Courier } from "./courier";
import { type FinishReporter } from "./finishReporter";
import { isUnsent, undoTimeLeft } from "./queueEntries";
import { type QueueStorage } from "./queueStorage";

/** How often an idle sender looks for what a closed browser tab left behind. */
const IDLE_CHECK_MS = 30_000;

interface Options {
  queue: QueueStorage;
  courier: Courier;
  reporter: FinishReporter;
  deviceNow(): number;
  signal: AbortSignal;
}

/** Empties the queue, in order within each battle, and retries without limit. */
export class Sender {
  /** Tries now, whatever the backoff. Never throws. */
  readonly flush = coalesce(() => this.pass());
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly options: Options) {
    options.signal.addEventListener("abort", () => clearTimeout(this.timer));
  }

  private async pass(): Promise<void> {
    const { queue, reporter, signal } = this.options;
    if (signal.aborted) return;
    clearTimeout(this.timer);
    let failed = false;
    let waitMs = IDLE_CHECK_MS;
    // One battle's trouble must not hold up another's sets.
    const attempt = async (step: () => Promise<number>): Promise<void> => {
      try {
        const stepWaitMs = await step();
        waitMs = Math.min(waitMs, stepWaitMs);
      } catch {
        failed = true;
      }
    };

    await attempt(async () => {
      await queue.reload();
      const battleIds = new Set(
        queue.entries.filter(isUnsent).map(({ battleId }) => battleId),
      );
      await Promise.all(
        [...battleIds].map((id) => attempt(() => this.drain(id))),
      );
      return reporter.reportDue();
    });

    if (signal.aborted) return;
    if (failed) waitMs = Math.min(waitMs, backoffMs(this.failures));
    this.failures = failed ? this.failures + 1 : 0;
    this.timer = setTimeout(() => void this.flush(), waitMs);
  }

  /** Sends what is ready, and gives the time until more is. */
  private async drain(battleId: string): Promise<number> {
    const { queue, courier, reporter, deviceNow, signal } = this.options;
    while (!signal.aborted) {
      const first = queue.entries
        .filter(isUnsent)
        .find((entry) => entry.battleId === battleId);
      // A swiped set never travels as one that counts: its delete takes its turn.
      const next = first && (queue.find("delete", first.setId) ?? first);
      // The end of a write starts another pass.
      if (!next || !queue.isStored(next)) break;
      await reporter.noteUsedIn(battleId);
      if (next.kind === "set") {
        await courier.sendSet(next);
      } else {
        const undoMs = undoTimeLeft(next, deviceNow());
        if (undoMs > 0) return undoMs;
        await courier.sendDelete(next);
      }
      // Another tab may have swiped, undone or sent something meanwhile.
      await queue.reload();
    }
    return Infinity;
  }
}
