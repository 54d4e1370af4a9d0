import type { SearchIndex, Term } from "./searchIndex";
import { toTerms } from "./shorthand";
import {
  completionsOf,
  exactWords,
  guessUnfinished,
  guessWords,
  type Lexicon,
} from "./spelling";
import { CERTAINTY, type Role } from "./weights";
import { singular, splitWords } from "./words";

export type QueryWord = {
  role: Role | "aside";
  /** The terms that it may stand for, each with a certainty up to 1. */
  readings: Map<Term, number>;
};

export type Query = {
  words: QueryWord[];

  /** The text as plain words, for the names that start with it. */
  spelling: string;
  /** The terms that it rules out, as "standing" does "seated". */
  opposed: Term[];
  /** The places of the records for the muscle or category that the whole text names. */
  bodyPart: Set<number> | undefined;
  /** Whether it names what no record is, or has unknown words and none of the gym's. */
  isDoubtful: boolean;
};

/** No name comes near these, and they bound the cost of a pasted text. */
const MAX_CHARACTERS = 200;
const MAX_WORDS = 16;

/** Rejoins "kick back" and "dumb bell", unless the library itself writes them apart. */
function rejoin(typed: readonly string[], lexicon: Lexicon): string[] {
  const words: string[] = [];
  for (const word of typed) {
    const joined = singular(`${words.at(-1) ?? ""}${word}`);
    const isSplit =
      word !== "s" && lexicon.uses.has(joined) && !lexicon.pairs.has(joined);
    words.push(isSplit ? `${words.pop() ?? ""}${word}` : word);
  }
  return words;
}

/** Whether the shorthand table reads this word together with those before it. */
function endsPhrase(before: readonly string[], word: string): boolean {
  const apart = new Set([...toTerms(before), ...toTerms([word])]);
  return toTerms([...before, word]).join() !== [...apart].join();
}

/** Finishes shorthand that can go only one way, as "med b" and "rd" can. */
function finishPhrase(typed: readonly string[], lexicon: Lexicon): string[] {
  const [start = "", before = ""] = typed.slice(-2).reverse();
  const all = completionsOf(start, lexicon);
  const [only, ...others] =
    all.length === 1
      ? all
      : all.filter((word) => before && lexicon.pairs.has(before + word));
  const isCertain =
    only &&
    others.length === 0 &&
    (toTerms([only]).length > 1 || endsPhrase([before], only));
  return [...typed.slice(0, -1), isCertain ? only : start];
}

type Spelled = {
  known: string[];
  spelledOut: string[];
  hasUnknownWords: boolean;
};

/** The known words that were typed or guessed, and those of them that needed no guess. */
function spell(typed: string[], mayGoOn: boolean, lexicon: Lexicon): Spelled {
  const known: string[] = [];
  const spelledOut: string[] = [];
  let hasUnknownWords = false;
  for (const [at, word] of typed.entries()) {
    const exact = exactWords(word, lexicon);
    const after = singular(typed[at + 1] ?? "");
    const neighbours = { before: known.at(-1) ?? "", after };
    const words =
      exact ??
      guessWords(word, neighbours, lexicon) ??
      (mayGoOn && !after ? guessUnfinished(word, neighbours, lexicon) : null);
    spelledOut.push(...(exact ?? []));
    known.push(...(words ?? []));
    hasUnknownWords ||= !words && !/^\d/.test(word);
  }
  return { known, spelledOut, hasUnknownWords };
}

function addReadings(
  word: QueryWord | undefined,
  terms: Term[],
  certainty: number,
): void {
  for (const term of terms) {
    if (!word?.readings.has(term)) word?.readings.set(term, certainty);
  }
}

export function readQuery(
  text: string,
  { lexicon, terms, bodyParts }: SearchIndex,
): Query {
  const lookUp = (texts: string[]): Term[] =>
    texts.flatMap((it) => terms.get(it) ?? []);
  const clipped = text.trimStart().slice(0, MAX_CHARACTERS);
  const isStillTyping = /[a-zà-ž]$/i.test(clipped);
  const plain = splitWords(clipped).slice(0, MAX_WORDS);
  const rejoined = rejoin(plain, lexicon);
  const typed = isStillTyping ? finishPhrase(rejoined, lexicon) : rejoined;

  // What the last word may become, alone ("inc") or with the one before ("kick b").
  const [last = "", lastButOne] = typed.slice(-2).reverse();
  const completions = last ? completionsOf(last, lexicon) : [];
  const joined = lastButOne
    ? lookUp(completionsOf(singular(lastButOne) + last, lexicon))
    : [];
  // Shorthand for several words is left to be typed out, or "r" would mean "deadlift".
  const endings = completions
    .map((word) => toTerms([word]))
    .flatMap((texts) => (texts.length === 1 ? texts : []));
  const isWhole = lexicon.uses.has(singular(last));
  // A lone letter, or a word that names nothing alone ("in", "ass"), is more likely a start.
  const isStart =
    !isWhole ||
    last.length === 1 ||
    lookUp(toTerms([singular(last)])).length === 0;
  // The "up" of "step up" is finished, and no start of "upright".
  const mayGoOn =
    isStillTyping &&
    !(isWhole && endsPhrase(typed.slice(0, -1).map(singular), last));
  const isHalfTyped =
    mayGoOn && isStart && lookUp(endings).length + joined.length > 0;

  const finished = isHalfTyped ? typed.slice(0, -1) : typed;
  const { known, spelledOut, hasUnknownWords } = spell(
    finished,
    isStillTyping && !isHalfTyped,
    lexicon,
  );
  const texts = toTerms(known);
  // In "step-up with knee raise", the raise is only an aside.
  const main = lookUp(
    toTerms(known.slice(0, [...known, "with"].indexOf("with"))),
  );
  const found = lookUp(texts);
  const words = found.map((term): QueryWord => {
    const role =
      main.includes(term) || term.role === "equipment" ? term.role : "aside";
    const word: QueryWord = { role, readings: new Map([[term, 1]]) };
    addReadings(word, term.relatives, CERTAINTY.relative);
    return word;
  });
  if (isHalfTyped) {
    addReadings(words.at(-1), joined, CERTAINTY.completion);
    words.push({ role: "detail", readings: new Map() });
    // "le" starts "leverage", which means "machine", but far more often "leg".
    const likely = lookUp(endings.filter((it) => it.startsWith(last)));
    addReadings(words.at(-1), [...likely, ...joined], CERTAINTY.completion);
  } else if (texts.at(-1) === last) {
    // With or without its space, "push" may be half of "push up".
    const compounds = completions.filter((it) => lexicon.pairs.has(it));
    addReadings(words.at(-1), lookUp(compounds), CERTAINTY.completion);
  }
  if (mayGoOn) addReadings(words.at(-1), lookUp(endings), CERTAINTY.synonym);

  const hasGymWord = lookUp(toTerms(spelledOut)).some(({ role }) =>
    ["movement", "equipment", "muscle"].includes(role),
  );
  return {
    words,

    spelling: plain.join(" "),
    opposed: found
      .flatMap((it) => it.opposites)
      .filter((it) => !found.includes(it)),
    bodyPart: isHalfTyped ? undefined : bodyParts.get(texts.join()),
    isDoubtful:
      (hasUnknownWords && !hasGymWord) ||
      found.some(({ places }) => places.length === 0),
  };
}
