import { type SetEntry } from "@workout-battle/core/rules";
import { keepIfSameItems } from "./identity";
import { type QueueEntry } from "./queueEntries";

export interface OwnSet {
  id: string;
  exerciseId: string;
  weightKg: number;
  reps: number;
  loggedAt: number;
  status: "saved" | "pending" | "deleting" | "refused";
  reason?: string;
}

// A row is made once for its source, so it keeps its identity and a tap parses no dates.
const rows = new WeakMap<SetEntry | QueueEntry, OwnSet>();
const STATUS_OF_KIND = {
  set: "pending",
  delete: "deleting",
  refused: "refused",
} as const;

function makeRow(source: SetEntry | QueueEntry): OwnSet {
  const { exerciseId, weightKg, reps } = source;
  const lift = { exerciseId, weightKg, reps };
  if (!("kind" in source)) {
    return {
      ...lift,
      id: source.id,
      loggedAt: Date.parse(source.loggedAt),
      status: "saved",
    };
  }
  return {
    ...lift,
    id: source.setId,
    loggedAt: source.loggedAt,
    status: STATUS_OF_KIND[source.kind],
    ...(source.kind === "refused" && { reason: source.reason }),
  };
}

function rowOf(source: SetEntry | QueueEntry): OwnSet {
  const known = rows.get(source);
  if (known) return known;
  const row = makeRow(source);
  rows.set(source, row);
  return row;
}

/** Confirmed and queued sets as one list, oldest first, each set once. */
function mergeOwnSets(
  confirmed: readonly SetEntry[],
  entries: readonly QueueEntry[],
): OwnSet[] {
  const byId = new Map(confirmed.map((set) => [set.id, rowOf(set)]));
  for (const entry of entries) {
    const status = byId.get(entry.setId)?.status;
    const replaces =
      entry.kind === "delete"
        ? status !== undefined
        : status === undefined || status === "pending";
    if (replaces) byId.set(entry.setId, rowOf(entry));
  }
  return [...byId.values()].sort((a, b) => a.loggedAt - b.loggedAt);
}

const NONE: readonly SetEntry[] = [];

export type OwnSetsSelector = (
  confirmed: readonly SetEntry[] | undefined,
  entries: readonly QueueEntry[],
) => OwnSet[];

/** Works only when its inputs change, and gives the same list while its rows are the same. */
export function selectOwnSets(
  battleId: string,
  exerciseId?: string,
): OwnSetsSelector {
  const belongs = (set: SetEntry | QueueEntry): boolean =>
    set.battleId === battleId &&
    (exerciseId === undefined || set.exerciseId === exerciseId);
  let inputs: unknown[] = [];
  let list: OwnSet[] = [];
  return (confirmed = NONE, entries) => {
    if (inputs[0] !== confirmed || inputs[1] !== entries) {
      inputs = [confirmed, entries];
      list = keepIfSameItems(
        list,
        mergeOwnSets(confirmed.filter(belongs), entries.filter(belongs)),
      );
    }
    return list;
  };
}
