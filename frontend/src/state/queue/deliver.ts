// An entry leaves the queue only after its outcome is on the device. On any
// other trouble these throw, and the entry stays.
import {
  EARLY_GRACE_MS,
  type NewSet,
  type SavedSet,
} from "@workout-battle/core/rules";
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

/** The queued set with this id, then the queued sets that it corrects, back to the first. */
function queuedChain(
  entries: QueueEntry[],
  setId: string | undefined,
): QueuedSet[] {
  const set = entries.filter(isSet).find((entry) => entry.setId === setId);
  return set ? [set, ...queuedChain(entries, set.replaces)] : [];
}

/**
 * Sends only the newest of a chain of corrections, so that a typo never counts
 * for a moment. Any of the earlier ones may have arrived without its answer, so
 * it offers to replace each in turn, newest first.
 */
async function postSet(
  account: Account,
  [set, ...earlier]: [QueuedSet, ...QueuedSet[]],
  deletedAt?: string,
): Promise<SavedSet> {
  const { setId: id, battleId, exerciseId, weightKg, reps, loggedAt } = set;
  const request = {
    id,
    exerciseId,
    weightKg,
    reps,
    loggedAt: toIso(loggedAt),
    deletedAt,
  };
  const post = (link: Partial<NewSet>): Promise<SavedSet> =>
    askAbout(account, battleId, () =>
      account.api.battles.saveSet(battleId, { ...request, ...link }),
    );

  const [replaced] = earlier;
  if (replaced?.kind !== "correction")
    return post({
      replaces: set.replaces,
      replacesLoggedAt: replaced && toIso(replaced.loggedAt),
    });
  try {
    return await post({ replaces: replaced.setId });
  } catch (error) {
    if (!hasCode(error, "set_not_found")) throw error;
  }
  return postSet(
    account,
    [
      { ...set, kind: "correction", replaces: replaced.replaces },
      ...earlier.slice(1),
    ],
    deletedAt,
  ).catch((error: unknown) => {
    // A delayed attempt at the skipped correction arrived between the two requests.
    if (hasCode(error, "set_gone"))
      return post({ replaces: replaced.setId }).catch((again: unknown) => {
        throw hasCode(again, "set_not_found") ? error : again;
      });
    throw error;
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
  chain: QueuedSet[],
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
  const earlier = queuedChain(account.state.entries, entry.replaces);
  try {
    await takeAnswer(account, await postSet(account, [entry, ...earlier]), [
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
  const [unconfirmed, ...earlier] = queuedChain(account.state.entries, setId);
  try {
    if (unconfirmed) {
      await takeAnswer(
        account,
        await postSet(account, [unconfirmed, ...earlier], deletedAt),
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
