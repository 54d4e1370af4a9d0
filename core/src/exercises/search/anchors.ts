import type { Query } from "./query";
import type { Entry, Term } from "./searchIndex";
import { WEIGHT } from "./weights";

/** A name or alias that the query holds whole, but for its equipment and minor words. */
export type Anchor = {
  family: string;
  /** Its telling terms, and those of its record's own name. */
  typed: Term[];
  meant: Term[];
  weight: number;
  /** "Seated machine fly" says nothing of the other flies. */
  isLent: boolean;
};

export function isEquipment({ role }: { role: string }): boolean {
  return role === "equipment" || role === "gear";
}

function isTelling(term: Term): boolean {
  return term.role !== "minor" && !isEquipment(term);
}

export function findAnchors(entries: Entry[], { asked }: Query): Anchor[] {
  const isTyped = (it: Term): boolean =>
    asked.get(it)?.certainty === 1 || !isTelling(it);
  const add = (sum: number, it: Term): number =>
    sum + WEIGHT[asked.get(it)?.role ?? "minor"];
  const anchors: Anchor[] = [];
  for (const { names, own, exercise } of entries) {
    for (const { terms } of names) {
      if (!terms.every(isTyped)) continue;
      const typed = terms.filter(isTelling);
      anchors.push({
        family: exercise.family,
        typed,
        meant: own.filter(isTelling),
        weight: typed.reduce(add, 0),
        isLent: terms !== own && !terms.some(isEquipment),
      });
    }
  }
  return anchors;
}

/** Whether the record is the anchor's own, or a variation of it. */
export function varies({ own, exercise }: Entry, anchor: Anchor): boolean {
  return (
    exercise.family === anchor.family &&
    anchor.meant.every((it) => own.includes(it))
  );
}

/** "Scott curl" is the preacher curl, so the cable preacher curl is a "cable Scott curl". */
export function lentName(entry: Entry, anchor: Anchor): Term[] | undefined {
  const { typed, meant, isLent } = anchor;
  if (!isLent || !varies(entry, anchor)) return undefined;
  if (typed.every((it) => entry.own.includes(it))) return undefined;
  return entry.own
    .filter((it) => !meant.includes(it) && !typed.includes(it))
    .concat(typed);
}
