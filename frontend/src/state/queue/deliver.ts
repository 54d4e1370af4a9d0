// An entry leaves the queue only after its outcome is on the device. On any
// other trouble these throw, and the entry stays.
import { EARLY_GRACE_MS } from "@workout-battle/core/rules";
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

type Chain = [QueueEntry, ...QueueEntry[]];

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
  chain: Chain,
  deletedAt?: string,
): Promise<void> {
  const { setId: id, battleId, exerciseId, weightKg, reps } = chain[0];
  const lift = { id, exerciseId, weightKg, reps, deletedAt };
  const offers = chain
    .filter((set) => set.replaces || set.setId === id)
    .map(({ replaces }) => {
      const first = chain.find(
        (set) => set.setId === replaces && !set.replaces,
      );
      return { replaces, replacesLoggedAt: first && toIso(first.loggedAt) };
    });
  let refusal: unknown;
  // Twice, since a delayed attempt at one of them may arrive between two offers.
  for (const offer of offers.length > 1 ? [...offers, ...offers] : offers) {
    const request = { ...lift, ...offer, loggedAt: toIso(chain[0].loggedAt) };
    try {
      const { version, set } = await askAbout(account, battleId, () =>
        account.api.battles.saveSet(battleId, request),
      );
      for (const { replaces: setId } of offers) {
        if (setId)
          await takeSetChange(account, battleId, { version, setId, set: null });
      }
      await takeSetChange(account, battleId, {
        version,
        setId: id,
        set: set.deleted ? null : set,
      });
      return set.deleted ? undefined : noteLastSet(account, set);
    } catch (error) {
      if (!hasCode(error, "set_not_found", "set_gone")) throw error;
      refusal = error;
    }
  }
  throw refusal;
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
  const afterStartMs = startAt ? entry.loggedAt - Date.parse(startAt) : 0;
  if (Math.abs(afterStartMs) <= EARLY_GRACE_MS) throw error;
  return afterStartMs < 0 ? START_MOVED : error.reason;
}

export async function deliverSet(
  account: Account,
  entry: QueuedSet,
): Promise<void> {
  const earlier = chainOf(account.state.entries, entry.replaces);
  try {
    await postSet(account, [entry, ...earlier]);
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
      await postSet(account, [unconfirmed, ...earlier], deletedAt);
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
