import { append } from "./append";
import { FILLER, SHORTHAND } from "./wording";
import { singularWords } from "./words";

type Rewrite = { from: string[]; to: string[] };

let table: Map<string, Rewrite[]> | undefined;

/** The rewrites by their first word, longest first. Filler is rewritten to nothing. */
export function rewrites(): Map<string, Rewrite[]> {
  if (table) return table;
  const all: Rewrite[] = [];
  for (const [wording, others] of Object.entries({
    ...SHORTHAND,
    "": FILLER,
  })) {
    const to = singularWords(wording);
    for (const other of others.split(","))
      all.push({ from: singularWords(other), to });
  }
  table = new Map();
  for (const rewrite of all.sort((a, b) => b.from.length - a.from.length))
    append(table, rewrite.from[0] ?? "", rewrite);
  return table;
}

/** Singular words in the library's wording, without filler or repeats. */
export function toTerms(words: readonly string[]): string[] {
  const terms: string[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? "";
    const rewrite = rewrites()
      .get(word)
      ?.find(({ from }) => from.every((part, i) => words[at + i] === part));
    if (rewrite) terms.push(...rewrite.to.filter((it) => !terms.includes(it)));
    else if (!terms.includes(word)) terms.push(word);
    at += rewrite?.from.length ?? 1;
  }
  return terms;
}
