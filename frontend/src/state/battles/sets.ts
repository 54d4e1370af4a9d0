import {
  EMPTY_TALLY,
  type Lift,
  type SetEntry,
  type Tally,
  tallySets,
} from "@workout-battle/core/rules";
import { type AccountState } from "@/state/account";
import { type QueueEntry } from "@/state/queue/entries";

export interface OwnSet {
  id: string;
  exerciseId: string;
  weightKg: number;
  reps: number;
  loggedAt: number;
  /** Its place in the list: a correction takes that of the set that it replaces. */
  placedAt: number;
  isEdited: boolean;
  status: "saved" | "pending" | "deleting" | "refused";
  /** Why the server refused it or, on a saved set, its delete. */
  reason?: string;
}

const STATUS_OF_KIND = {
  set: "pending",
  correction: "pending",
  delete: "deleting",
  refused: "refused",
  refusedDelete: "saved",
} as const;

// A row is made once for its source, so it keeps its identity and a tap parses no dates.
const rows = new WeakMap<SetEntry | QueueEntry, OwnSet>();

function rowOf(source: SetEntry | QueueEntry): OwnSet {
  const row = rows.get(source) ?? makeRow(source);
  rows.set(source, row);
  return row;
}

function makeRow(source: SetEntry | QueueEntry): OwnSet {
  const { exerciseId, weightKg, reps, replaces } = source;
  const lift = { exerciseId, weightKg, reps, isEdited: Boolean(replaces) };
  if (!("kind" in source)) {
    const { id, loggedAt, placedAt } = source;
    return {
      ...lift,
      id,
      loggedAt: Date.parse(loggedAt),
      placedAt: Date.parse(placedAt),
      status: "saved",
    };
  }
  const { setId: id, kind, loggedAt, placedAt = loggedAt } = source;
  const reason = "reason" in source ? source.reason : undefined;
  return {
    ...lift,
    id,
    loggedAt,
    placedAt,
    status: STATUS_OF_KIND[kind],
    reason,
  };
}

/** The rows that a queue entry of each kind takes the place of; undefined is none. */
const OVERRIDES: Record<QueueEntry["kind"], (OwnSet["status"] | undefined)[]> =
  {
    set: [undefined],
    correction: [undefined],
    delete: ["saved", "pending"],
    refused: [undefined, "pending"],
    refusedDelete: ["saved"],
  };

function merge(
  saved: SetEntry[],
  queued: QueueEntry[],
  removal: string | undefined,
): OwnSet[] {
  const byId = new Map(saved.map((set) => [set.id, rowOf(set)]));
  for (const entry of queued) {
    if (OVERRIDES[entry.kind].includes(byId.get(entry.setId)?.status))
      byId.set(entry.setId, rowOf(entry));
  }
  for (const entry of queued)
    if (entry.kind === "correction") byId.delete(entry.replaces);
  return [...byId.values()]
    .map((row): OwnSet =>
      removal && row.status === "pending"
        ? { ...row, status: "refused", reason: removal }
        : row,
    )
    .sort((a, b) => a.placedAt - b.placedAt);
}

/** The sets that will count once everything waiting is sent. */
export function willCount({ status }: OwnSet): boolean {
  return status === "saved" || status === "pending";
}

interface OwnStanding {
  inputs: unknown[];
  sets: OwnSet[];
  byExercise: Record<string, OwnSet[]>;
  tally: Tally;
}
const standings = new Map<string, OwnStanding>();
const NO_SETS: OwnSet[] = [];

/** Screens redraw what changes identity, so a list of the same items keeps the old one. */
function keepIfSame<Item>(held: Item[] | undefined, next: Item[]): Item[] {
  return held?.length === next.length &&
    held.every((item, at) => item === next[at])
    ? held
    : next;
}

/** The user's confirmed and queued sets as one list, each set once, and their tally. Every card asks, so it is worked out once. */
export function ownStanding(
  { battles, entries }: AccountState,
  battleId: string,
): OwnStanding {
  const { battle, sets: saved, removal } = battles[battleId] ?? {};
  const known = standings.get(battleId);
  const inputs = keepIfSame(known?.inputs, [battle, saved, removal, entries]);
  if (inputs === known?.inputs) return known;
  const queued = entries.filter((entry) => entry.battleId === battleId);
  const sets = keepIfSame(known?.sets, merge(saved ?? [], queued, removal));
  const byExercise: OwnStanding["byExercise"] = {};
  for (const id of battle?.exerciseIds ?? [])
    byExercise[id] = keepIfSame(
      known?.byExercise[id],
      sets.filter(({ exerciseId }) => exerciseId === id),
    );
  const tally = battle
    ? tallySets(battle, sets.filter(willCount))
    : EMPTY_TALLY;
  const standing = { inputs, sets, byExercise, tally };
  standings.set(battleId, standing);
  return standing;
}

export function ownSets(
  state: AccountState,
  battleId: string,
  exerciseId?: string,
): OwnSet[] {
  const { sets, byExercise } = ownStanding(state, battleId);
  return exerciseId ? (byExercise[exerciseId] ?? NO_SETS) : sets;
}

/** The user's sets of an exercise that stand, oldest first, after their last one from an earlier battle. */
export function liftHistory(
  state: AccountState,
  battleId: string,
  exerciseId: string,
): (Lift & { id?: string })[] {
  const sets = ownSets(state, battleId, exerciseId);
  const last = state.preferences.lastSets[exerciseId];
  const surviving = sets.filter(willCount);
  // The server's last set may be one of this battle, just swiped away or corrected.
  return last && sets.every(({ placedAt }) => placedAt > last.loggedAt)
    ? [last, ...surviving]
    : surviving;
}
