// A leaderboard goes to everyone in the battle, and most of its rows are the
// same as in the last one. Nothing here is changed in place, so a value's JSON
// can be kept for as long as the value lives.
const written = new WeakMap<object, string>();

/** Writes a value's JSON now, for every answer and event that will hold it. */
export function withJson<Value extends object>(
  value: Value,
  json: string = JSON.stringify(value),
): Value {
  written.set(value, json);
  return value;
}

export function jsonOf(value: unknown): string {
  const known =
    typeof value === "object" && value !== null && written.get(value);
  return known || JSON.stringify(value);
}

/** The same text as JSON.stringify, reusing what is already written of the object's fields. */
export function encode(message: object): string {
  const fields = Object.entries(message)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${JSON.stringify(name)}:${jsonOf(value)}`);
  return `{${fields.join(",")}}`;
}
