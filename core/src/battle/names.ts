export const DELETED_NAME = "Deleted user";

/** Direction overrides, zero-width characters and fillers that draw as a blank. */
const UNSEEN = String.raw`\u00AD\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFE00-\uFE0F\uFEFF\uFFA0\uFFF0-\uFFFB\u{1BCA0}-\u{1BCA3}\u{1D173}-\u{1D17A}\u{E0000}-\u{E0FFF}`;
const ANY_UNSEEN = new RegExp(`[${UNSEEN}]`, "gu");

// A few unseen characters shape what stands beside them: they spell Scotland's
// flag, pick a glyph's variant, or join emoji and Persian letters.
const REGION_FLAG = String.raw`\u{1F3F4}[\u{E0030}-\u{E007A}]{3,7}\u{E007F}`;
const SHAPEABLE = String.raw`[^\sA-Za-z${UNSEEN}]`;
const VARIANT = String.raw`[\u180B-\u180D\uFE00-\uFE0F\u{E0100}-\u{E01EF}]`;
const JOINER = String.raw`[\u200C\u200D](?=${SHAPEABLE})`;
const SHAPED_OR_UNSEEN = new RegExp(
  `(${REGION_FLAG}|${SHAPEABLE}${VARIANT}?(?:${JOINER})?)|[${UNSEEN}]`,
  "gu",
);

/** A tall stack of accents would draw over the lines above and below. */
const ACCENT_STACK = /([\u0300-\u036F]{2})[\u0300-\u036F]+/g;

/** A name as it is stored and shown: text that affects nothing around it. */
export function tidyName(typed: string): string {
  return typed
    .replace(SHAPED_OR_UNSEEN, "$1")
    .normalize("NFC")
    .replace(ACCENT_STACK, "$1")
    .replace(/\s+/g, " ")
    .trim();
}

export function visibleLength(name: string): number {
  return [...name.replace(ANY_UNSEEN, "")].length;
}

/** Equal for names that a reader would take for the same. */
function readingOf(name: string): string {
  return name.replace(ANY_UNSEEN, "").normalize("NFKC").toLowerCase();
}

export function isDeletedName(name: string): boolean {
  return readingOf(name) === readingOf(DELETED_NAME);
}

interface Named {
  userId: string;
  displayName: string;
  /** ISO 8601 in UTC. */
  joinedAt: string;
}

/** The same people in the same order, with namesakes numbered by joining order: "Sam", "Sam (2)". */
export function withDistinctNames<Person extends Named>(
  people: readonly Person[],
): Person[] {
  const byJoining = [...people].sort((a, b) =>
    a.joinedAt + a.userId < b.joinedAt + b.userId ? -1 : 1,
  );
  const taken = new Set<string>();
  const names = new Map<Person, string>();
  for (const person of byJoining) {
    const plain = tidyName(person.displayName);
    let name = plain;
    for (let number = 2; taken.has(readingOf(name)); number++) {
      name = `${plain} (${number})`;
    }
    taken.add(readingOf(name));
    names.set(person, name);
  }
  return people.map((person) => {
    const displayName = names.get(person) ?? person.displayName;
    return displayName === person.displayName
      ? person
      : { ...person, displayName };
  });
}
