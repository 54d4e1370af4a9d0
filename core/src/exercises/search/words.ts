const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`\u2019]/g;
/** Log notes such as "3x10", "x5" and "60kg", which name no exercise. */
const SETS_AND_LOADS =
  /\d+ ?[x×] ?\d+|\bx ?\d+|\d+ ?(?:kgs?|lbs?|reps?|sets?|secs?|mins?|x)\b/g;
const COUNTING_NOTES = /\b(?:singles|doubles|triples|e\d+mom)\b/g;
/** In "row 500m" the unit tells the rowing machine from the barbell. */
const DISTANCE = /\d ?(?:k|km|m|mi|yds?)\b/g;
/** Spares the index that work for most names. */
const NEEDS_TIDYING = /[^a-z\s-]|les\b/i;
const WORD = /[a-z]+|\d+(?:s\b)?/g;

/** The words of a text, without case, accents or punctuation. */
export function splitWords(text: string): string[] {
  if (!NEEDS_TIDYING.test(text)) return text.toLowerCase().match(WORD) ?? [];
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(SETS_AND_LOADS, " ")
    .replace(/\bw\/(?!o\b)/g, "with ")
    .replace(DISTANCE, "0 distance ")
    .replace(COUNTING_NOTES, " ");
  return plain.match(WORD) ?? [];
}

/** Not always English ("triceps" gives "tricep"), but the same for records and queries. */
export function singular(word: string): string {
  // "ohs" is the overhead squat, not several of "oh".
  if (word.length < 3 || !word.endsWith("s") || /ss$|^ohs$/.test(word)) {
    return word;
  }
  if (word.endsWith("ies")) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:ss|ch|sh|x)es$/.test(word) ? -2 : -1);
}

/** What the forms of a word share: "climb", "climber" and "climbing". */
export function stemOf(word: string): string {
  return word.replace(/(?<=...)(?:ing|ed|er|e)$/, "").replace(/(.)\1$/, "$1");
}

export function singularWords(text: string): string[] {
  return splitWords(text).map(singular);
}
