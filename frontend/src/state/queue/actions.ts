// What the user does with sets. Each action only writes to the queue, online or not.
import { type Lift } from "@workout-battle/core/rules";
import { ExplainedError } from "@/api/errors";
import { type Account } from "@/state/account";
import { ownSets, willCount } from "@/state/battles/sets";
import { changePreferences } from "@/state/preferences";
import { isDelete, isUnsent, type QueuedSet, undoTimeLeft } from "./entries";
import { sendQueueSoon } from "./send";

const SET_NOT_SAVED =
  "Couldn't save the set on this device. Free some space and try again.";
const CHANGE_NOT_SAVED =
  "Couldn't save the change on this device. Free some space and try again.";
const SET_GONE = "That set is no longer there to edit.";

/** `loggedAt` is now, unless the set waited behind a question. */
export type SetToLog = Lift & {
  battleId: string;
  exerciseId: string;
  loggedAt?: number;
};

function nextInQueue({
  device,
  state,
}: Account): Pick<QueuedSet, "queuedAt" | "order"> {
  const queuedAt = device.now();
  return {
    queuedAt,
    order: Math.max(queuedAt, (state.entries.at(-1)?.order ?? 0) + 1),
  };
}

async function sendAfter(
  account: Account,
  write: Promise<void>,
  failure = CHANGE_NOT_SAVED,
): Promise<void> {
  try {
    await write;
  } catch (cause) {
    throw new ExplainedError(failure, { cause });
  } finally {
    sendQueueSoon(account);
  }
}

/** The row shows at once. If the device refuses the write, it goes and this rejects. */
export async function logSet(
  account: Account,
  {
    battleId,
    exerciseId,
    weightKg,
    reps,
    loggedAt = account.clock.now(),
  }: SetToLog,
): Promise<void> {
  const set = {
    setId: account.device.newId(),
    battleId,
    exerciseId,
    weightKg,
    reps,
    loggedAt,
  };
  await sendAfter(
    account,
    account.queue.add({ kind: "set", ...set, ...nextInQueue(account) }),
    SET_NOT_SAVED,
  );
  // A battle without weights does not ask "kg or lb?", so its sets don't answer it.
  if (weightKg > 0) changePreferences(account, { unitAsked: true });
}

export async function correctSet(
  account: Account,
  battleId: string,
  setId: string,
  {
    weightKg,
    reps,
    loggedAt = account.clock.now(),
  }: Lift & Pick<SetToLog, "loggedAt">,
): Promise<void> {
  const set = ownSets(account.state, battleId).find(({ id }) => id === setId);
  if (!set || !willCount(set)) throw new ExplainedError(SET_GONE);
  if (set.weightKg === weightKg && set.reps === reps) return;
  const { exerciseId, placedAt } = set;
  const correction = {
    setId: account.device.newId(),
    battleId,
    exerciseId,
    weightKg,
    reps,
    loggedAt,
    placedAt,
    replaces: setId,
  };
  await sendAfter(
    account,
    account.queue.add({
      kind: "correction",
      ...correction,
      ...nextInQueue(account),
    }),
  );
}

export async function deleteSet(
  account: Account,
  battleId: string,
  setId: string,
): Promise<void> {
  const set = ownSets(account.state, battleId).find(({ id }) => id === setId);
  if (!set || set.status === "deleting") return;
  if (set.status === "refused") return dismissRefusal(account, setId);
  const { exerciseId, weightKg, reps, loggedAt, placedAt } = set;
  const deleted = {
    setId,
    battleId,
    exerciseId,
    weightKg,
    reps,
    loggedAt,
    placedAt,
    deletedAt: account.clock.now(),
  };
  await sendAfter(
    account,
    account.queue.add({ kind: "delete", ...deleted, ...nextInQueue(account) }),
  );
}

/** Does nothing once the window has closed, since the delete may be on its way. */
export async function undoDelete(
  account: Account,
  setId: string,
): Promise<void> {
  const entry = account.state.entries
    .filter(isDelete)
    .find((each) => each.setId === setId);
  if (entry && undoTimeLeft(entry, account.clock.now()) > 0)
    await sendAfter(account, account.queue.remove(entry));
}

/** Clears a refused set or delete from the list, or a set of a battle that the user is no longer in. */
export async function dismissRefusal(
  account: Account,
  setId: string,
): Promise<void> {
  const { entries, battles } = account.state;
  const refused = entries.filter(
    (entry) =>
      entry.setId === setId &&
      (!isUnsent(entry) || battles[entry.battleId]?.removal),
  );
  await sendAfter(account, account.queue.remove(...refused));
}

/** Keeps the battle open to this device, until the result is called, for a set that waits behind a question. */
export function holdFinishReport(
  account: Account,
  battleId: string,
): () => void {
  const hold = { battleId };
  account.undecided.add(hold);
  return () => {
    account.undecided.delete(hold);
    sendQueueSoon(account);
  };
}
