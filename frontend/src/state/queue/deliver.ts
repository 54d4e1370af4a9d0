// An entry leaves the queue only after its outcome is on the device. On any
// other trouble these throw, and the entry stays.
import { EARLY_GRACE_MS, type SavedSet } from "@workout-battle/core/rules";
import { hasCode, isRefusal } from "@/api/errors";
import { type Account } from "@/state/account";
import { askAbout, meansRemoval, refreshBattle } from "@/state/battles/fetch";
import { takeSetChange } from "@/state/battles/store";
import { noteLastSet, refreshLastSets } from "@/state/preferences";
import {
  isSet,
  type QueuedDelete,
  type QueuedSet,
  type QueueEntry,
} from "./entries";

const START_MOVED = "The host moved the start, so the battle hadn't begun.";

const toIso = (time: number): string => new Date(time).toISOString();

/** The unconfirmed set with this id, then the unconfirmed sets that it corrects, back to the first. */
function chainOf(entries: QueueEntry[], setId?: string): QueueEntry[] {
  const set = entries.find(
    (entry) =>
      entry.setId === setId && (isSet(entry) || entry.kind === "refused"),
  );
  return set ? [set, ...chainOf(entries, set.replaces)] : [];
}

/**
 * Sends only the newest of a chain of corrections, so that a typo never counts
 * for a moment. Any of the earlier ones may have arrived without its answer, so
 * it offers to replace each in turn, newest first.
 */
async function postSet(
  account: Account,
  set: QueueEntry,
  earlier: QueueEntry[],
  deletedAt?: string,
): Promise<SavedSet> {
  const {
    setId: id,
    battleId,
    exerciseId,
    weightKg,
    reps,
    loggedAt,
    replaces,
  } = set;
  const [replaced, ...rest] = earlier;
  const isFirst = replaced !== undefined && !replaced.replaces;
  const request = {
    id,
    exerciseId,
    weightKg,
    reps,
    loggedAt: toIso(loggedAt),
    deletedAt,
    replaces,
    replacesLoggedAt: isFirst ? toIso(replaced.loggedAt) : undefined,
  };
  const post = (): Promise<SavedSet> =>
    askAbout(account, battleId, () =>
      account.api.battles.saveSet(battleId, request),
    );
  return post().catch((error: unknown) => {
    if (!replaced?.replaces || !hasCode(error, "set_not_found")) throw error;
    // If that one is gone, a delayed attempt at the skipped one may just have replaced it.
    return postSet(
      account,
      { ...set, replaces: replaced.replaces },
      rest,
      deletedAt,
    ).catch((next: unknown) =>
      hasCode(next, "set_gone")
        ? post().catch((last: unknown) =>
            Promise.reject(hasCode(last, "set_not_found") ? next : last),
          )
        : Promise.reject(next),
    );
  });
}

/** The server's reason if trying again is pointless. Otherwise this throws the error on. */
async function reasonFor(
  account: Account,
  entry: QueueEntry,
  error: unknown,
): Promise<string> {
  if (!isRefusal(error)) throw error;
  // The sets of a battle that the user is out of wait for a return.
  if (meansRemoval(error) && account.state.battles[entry.battleId]) throw error;
  await refreshBattle(account, entry.battleId);
  if (!hasCode(error, "not_started")) return error.reason;
  // The device's clock may just have run a moment ahead of the server's.
  const startAt = account.state.battles[entry.battleId]?.battle.startAt;
  if (startAt && entry.loggedAt < Date.parse(startAt) - EARLY_GRACE_MS)
    return START_MOVED;
  throw error;
}

async function takeAnswer(
  account: Account,
  { version, set }: SavedSet,
  chain: QueueEntry[],
): Promise<void> {
  const replaced = set.deleted
    ? chain.flatMap(({ replaces }) => replaces ?? [])
    : [];
  for (const setId of replaced)
    await takeSetChange(account, set.battleId, { version, setId, set: null });
  await takeSetChange(account, set.battleId, {
    version,
    setId: set.id,
    set: set.deleted ? null : set,
  });
  if (!set.deleted) noteLastSet(account, set);
}

export async function deliverSet(
  account: Account,
  entry: QueuedSet,
): Promise<void> {
  const earlier = chainOf(account.state.entries, entry.replaces);
  try {
    await takeAnswer(account, await postSet(account, entry, earlier), [
      entry,
      ...earlier,
    ]);
  } catch (error) {
    const reason = await reasonFor(account, entry, error);
    await account.queue.add({ ...entry, kind: "refused", reason });
    account.device.tellUser(
      `${entry.replaces ? "Correction" : "Set"} not counted. ${reason}`,
    );
    return account.queue.remove(entry);
  }
  // The newest goes last, so that a crash in between cannot bring back a corrected set.
  await account.queue.remove(...earlier.reverse(), entry);
}

/** A set that is still queued is withdrawn, since an earlier attempt may have arrived or may yet. */
export async function deliverDelete(
  account: Account,
  entry: QueuedDelete,
): Promise<void> {
  const { api, queue, device } = account;
  const { setId, battleId } = entry;
  const deletedAt = toIso(entry.deletedAt);
  const [unconfirmed, ...earlier] = chainOf(account.state.entries, setId);
  try {
    if (unconfirmed) {
      await takeAnswer(
        account,
        await postSet(account, unconfirmed, earlier, deletedAt),
        [unconfirmed, ...earlier],
      );
    } else {
      const { version } = await askAbout(account, battleId, () =>
        api.battles.deleteSet(setId, deletedAt),
      );
      await takeSetChange(account, battleId, { version, setId, set: null });
    }
    // Only the server knows which set came before the deleted one.
    void refreshLastSets(account);
  } catch (error) {
    const reason = await reasonFor(account, entry, error);
    if (!hasCode(error, "set_not_found", "not_started")) {
      // The set stands. If it is still queued, sending it confirms that.
      await queue.add({ ...entry, kind: "refusedDelete", reason });
      device.tellUser(`Set not deleted. ${reason}`);
      return queue.remove(entry);
    }
  }
  // The delete goes last, so that a crash in between cannot leave a set that counts.
  const ofThisSet = account.state.entries.filter(
    (other) => other.setId === setId && other.kind !== "delete",
  );
  await queue.remove(...earlier.reverse(), ...ofThisSet, entry);
}
