import SearchableMap from "minisearch/SearchableMap";
import { singular, stemOf } from "./words";

/** How often each known word is used, and the words seen side by side, written as one. */
export type Lexicon = { uses: SearchableMap<number>; pairs: Set<string> };

const SHORTEST_CORRECTED = 5;
const SHORTEST_CORRECTED_START = 6;
const SHORTEST_WITH_TWO_SLIPS = 8;
const LONGEST_WORD = 40;

export function buildLexicon(phrases: readonly string[][]): Lexicon {
  const counts = new Map<string, number>();
  const pairs = new Set<string>();
  const count = (word: string, at: number, words: string[]): void => {
    counts.set(word, (counts.get(word) ?? 0) + 1);
    if (at > 0) pairs.add(words[at - 1] + word);
  };
  phrases.forEach((words) => words.forEach(count));
  return { uses: SearchableMap.from(counts), pairs };
}

export function completionsOf(start: string, { uses }: Lexicon): string[] {
  return start ? [...uses.atPrefix(start).keys()] : [];
}

/** Edit distance counts two swapped letters as two slips, though a finger makes them in one. */
function swaps(word: string): string[] {
  return Array.from(word.slice(1), (letter, at) =>
    singular(word.slice(0, at) + letter + word[at] + word.slice(at + 2)),
  );
}

function oneSlipFrom(typed: string, known: Lexicon["uses"]): string[] {
  const swapped = swaps(typed).filter((word) => known.has(word));
  if (swapped.length > 0) return swapped;
  const spellings = new Set([typed, singular(typed), typed.replace(/s$/, "")]);
  return [...spellings].flatMap((word) => [...known.fuzzyGet(word, 1).keys()]);
}

/** The words that may be on their way with a slip already in them, as in "romaini". */
function slippedStarts(typed: string, lexicon: Lexicon): string[] {
  if (typed.length < SHORTEST_CORRECTED_START) return [];
  const starts = new SearchableMap<number>();
  for (const word of completionsOf(typed.slice(0, 2), lexicon))
    for (const slip of [-1, 0, 1])
      starts.set(word.slice(0, typed.length + slip), 1);
  return oneSlipFrom(typed, starts).flatMap((it) => completionsOf(it, lexicon));
}

/** "latpulldown" as "lat" and "pulldown". `readRest` decides how exact the end must be. */
function unjoin(
  typed: string,
  { uses }: Lexicon,
  readRest: (rest: string, head: string) => string[] | undefined,
): string[] | undefined {
  for (let cut = typed.length - 2; cut >= 2; cut--) {
    const head = singular(typed.slice(0, cut));
    const rest = uses.has(head) && readRest(typed.slice(cut), head);
    if (rest) return [head, ...rest];
  }
  return undefined;
}

/** The known words that a typed word spells exactly, alone or run together. */
export function exactWords(
  typed: string,
  lexicon: Lexicon,
  partsLeft = 5,
): string[] | undefined {
  if (lexicon.uses.has(singular(typed))) return [singular(typed)];
  if (partsLeft === 1 || typed.length > LONGEST_WORD) return undefined;
  return unjoin(typed, lexicon, (rest, head) => {
    const words = exactWords(rest, lexicon, partsLeft - 1);
    // Short words hide in many others, so they need a partner seen in the library.
    const next = words?.[0] ?? "";
    const areLong = head.length > 2 && next.length > 2;
    return areLong || lexicon.pairs.has(head + next) ? words : undefined;
  });
}

/** What an unknown word stands for: a word seen beside its neighbours, or else the commonest. */
export function guessWords(
  [before = "", typed = "", after = ""]: (string | undefined)[],
  mayGoOn: boolean,
  lexicon: Lexicon,
): string[] | undefined {
  if (typed.length < 3 || typed.length > LONGEST_WORD) return undefined;
  const { uses, pairs } = lexicon;
  const beside = (word: string): number =>
    Number(before && pairs.has(before + word)) +
    Number(after && pairs.has(word + after));
  const odds = (word: string): number =>
    (uses.get(word) ?? 0) * 100 ** beside(word);
  const pick = (words: string[]): string[] | undefined =>
    words.length
      ? words.sort((a, b) => odds(b) - odds(a)).slice(0, 1)
      : undefined;
  const word = singular(typed);
  const stem = stemOf(word);
  // A short word is one slip from many others: "pipe" is no "pike".
  const isSafe = (guess: string): boolean =>
    word.length >= SHORTEST_CORRECTED - Number(!before && !after) ||
    (guess[0] === word[0] && beside(guess) > 0) ||
    (guess.length > 2 && swaps(typed).includes(guess));
  const endings = (start: string): string[] => [
    ...oneSlipFrom(start, uses),
    ...completionsOf(start, lexicon),
  ];
  return (
    pick(completionsOf(stem, lexicon).filter((it) => stemOf(it) === stem)) ??
    pick(oneSlipFrom(typed, uses).filter(isSafe)) ??
    pick(
      completionsOf(typed, lexicon).filter((it) => typed[3] || isSafe(it)),
    ) ??
    unjoin(typed, lexicon, (rest, head) =>
      pick(endings(rest).filter((it) => pairs.has(head + it))),
    ) ??
    pick(
      word.length < SHORTEST_WITH_TWO_SLIPS
        ? []
        : [...uses.fuzzyGet(word, 2).keys()],
    ) ??
    pick(mayGoOn ? slippedStarts(typed, lexicon) : [])
  );
}
