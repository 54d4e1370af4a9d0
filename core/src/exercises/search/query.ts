import type { Role, SearchIndex, Term } from "./searchIndex";
import { toTerms } from "./shorthand";
import {
  completionsOf,
  exactWords,
  guessUnfinished,
  guessWords,
  type Lexicon,
} from "./spelling";
import { singular, splitWords } from "./words";

export type QueryWord = {
  role: Role;
  /** The terms that it may stand for, each with a certainty up to 1. */
  readings: Map<Term, number>;
};

export type Query = {
  words: QueryWord[];
  /** Whether some of the text meant nothing to the library. */
  hasUnknownWords: boolean;
  /** Whether a movement, muscle or piece of equipment is spelled out in it. */
  hasGymWord: boolean;
};

/** No name comes near these, and they bound the cost of a pasted text. */
const MAX_CHARACTERS = 200;
const MAX_WORDS = 16;

const CERTAINTY = { completion: 0.95, synonym: 0.7, longerWord: 0.7 };

/** Rejoins "kick back" and "dumb bell", unless the library itself writes them apart. */
function rejoin(typed: readonly string[], lexicon: Lexicon): string[] {
  const words: string[] = [];
  for (const word of typed) {
    const joined = singular(`${words[words.length - 1] ?? ""}${word}`);
    const isSplit = lexicon.uses.has(joined) && !lexicon.pairs.has(joined);
    words.push(isSplit ? `${words.pop() ?? ""}${word}` : word);
  }
  return words;
}

/** Whether the shorthand table reads this word together with those before it. */
function endsPhrase(before: readonly string[], word: string): boolean {
  const apart = new Set([...toTerms(before), ...toTerms([word])]);
  return toTerms([...before, word]).join() !== [...apart].join();
}

type Endings = { own: Term[]; synonyms: Term[]; joined: Term[] };

/** What the last word may become, alone ("inc") or with the one before ("kick b"). */
function endingsOf(
  start: string,
  before: string | undefined,
  { terms, lexicon }: SearchIndex,
): Endings {
  const lookUp = (texts: string[]): Term[] =>
    texts.flatMap((text) => terms.get(text) ?? []);
  const completions = completionsOf(start, lexicon);
  // Shorthand for several words is left to be typed out, or "r" would mean "deadlift".
  const own = completions
    .map((word) => toTerms([word]))
    .flatMap((texts) => (texts.length === 1 ? texts : []));
  const joined = before ? completionsOf(before + start, lexicon) : [];
  return {
    own: lookUp(own.filter((text) => text.startsWith(start))),
    // "le" starts "leverage", which means "machine", but far more often "leg".
    synonyms: lookUp(own),
    joined: lookUp(joined),
  };
}

/** Finishes shorthand that can go only one way, as "med b" and "hammer st" can. */
function finishPhrase(typed: readonly string[], lexicon: Lexicon): string[] {
  const [before, start] = typed.slice(-2);
  if (before === undefined || start === undefined) return [...typed];
  const [only, ...others] = completionsOf(start, lexicon).filter((word) =>
    lexicon.pairs.has(before + word),
  );
  const isCertain =
    only !== undefined && others.length === 0 && endsPhrase([before], only);
  return [...typed.slice(0, -1), isCertain ? only : start];
}

function addReadings(word: QueryWord, terms: Term[], certainty: number): void {
  for (const term of terms) {
    if (!word.readings.has(term)) word.readings.set(term, certainty);
  }
}

export function readQuery(text: string, index: SearchIndex): Query {
  const { lexicon, terms } = index;
  const clipped = text.trimStart().slice(0, MAX_CHARACTERS);
  const isStillTyping = /[a-z]$/i.test(clipped);
  const rejoined = rejoin(splitWords(clipped).slice(0, MAX_WORDS), lexicon);
  const typed = isStillTyping ? finishPhrase(rejoined, lexicon) : rejoined;

  const known: string[] = [];
  const spelledOut: string[] = [];
  let hasUnknownWords = false;
  let endings: Endings = { own: [], synonyms: [], joined: [] };
  let isHalfTyped = false;
  for (const [at, word] of typed.entries()) {
    const isWhole = lexicon.uses.has(singular(word));
    const mayGoOn = isStillTyping && at === typed.length - 1;
    if (mayGoOn) {
      endings = endingsOf(word, known[known.length - 1], index);
      const canGrow = endings.synonyms.length + endings.joined.length > 0;
      // A lone letter, or a word that names nothing alone ("in", "ass"), is more likely a start.
      const namesSomething = toTerms([singular(word)]).some((text) =>
        terms.has(text),
      );
      const isStart = !isWhole || word.length === 1 || !namesSomething;
      isHalfTyped = canGrow && isStart && !(isWhole && endsPhrase(known, word));
      if (isHalfTyped) break;
    }
    const exact = exactWords(word, lexicon);
    const neighbours = {
      before: known[known.length - 1] ?? "",
      after: singular(typed[at + 1] ?? ""),
    };
    const words =
      exact ??
      guessWords(word, neighbours, lexicon) ??
      (mayGoOn ? guessUnfinished(word, neighbours, lexicon) : undefined);
    spelledOut.push(...(exact ?? []));
    known.push(...(words ?? []));
    hasUnknownWords ||= !words && !/^\d/.test(word);
  }

  const words = toTerms(known).flatMap((termText): QueryWord[] => {
    const term = terms.get(termText);
    return term ? [{ role: term.role, readings: new Map([[term, 1]]) }] : [];
  });
  const last = words[words.length - 1];
  if (isHalfTyped) {
    const started: QueryWord = { role: "detail", readings: new Map() };
    addReadings(started, endings.own, CERTAINTY.completion);
    addReadings(started, endings.joined, CERTAINTY.completion);
    addReadings(started, endings.synonyms, CERTAINTY.synonym);
    if (last) addReadings(last, endings.joined, CERTAINTY.completion);
    words.push(started);
  } else if (last && (words.length > 1 || last.role !== "muscle")) {
    // On its own, "bi" is the muscle and not the start of "bike".
    addReadings(last, endings.synonyms, CERTAINTY.longerWord);
  }

  const hasGymWord = toTerms(spelledOut).some((termText) => {
    const role = terms.get(termText)?.role;
    return role !== undefined && role !== "detail" && role !== "minor";
  });
  return { words, hasUnknownWords, hasGymWord };
}
