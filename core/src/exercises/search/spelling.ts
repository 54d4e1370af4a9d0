import SearchableMap from "minisearch/SearchableMap";
import { singular, stemOf } from "./words";

/** Every word that the search knows, in MiniSearch's prefix and fuzzy index. */
export type Lexicon = {
  /** How often each word is used. */
  uses: SearchableMap<number>;
  /** Words seen side by side, written as one. */
  pairs: Set<string>;
};

const SHORTEST_CORRECTED = 4;
const SHORTEST_CORRECTED_START = 6;
const SHORTEST_WITH_TWO_SLIPS = 8;
const LONGEST_WORD = 40;

export function buildLexicon(phrases: readonly string[][]): Lexicon {
  const counts = new Map<string, number>();
  const pairs = new Set<string>();
  for (const words of phrases) {
    words.forEach((word, at) => {
      counts.set(word, (counts.get(word) ?? 0) + 1);
      if (at > 0) pairs.add(`${words[at - 1]}${word}`);
    });
  }
  return { uses: SearchableMap.from(counts), pairs };
}

export function completionsOf(start: string, { uses }: Lexicon): string[] {
  return [...uses.atPrefix(start).keys()];
}

/** Edit distance counts two swapped letters as two slips, though a finger makes them in one. */
function swaps(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );
}

function oneSlipFrom<Value>(
  typed: string,
  known: SearchableMap<Value>,
): string[] {
  const swapped = swaps(typed)
    .map(singular)
    .filter((word) => known.has(word));
  if (swapped.length > 0) return swapped;
  const spellings = new Set([typed, singular(typed), typed.replace(/s$/, "")]);
  return [...spellings].flatMap((word) => [...known.fuzzyGet(word, 1).keys()]);
}

export type Neighbours = { before: string; after: string };

/** Prefers a word that the library has beside these neighbours, then the commonest. */
function likeliest(
  words: readonly string[],
  { before, after }: Neighbours,
  { uses, pairs }: Lexicon,
): string[] | undefined {
  const odds = (word: string): number =>
    (uses.get(word) ?? 0) *
    (pairs.has(before + word) ? 100 : 1) *
    (pairs.has(word + after) ? 100 : 1);
  const [best] = [...words].sort((a, b) => odds(b) - odds(a));
  return best === undefined ? undefined : [best];
}

/** "latpulldown" as "lat" and "pulldown". `readRest` decides how exact the end must be. */
function unjoin(
  typed: string,
  lexicon: Lexicon,
  readRest: (rest: string, head: string) => string[] | undefined,
): string[] | undefined {
  for (let cut = typed.length - 2; cut >= 2; cut--) {
    const head = singular(typed.slice(0, cut));
    const rest = lexicon.uses.has(head) && readRest(typed.slice(cut), head);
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
  const stem = singular(typed);
  if (lexicon.uses.has(stem)) return [stem];
  if (partsLeft === 1 || typed.length > LONGEST_WORD) return undefined;
  return unjoin(typed, lexicon, (rest, head) => {
    const words = exactWords(rest, lexicon, partsLeft - 1);
    if (!words) return undefined;
    // Short words hide in many others, so they need a partner seen in the library.
    const [next = ""] = words;
    const areLong = head.length > 2 && next.length > 2;
    return areLong || lexicon.pairs.has(head + next) ? words : undefined;
  });
}

/** The known words that an unknown one most likely stands for. */
export function guessWords(
  typed: string,
  neighbours: Neighbours,
  lexicon: Lexicon,
): string[] | undefined {
  if (typed.length < 3 || typed.length > LONGEST_WORD) return undefined;
  const { uses, pairs } = lexicon;
  const pick = (words: string[]): string[] | undefined =>
    likeliest(words, neighbours, lexicon);
  const fitsBeside = (word: string): boolean =>
    (neighbours.before !== "" && pairs.has(neighbours.before + word)) ||
    (neighbours.after !== "" && pairs.has(word + neighbours.after));
  const stem = stemOf(singular(typed));
  const isSafe = (word: string): boolean =>
    singular(typed).length >= SHORTEST_CORRECTED ||
    (word[0] === typed[0] && fitsBeside(word)) ||
    (word.length > 2 && swaps(typed).map(singular).includes(word));
  return (
    pick(
      completionsOf(stem, lexicon).filter((word) => stemOf(word) === stem),
    ) ??
    pick(oneSlipFrom(typed, uses).filter(isSafe)) ??
    pick(completionsOf(typed, lexicon)) ??
    unjoin(typed, lexicon, (rest, head) =>
      pick(
        [...completionsOf(rest, lexicon), ...oneSlipFrom(rest, uses)].filter(
          (word) => pairs.has(head + word),
        ),
      ),
    ) ??
    (typed.length >= SHORTEST_WITH_TWO_SLIPS
      ? pick([...uses.fuzzyGet(singular(typed), 2).keys()])
      : undefined)
  );
}

/** The word that is being typed with a slip already in it, as "romaini" is. */
export function guessUnfinished(
  typed: string,
  neighbours: Neighbours,
  lexicon: Lexicon,
): string[] | undefined {
  if (typed.length < SHORTEST_CORRECTED_START || typed.length > LONGEST_WORD)
    return undefined;
  const starts = new SearchableMap<true>();
  for (const word of completionsOf(typed.slice(0, 2), lexicon)) {
    for (const slip of [-1, 0, 1])
      starts.set(word.slice(0, typed.length + slip), true);
  }
  const words = oneSlipFrom(typed, starts).flatMap((start) =>
    completionsOf(start, lexicon),
  );
  return likeliest(words, neighbours, lexicon);
}
