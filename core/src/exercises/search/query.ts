import type { SearchIndex, Term } from "./searchIndex";
import { toTerms } from "./shorthand";
import {
  completionsOf,
  exactWords,
  guessWords,
  type Lexicon,
} from "./spelling";
import { CERTAINTY, type Role } from "./weights";
import { GYM_ROLES, LINKS } from "./wording";
import { singular, splitWords } from "./words";

/** `readings` holds the terms that it may stand for, each with a certainty up to 1. */
type Word = { role: Role | "aside"; readings: Map<Term, number> };

export type Query = {
  words: Word[];
  /** The word that most surely stands for each term. */
  asked: Map<Term, { at: number; certainty: number; role: Word["role"] }>;
  /** The text as plain words, for the names that start with it. */
  spelling: string;
  /** The terms that it rules out, as "standing" does "seated". */
  opposed: Term[];
  /** The muscle or category that the whole text names. */
  bodyPart: string | undefined;
  /** Whether it names what no record is, or has unknown words and none of the gym's. */
  isDoubtful: boolean;
};

/** No name comes near these, and they bound the cost of a pasted text. */
const MAX_CHARACTERS = 200;
const MAX_WORDS = 16;

/** Rejoins "kick back" and "dumb bell", unless the library itself writes them apart. */
function rejoin(typed: string[], { uses, pairs }: Lexicon): string[] {
  const words: string[] = [];
  for (const word of typed) {
    const joined = singular(`${words.at(-1) ?? ""}${word}`);
    const isSplit =
      word !== "s" &&
      !LINKS.includes(word) &&
      uses.has(joined) &&
      !pairs.has(joined);
    words.push(isSplit ? `${words.pop() ?? ""}${word}` : word);
  }
  return words;
}

/** Whether the shorthand table reads this word together with those before it. */
function endsPhrase(before: string[], word: string): boolean {
  const apart = new Set([...toTerms(before), ...toTerms([word])]);
  return toTerms([...before, word]).join() !== [...apart].join();
}

/** Finishes shorthand that can go only one way, as "med b" and "rd" can. */
function finishPhrase(before: string, start: string, lexicon: Lexicon): string {
  const all = completionsOf(start, lexicon);
  const [only, other] = all[1]
    ? all.filter((it) => before && lexicon.pairs.has(before + it))
    : all;
  if (
    !only ||
    other ||
    (singular(start) !== start && lexicon.uses.has(singular(start)))
  )
    return start;
  return toTerms([only]).length > 1 || endsPhrase([before], only)
    ? only
    : start;
}

/** The known words that were typed or guessed, and whether any word is left unknown. */
function spell(
  typed: string[],
  mayGoOn: boolean,
  lexicon: Lexicon,
): { known: string[]; hasUnknown: boolean } {
  const known: string[] = [];
  let hasUnknown = false;
  typed.forEach((word, at) => {
    const after = singular(typed[at + 1] ?? "");
    const words =
      exactWords(word, lexicon) ??
      guessWords([known.at(-1), word, after], mayGoOn && !after, lexicon);
    known.push(...(words ?? []));
    hasUnknown ||= !words && !/^\d/.test(word);
  });
  return { known, hasUnknown };
}

export function readQuery(text: string, index: SearchIndex): Query {
  const { lexicon, terms, bodyParts } = index;
  const lookUp = (texts: string[]): Term[] =>
    texts.flatMap((it) => terms.get(it) ?? []);
  const clipped = text.trimStart().slice(0, MAX_CHARACTERS);
  const isTyping = /[a-zà-ž]$/i.test(clipped);
  const plain = splitWords(clipped).slice(0, MAX_WORDS);
  const typed = rejoin(plain, lexicon);
  const end = typed.pop() ?? "";
  const before = singular(typed.at(-1) ?? "");
  const last = isTyping ? finishPhrase(before, end, lexicon) : end;

  // What the last word may become, alone ("inc") or with the one before ("kick b").
  const completions = completionsOf(last, lexicon);
  const joined = lookUp(completionsOf(before && before + last, lexicon));
  // Shorthand for several words is left to be typed out, or "r" would mean "deadlift".
  const endings = completions
    .map((it) => toTerms([it]))
    .flatMap((it) => (it[1] ? [] : it));
  const isWhole = lexicon.uses.has(singular(last));
  // A lone letter, or a word that names nothing alone ("in", "ass"), is more likely a start.
  const isStart = !isWhole || !last[1] || !lookUp(toTerms([singular(last)]))[0];
  // The "up" of "step up" is finished, and no start of "upright".
  const mayGoOn =
    isTyping && !(isWhole && endsPhrase(typed.map(singular), last));
  const isHalfTyped =
    mayGoOn && isStart && lookUp(endings).length + joined.length > 0;
  if (!isHalfTyped) typed.push(last);

  const { known, hasUnknown } = spell(typed, isTyping && !isHalfTyped, lexicon);
  const texts = toTerms(known);
  const found = lookUp(texts);
  const upTo = (at: number): Term[] => lookUp(toTerms(known.slice(0, at)));
  // In "lunge with curl" or "shrug on chest press", the second movement is only an aside.
  const link = known.findIndex(
    (it, at) =>
      LINKS.includes(it) && upTo(at).some(({ role }) => role === "movement"),
  );
  const main = link < 0 ? found : upTo(link);

  const words: Word[] = [];
  const asked: Query["asked"] = new Map();
  /** Lets the newest word stand for these terms too. */
  function read(readings: Term[], certainty: number): void {
    const word = words.at(-1);
    for (const term of readings) {
      if (!word || word.readings.has(term)) continue;
      word.readings.set(term, certainty);
      if (certainty > (asked.get(term)?.certainty ?? 0))
        asked.set(term, { at: words.length - 1, certainty, role: word.role });
    }
  }
  for (const term of found) {
    const isAside =
      !main.includes(term) && ["movement", "muscle"].includes(term.role);
    words.push({ role: isAside ? "aside" : term.role, readings: new Map() });
    read([term], 1);
    read(
      term.relatives?.filter((it) => !found.includes(it)) ?? [],
      CERTAINTY.relative,
    );
  }
  // "le" starts "leverage", which means "machine", but far more often "leg".
  const likely = lookUp(endings.filter((it) => it.startsWith(last)));
  if (isHalfTyped) {
    read(joined, CERTAINTY.completion);
    words.push({ role: "detail", readings: new Map() });
    read([...likely, ...joined], CERTAINTY.completion);
  } else if (texts.at(-1) === last) {
    // With or without its space, "push" may be half of "push up".
    const compounds = completions.filter((it) => lexicon.pairs.has(it));
    read(lookUp(compounds), CERTAINTY.completion);
  }
  // The second "leg" of "leg curl single leg" added no word, and is no reading of "single".
  const isNew = isHalfTyped || upTo(-1).length < found.length;
  if (mayGoOn && isNew)
    read(isStart ? lookUp(endings) : likely, CERTAINTY.longerWord);

  const exact = lookUp(toTerms(typed.map(singular)));
  return {
    words,
    asked,
    spelling: plain.join(" "),
    opposed: found
      .flatMap((it) => it.opposites ?? [])
      .filter((it) => !found.includes(it)),
    bodyPart: isHalfTyped ? undefined : bodyParts.get(texts.join()),
    isDoubtful:
      (hasUnknown && !exact.some(({ role }) => GYM_ROLES.includes(role))) ||
      found.some(({ places }) => places.length === 0),
  };
}
