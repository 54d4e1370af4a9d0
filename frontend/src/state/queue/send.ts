import { meetsTarget } from "@workout-battle/core/rules";
import { backoffMs } from "@/api/backoff";
import { ApiError } from "@/api/errors";
import { type Account } from "@/state/account";
import { checkOwnSets, setOffline } from "@/state/battles/fetch";
import { deliverDelete, deliverSet } from "./deliver";
import {
  isDelete,
  isSet,
  isUnsent,
  type QueuedDelete,
  type QueuedSet,
  undoTimeLeft,
} from "./entries";
import { reportFinishes } from "./reportFinish";

/** How often an idle sender looks for what a closed browser tab left behind. */
const IDLE_CHECK_MS = 30_000;

/**
 * Whatever takes a set away goes before whatever adds one. Otherwise a lifter
 * who adds a third set offline and deletes their second would finish a race
 * for a moment, and so end it for everyone.
 */
function nextToSend(
  { state }: Account,
  battleId: string,
): QueuedSet | QueuedDelete | undefined {
  const held = state.battles[battleId];
  if (held?.removal) return undefined;
  const entries = state.entries.filter((entry) => entry.battleId === battleId);
  const sets = entries.filter(isSet);
  const replaced = new Set(sets.map(({ replaces }) => replaces));
  const latest = sets.filter(({ setId }) => !replaced.has(setId));
  const lowersScore = (set: QueuedSet): boolean => {
    const target = held?.battle.targets[set.exerciseId];
    return (
      set.kind === "correction" &&
      target !== undefined &&
      !meetsTarget(set, target)
    );
  };
  return entries.find(isDelete) ?? latest.find(lowersScore) ?? latest[0];
}

/** Sends what is ready, and gives the time until more is. */
async function sendBattle(account: Account, battleId: string): Promise<number> {
  const { queue, clock, signal } = account;
  while (!signal.aborted) {
    // Another tab may have swiped, undone or sent something meanwhile.
    if (queue.isStale) await queue.reload();
    const next = nextToSend(account, battleId);
    // The end of a write starts another pass.
    if (!next || queue.unsettled.has(next)) break;
    const undoMs = isDelete(next) ? undoTimeLeft(next, clock.now()) : 0;
    if (undoMs > 0) return undoMs;
    queue.sending.add(battleId);
    try {
      await (isDelete(next)
        ? deliverDelete(account, next)
        : deliverSet(account, next));
    } catch (error) {
      // A failed request shows a dead link sooner than missed heartbeats do.
      if (!(error instanceof ApiError)) setOffline(account, battleId, true);
      throw error;
    } finally {
      queue.sending.delete(battleId);
      checkOwnSets(account, battleId);
    }
  }
  return Infinity;
}

/** A turn later, so that a new row is painted before its request is built. */
export function sendQueueSoon(account: Account): void {
  account.tasks.after("send", 0, () => sendQueue(account));
}

/** Empties the queue and reports ended battles, retrying without limit. Tries now, whatever the backoff. Never throws. */
export function sendQueue(account: Account): Promise<void> {
  const { queue, tasks } = account;
  return tasks.run("send", async () => {
    let hasFailed = false;
    // One battle's trouble must not hold up another's sets.
    const attempt = (step: Promise<number>): Promise<number> =>
      step.catch(() => {
        hasFailed = true;
        return backoffMs(queue.failures);
      });
    const waits = [IDLE_CHECK_MS];
    if (queue.isStale)
      waits.push(await attempt(queue.reload().then(() => Infinity)));
    const battleIds = new Set(
      account.state.entries.filter(isUnsent).map(({ battleId }) => battleId),
    );
    waits.push(
      ...(await Promise.all(
        [...battleIds].map((id) => attempt(sendBattle(account, id))),
      )),
    );
    waits.push(await attempt(reportFinishes(account)));
    queue.failures = hasFailed ? queue.failures + 1 : 0;
    tasks.after("resend", Math.min(...waits), () => sendQueue(account));
  });
}
