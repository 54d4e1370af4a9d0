import { append } from "./append";
import { FILLER, SHORTHAND } from "./phrases";
import { singularWords } from "./words";

type Rewrite = { from: string[]; to: string[] };

let table: Map<string, Rewrite[]> | undefined;

/** The rewrites by their first word, longest first. Filler is rewritten to nothing. */
export function rewrites(): Map<string, Rewrite[]> {
  if (table) return table;
  const all: Rewrite[] = [];
  const meanings = { ...SHORTHAND, "": FILLER };
  for (const [wording, others] of Object.entries(meanings)) {
    const to = singularWords(wording);
    for (const other of others.split(","))
      all.push({ from: singularWords(other), to });
  }
  table = new Map();
  for (const rewrite of all.sort((a, b) => b.from.length - a.from.length))
    append(table, rewrite.from[0] ?? "", rewrite);
  return table;
}

function matchAt(
  words: readonly string[],
  at: number,
  all: Rewrite[],
): Rewrite | undefined {
  return all.find(({ from }) => from.every((it, i) => words[at + i] === it));
}

/** Singular words in the library's wording, without filler or repeats. */
export function toTerms(words: readonly string[]): string[] {
  const terms: string[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? "";
    const options = (table ?? rewrites()).get(word);
    const rewrite = options && matchAt(words, at, options);
    if (rewrite) terms.push(...rewrite.to.filter((it) => !terms.includes(it)));
    else if (!terms.includes(word)) terms.push(word);
    at += rewrite?.from.length ?? 1;
  }
  return terms;
}
