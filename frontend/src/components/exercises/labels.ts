/** Turns a word of the library's vocabulary, such as `full_body`, into a label. */
export function labelOf(word: string): string {
  if (word === "ez bar") return "EZ bar";
  return word.charAt(0).toUpperCase() + word.slice(1).replace(/_/g, " ");
}
