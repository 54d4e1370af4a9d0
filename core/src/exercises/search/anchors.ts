import { append } from "./append";
import type { Query } from "./query";
import type { Entry, Term } from "./searchIndex";

/**
 * A name or alias that the query holds whole, but for its equipment and minor words.
 * `typed` holds its other terms, and `meant` those of its record's own name.
 */
export type Anchor = { typed: Term[]; meant: Term[]; isLent: boolean };

export function isEquipment({ role }: { role: string }): boolean {
  return role === "equipment" || role === "gear";
}

function isTelling(term: Term): boolean {
  return term.role !== "minor" && !isEquipment(term);
}

/** The query's anchors by family. One word says too little to have any. */
export function findAnchors(
  entries: Entry[],
  { words, asked }: Query,
): Map<string, Anchor[]> {
  const isTyped = (it: Term): boolean =>
    asked.get(it)?.certainty === 1 || !isTelling(it);
  const anchors = new Map<string, Anchor[]>();
  for (const { names, own, exercise } of words.length > 1 ? entries : []) {
    for (const terms of names) {
      if (!terms.every(isTyped)) continue;
      append(anchors, exercise.family, {
        typed: terms.filter(isTelling),
        meant: own.filter(isTelling),
        // "Seated machine fly" says nothing of the other flies.
        isLent: terms !== own && !terms.some(isEquipment),
      });
    }
  }
  return anchors;
}

/** Whether a record of the anchor's family is the anchor's own, or a variation of it. */
export function varies({ own }: Entry, { meant }: Anchor): boolean {
  return meant.every((it) => own.includes(it));
}

/** "Scott curl" is the preacher curl, so the cable preacher curl is a "cable Scott curl". */
export function lentName(entry: Entry, anchor: Anchor): Term[] | undefined {
  const { typed, meant, isLent } = anchor;
  const isNew = typed.some((it) => !entry.own.includes(it));
  if (!isLent || !isNew || !varies(entry, anchor)) return undefined;
  const isKept = (it: Term) => !meant.includes(it) && !typed.includes(it);
  return entry.own.filter(isKept).concat(typed);
}
