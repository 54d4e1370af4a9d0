const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

const LEFT_TO_RIGHT_MARK = "\u200E";
const BEGIN_ISOLATE = "\u2068";
const END_ISOLATE = "\u2069";

/**
 * A person's or a battle's name, ready to stand in a sentence. Bare, an Arabic or Hebrew
 * name swaps places with the number after it, and as the first word it turns the line round.
 */
export function isolate(name: string): string {
  const plain = name.replace(DIRECTION_CONTROLS, "");
  if (!RIGHT_TO_LEFT.test(plain)) return plain;
  return LEFT_TO_RIGHT_MARK + BEGIN_ISOLATE + plain + END_ISOLATE;
}
