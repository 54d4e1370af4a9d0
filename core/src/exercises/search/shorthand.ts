import { append } from "./append";
import { FILLER, SHORTHAND } from "./wording";
import { singularWords } from "./words";

const filler = new Set(singularWords(FILLER));

type Rewrite = { from: string[]; to: string[] };

let rewritesByFirstWord: Map<string, Rewrite[]> | undefined;

function rewrites(): Map<string, Rewrite[]> {
  if (rewritesByFirstWord) return rewritesByFirstWord;
  const longestFirst = Object.entries(SHORTHAND)
    .flatMap(([wording, others]) =>
      others.split(",").map((other) => ({
        from: singularWords(other),
        to: wording.split(" "),
      })),
    )
    .sort((a, b) => b.from.length - a.from.length);
  const grouped = new Map<string, Rewrite[]>();
  for (const rewrite of longestFirst)
    append(grouped, rewrite.from[0] ?? "", rewrite);
  rewritesByFirstWord = grouped;
  return grouped;
}

/** Every phrase that the table understands, so that slips in them are forgiven too. */
export function shorthandPhrases(): string[][] {
  const all = [...rewrites().values()].flat();
  return [...all.map(({ from }) => from), ...[...filler].map((word) => [word])];
}

/** Singular words in the library's wording, without filler or repeats. */
export function toTerms(words: readonly string[]): string[] {
  const table = rewrites();
  const terms: string[] = [];
  const add = (term: string): unknown =>
    terms.includes(term) || terms.push(term);
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? "";
    const start = at;
    const rewrite = table
      .get(word)
      ?.find(({ from }) => from.every((part, i) => words[start + i] === part));
    if (rewrite) rewrite.to.forEach(add);
    else if (!filler.has(word)) add(word);
    at += rewrite?.from.length ?? 1;
  }
  return terms;
}
