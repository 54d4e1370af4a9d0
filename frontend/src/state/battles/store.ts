import {
  type Battle,
  type BattleSummary,
  isOpen,
  type Participant,
  type SetEntry,
  type Standings,
  summaryFor,
} from "@workout-battle/core/rules";
import { type Account } from "@/state/account";
import { folder, keepIfEqual } from "@/state/storage";
import { battleSlots, listSlot, type SetChange } from "./stored";

const ENDED_BATTLES_KEPT = 10;
const CHANGES_KEPT = 20;

export interface HeldBattle {
  version: number;
  battle: Battle;
  leaderboard: Participant[];
  /** The user's own sets that the server has confirmed, and the version at which they were complete. */
  sets: SetEntry[];
  setsVersion: number;
  /** When the server was last heard from about this battle. */
  updatedAt: number;
  isOffline?: boolean;
  /** Why the user is no longer in it. */
  removal?: string;
}

/** Each battle is in `battles` or, if only its row in the list is known, in `summaries`. */
export interface BattlesState {
  battles: Record<string, HeldBattle>;
  summaries: Record<string, BattleSummary>;
  battleErrors: Record<string, string | undefined>;
  /** The ended battles for which the server has heard that this device has sent everything. */
  reported: Record<string, boolean>;
  isListKnown: boolean;
  /** Where the next page starts. Once later pages are here, the first page's cursor is of no use. */
  listCursor?: string | null;
  hasLaterPages?: boolean;
  listError: string | null;
}

export const NO_BATTLES: BattlesState = {
  battles: {},
  summaries: {},
  battleErrors: {},
  reported: {},
  isListKnown: false,
  listError: null,
};

export function changeBattle(
  account: Account,
  battleId: string,
  change: Partial<HeldBattle>,
): void {
  const held = account.state.battles[battleId];
  if (held) putBattle(account, { ...held, ...change });
}

function putBattle({ store, state }: Account, held: HeldBattle): void {
  const { id } = held.battle;
  store.setState({
    battles: { ...state.battles, [id]: held },
    summaries:
      id in state.summaries ? without(state.summaries, id) : state.summaries,
  });
}

function without<Value>(
  record: Record<string, Value>,
  key: string,
): Record<string, Value> {
  const { [key]: dropped, ...rest } = record;
  return rest;
}

/** Nothing older replaces anything newer. */
export function takeStandings(
  account: Account,
  heard: Omit<Standings, "now">,
  updatedAt = account.clock.now(),
): void {
  const held = account.state.battles[heard.battle.id];
  if (held && heard.version < held.version) return;
  // A restored backup may bring an ended battle back to life.
  if (isOpen(heard.battle.state) && account.state.reported[heard.battle.id])
    setReported(account, heard.battle.id, false);
  putBattle(account, {
    sets: [],
    setsVersion: -1,
    ...held,
    version: heard.version,
    battle: keepIfEqual(held?.battle, heard.battle),
    leaderboard: keepIfEqual(held?.leaderboard, heard.leaderboard),
    updatedAt: Math.max(updatedAt, held?.updatedAt ?? 0),
  });
}

/** False if a set was confirmed since this list was made. */
export function takeSets(
  account: Account,
  battleId: string,
  version: number,
  sets: SetEntry[],
): boolean {
  const held = account.state.battles[battleId];
  if (!held || version < held.setsVersion) return false;
  // A stored set never changes, so its row need not be drawn again.
  const known = new Map(held.sets.map((set) => [set.id, set]));
  changeBattle(account, battleId, {
    setsVersion: version,
    sets: sets.map((set) => known.get(set.id) ?? set),
  });
  return true;
}

function withChange(sets: SetEntry[], { setId, set }: SetChange): SetEntry[] {
  const others = sets.filter(({ id }) => id !== setId && id !== set?.replaces);
  return set ? [...others, set] : others;
}

/** Resolves once the change is on the device too. */
export async function takeSetChange(
  account: Account,
  battleId: string,
  change: SetChange,
): Promise<void> {
  const held = account.state.battles[battleId];
  if (!held || change.version < held.setsVersion) return;
  changeBattle(account, battleId, {
    setsVersion: change.version,
    sets: withChange(held.sets, change),
  });
  const { changes } = battleSlots(account.storage, battleId);
  const earlier = (await changes.read()) ?? [];
  if (earlier.length >= CHANGES_KEPT) await saveSets(account, battleId);
  else if (!account.signal.aborted) await changes.write([...earlier, change]);
}

export async function saveSets(
  account: Account,
  battleId: string,
): Promise<void> {
  const held = account.state.battles[battleId];
  if (!held || account.signal.aborted) return;
  const { sets, changes } = battleSlots(account.storage, battleId);
  await sets.write({ version: held.setsVersion, sets: held.sets });
  await changes.clear();
}

export async function saveStandings(
  account: Account,
  battleId: string,
): Promise<void> {
  const held = account.state.battles[battleId];
  if (!held || account.signal.aborted) return;
  const { version, battle, leaderboard, updatedAt, removal } = held;
  await battleSlots(account.storage, battleId).standings.write({
    state: { version, battle },
    ranking: { version, leaderboard },
    updatedAt,
    removal,
  });
}

/** Takes what is on the device, which another browser tab may have written. */
export async function readBattle(
  account: Account,
  battleId: string,
): Promise<void> {
  const slots = battleSlots(account.storage, battleId);
  const [standings, snapshot, changes] = await Promise.all([
    slots.standings.read(),
    slots.sets.read(),
    slots.changes.read(),
  ]);
  if (!standings) return;
  const { state, ranking, updatedAt, removal } = standings;
  const version = Math.max(state.version, ranking.version);
  takeStandings(account, { ...state, ...ranking, version }, updatedAt);
  if (removal) changeBattle(account, battleId, { removal });
  const { version: since = -1, sets = [] } = snapshot ?? {};
  const later = (changes ?? []).filter((change) => change.version > since);
  // Sets ahead of their standings are left over from before a restore, and must give way.
  const setsVersion = Math.min(version, later.at(-1)?.version ?? since);
  takeSets(account, battleId, setsVersion, later.reduce(withChange, sets));
}

export async function restoreBattles(account: Account): Promise<void> {
  const [list, ids] = await Promise.all([
    listSlot(account.storage).read(),
    folder(account.storage, "standings/")
      .getAllKeys()
      .catch(() => []),
  ]);
  const summaries = Object.fromEntries(
    (list ?? []).map((row) => [row.id, row]),
  );
  account.store.setState({ summaries, isListKnown: list !== null });
  await Promise.all(ids.map((id) => readBattle(account, id)));
  await trimBattles(account);
}

/** Removes it from memory and from the device, but for its row in the list if one is given. */
export async function dropBattle(
  account: Account,
  battleId: string,
  row?: BattleSummary,
): Promise<void> {
  const { battles, summaries } = account.state;
  account.store.setState({
    battles: without(battles, battleId),
    summaries: row
      ? { ...summaries, [battleId]: row }
      : without(summaries, battleId),
  });
  const slots = Object.values(battleSlots(account.storage, battleId));
  await Promise.all(slots.map((slot) => slot.clear()));
}

export function setReported(
  { store, state }: Account,
  battleId: string,
  isReported: boolean,
): void {
  store.setState({ reported: { ...state.reported, [battleId]: isReported } });
}

/** True while this device may still have to send sets for it, or say that it has none. */
export function awaitsThisDevice(
  account: Account,
  { id, final, synced }: BattleSummary,
): boolean {
  return !final && !synced && !account.state.reported[id];
}

/** Keeps the battles that are still in use, and the last few of the others. */
export async function trimBattles(account: Account): Promise<void> {
  const { battles, entries } = account.state;
  const isInUse = (row: BattleSummary): boolean =>
    isOpen(row.state) ||
    account.feeds.has(row.id) ||
    entries.some(({ battleId }) => battleId === row.id) ||
    (awaitsThisDevice(account, row) &&
      Date.parse(row.syncUntil ?? "") > account.clock.now());
  const surplus = Object.values(battles)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .flatMap((held) => summaryFor(held, account.userId) ?? [])
    .filter((row) => !isInUse(row))
    .slice(ENDED_BATTLES_KEPT);
  await Promise.all(surplus.map((row) => dropBattle(account, row.id, row)));
}
